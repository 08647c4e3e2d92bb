import { MARKER, type Selection } from './citedText';

export type Format = 'bold' | 'italic' | 'heading' | 'list';

interface FormattedText {
    body: string;
    selection: Selection;
}

const LINE_PREFIX = /^(?:#{1,6}|[-*+]|\d+[.)]) /;
const SENTENCE_END = /[.?!][”"]?(?: ?\[\^[\d?]+\])*\s+(?=[^\sa-z(\d[])/g;
const WORD = /\S*[\p{L}\p{N}]\S*/gu;
/** An escape, or syntax that a one-line summary does without. */
const SYNTAX = new RegExp(`\\\\(.)| ?${MARKER.source}|^(?:#+|>|[-*+]) |[*\`|]|-{3,}`, 'gm');

export function getLineRange(body: string, { start, end }: Selection): Selection {
    const lineEnd = body.indexOf('\n', end);
    return {
        start: start === 0 ? 0 : body.lastIndexOf('\n', start - 1) + 1,
        end: lineEnd === -1 ? body.length : lineEnd,
    };
}

/** Returns `selection`, or the sentence around it if it is empty. */
export function getSentenceRange(body: string, selection: Selection): Selection {
    if (selection.start < selection.end) return selection;
    const line = getLineRange(body, selection);
    const boundaries = [...body.slice(line.start, line.end).matchAll(SENTENCE_END)].map(
        (match) => line.start + match.index + match[0].length,
    );
    return {
        start: boundaries.filter((offset) => offset <= selection.start).at(-1) ?? line.start,
        end: boundaries.find((offset) => offset > selection.start) ?? line.end,
    };
}

/** Returns `markdown` on one line, without syntax and citation markers. */
export const stripMarkdown = (markdown: string): string =>
    markdown.replace(SYNTAX, '$1').replace(/\s+/g, ' ').trim();

export const countWords = (markdown: string): number =>
    markdown.replace(MARKER, '').match(WORD)?.length ?? 0;

function toggleEmphasis(body: string, selection: Selection, delimiter: string): FormattedText {
    // Markdown ignores a delimiter that has a space on its inner side.
    const selectedText = body.slice(selection.start, selection.end);
    const start = selection.end - selectedText.trimStart().length;
    const text = selectedText.trim();
    const [head, tail] = [body.slice(0, start), body.slice(start + text.length)];
    const asteriskCount = [1, 2, 3].filter(
        (count) => head.endsWith('*'.repeat(count)) && tail.startsWith('*'.repeat(count)),
    ).length;
    const isApplied = delimiter === '*' ? asteriskCount % 2 === 1 : asteriskCount >= 2;
    const newHead = isApplied ? head.slice(0, -delimiter.length) : head + delimiter;
    const newTail = isApplied ? tail.slice(delimiter.length) : delimiter + tail;
    return {
        body: newHead + text + newTail,
        selection: { start: newHead.length, end: newHead.length + text.length },
    };
}

function toggleLinePrefix(body: string, selection: Selection, prefix: string): FormattedText {
    const range = getLineRange(body, selection);
    const lines = body.slice(range.start, range.end).split('\n');
    const isApplied = lines[0].startsWith(prefix);
    const text = lines
        .map((line, index) => {
            const isSkipped = isApplied || (line === '' && index > 0);
            return (isSkipped ? '' : prefix) + line.replace(LINE_PREFIX, '');
        })
        .join('\n');
    const end = range.start + text.length;
    return {
        body: body.slice(0, range.start) + text + body.slice(range.end),
        selection: { start: lines.length > 1 ? range.start : end, end },
    };
}

export function toggleFormat(body: string, selection: Selection, format: Format): FormattedText {
    return format === 'bold' || format === 'italic'
        ? toggleEmphasis(body, selection, format === 'bold' ? '**' : '*')
        : toggleLinePrefix(body, selection, format === 'heading' ? '## ' : '- ');
}
