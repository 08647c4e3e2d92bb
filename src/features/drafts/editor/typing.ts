import {
    createCursor,
    listMarkerNumbers,
    MARKER,
    renumberCitations,
    replaceRange,
    type CitedText,
    type EditResult,
    type Selection,
} from './citedText';

/** Bounds the search for the true start of a paste. */
const MAX_SHIFT_COUNT = 200;
const MAX_MARKER_LENGTH = 9;

export interface TextChange extends Selection {
    insertedText: string;
}

/** The draft before the latest removal of a marker, and the text that was removed. */
export interface Cut {
    source: CitedText;
    removedText: string;
}

/** Returns the smallest replacement that turns `before` into `after`. */
export function findChange(before: string, after: string): TextChange {
    const maxLength = Math.min(before.length, after.length);
    let start = 0;
    while (start < maxLength && before.charCodeAt(start) === after.charCodeAt(start)) start += 1;
    let suffixLength = 0;
    while (
        suffixLength < maxLength - start &&
        before.charCodeAt(before.length - 1 - suffixLength) ===
            after.charCodeAt(after.length - 1 - suffixLength)
    ) {
        suffixLength += 1;
    }
    const insertedText = after.slice(start, after.length - suffixLength);
    return { start, end: before.length - suffixLength, insertedText };
}

/** Returns the marker that contains the character at `offset`. */
export function findMarkerAt(body: string, offset: number): Selection | undefined {
    const windowStart = Math.max(0, offset - MAX_MARKER_LENGTH);
    return [...body.slice(windowStart, offset + MAX_MARKER_LENGTH).matchAll(MARKER)]
        .map((match) => {
            const start = windowStart + match.index;
            return { start, end: start + match[0].length };
        })
        .find(({ start, end }) => start <= offset && offset < end);
}

/** Pasting "The A. " before "The B" equals pasting "A. The " later, so each shift is a candidate. */
function listEquivalentChanges(body: string, change: TextChange): TextChange[] {
    const changes = [change];
    let { start, insertedText } = change;
    while (
        change.start === change.end &&
        changes.length < MAX_SHIFT_COUNT &&
        start > 0 &&
        insertedText.endsWith(body[start - 1])
    ) {
        start -= 1;
        insertedText = body[start] + insertedText.slice(0, -1);
        changes.push({ start, end: start, insertedText });
    }
    return changes;
}

const hasMarker = (text: string): boolean => listMarkerNumbers(text).length > 0;

/**
 * Applies what the user typed, deleted or pasted. Numbers may have changed since pasted text was
 * copied, so its markers get the citations of the latest text that contained it, or none.
 *
 * @param history Earlier texts, oldest first.
 */
export function applyTextChange(
    text: CitedText,
    change: TextChange,
    history: CitedText[],
    cut: Cut | null,
): EditResult {
    const { start, end, insertedText } = change;
    const erasedMarker = !insertedText && end - start === 1 && findMarkerAt(text.body, start);
    if (erasedMarker) {
        return replaceRange(text, erasedMarker, { body: '', citations: [] });
    }

    const pastes = (insertedText ? listEquivalentChanges(text.body, change) : []).filter((paste) =>
        hasMarker(paste.insertedText),
    );
    if (pastes.length === 0) {
        const body = text.body.slice(0, start) + insertedText + text.body.slice(end);
        const cursor = createCursor(start + insertedText.length);
        return renumberCitations({ body, citations: text.citations }, cursor);
    }

    const isCutText = insertedText.trim().length === cut?.removedText.trim().length;
    for (const source of [...(isCutText ? [cut.source] : []), text, ...[...history].reverse()]) {
        const paste = pastes.find((one) => source.body.includes(one.insertedText.trim()));
        if (paste) {
            const insertion = { body: paste.insertedText, citations: source.citations };
            return replaceRange(text, paste, insertion);
        }
    }
    return replaceRange(text, pastes[0], { body: pastes[0].insertedText, citations: [] });
}
