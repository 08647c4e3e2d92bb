import { ApiError } from '@/src/api/ApiError';
import type { DraftContent } from '@/src/api/draftTypes';
import type { Citation } from '@/src/api/types';
import { MAX_DRAFT_BODY_LENGTH, MAX_DRAFT_CITATION_COUNT } from '@/src/stores/useDraftsStore';

export type CitedText = Pick<DraftContent, 'body' | 'citations'>;

export interface Selection {
    start: number;
    end: number;
}

/** A text after an edit, and where the edit leaves the selection. */
export interface EditResult extends CitedText {
    selection: Selection;
}

export const MARKER = /\[\^(\d{1,6}|\?)\]/g;
/** An escape or code is matched first, because a marker inside it is plain text. */
const LITERAL_OR_MARKER = new RegExp(`\\\\.|\`\`\`[^]*?\`\`\`|\`[^\`\\n]+\`|${MARKER.source}`, 'g');

export const createCursor = (offset: number): Selection => ({ start: offset, end: offset });

const replaceMarkers = (body: string, getNumber: (n: number) => number | undefined): string =>
    body.replace(LITERAL_OR_MARKER, (match, value?: string) =>
        value === undefined ? match : `[^${getNumber(Number(value)) ?? '?'}]`,
    );

export const listMarkerNumbers = (body: string): number[] =>
    [...body.matchAll(LITERAL_OR_MARKER)].flatMap(([, value]) => (value ? [Number(value)] : []));

const getClaimKey = ({ documentId, page, url, quote }: Citation): string =>
    `${documentId ?? url} ${page} ${quote}`;

/**
 * Numbers the citations in order of first use, merges equal ones and drops unused ones. A marker
 * without a citation becomes `[^?]`, so that it cannot take over another's number later.
 */
export function renumberCitations(text: CitedText, selection = createCursor(0)): EditResult {
    const citationsByNumber = new Map(text.citations.map((citation) => [citation.n, citation]));
    const citationsByClaim = new Map<string, Citation>();
    const getNumber = (oldNumber: number) => {
        const citation = citationsByNumber.get(oldNumber);
        if (!citation) return undefined;
        const key = getClaimKey(citation);
        if (!citationsByClaim.has(key)) {
            const n = citationsByClaim.size + 1;
            citationsByClaim.set(key, citation.n === n ? citation : { ...citation, n });
        }
        return citationsByClaim.get(key)?.n;
    };

    const body = replaceMarkers(text.body, getNumber);
    if (body === text.body && citationsByClaim.size === text.citations.length) {
        return { body, citations: text.citations, selection };
    }
    const mapOffset = (offset: number) =>
        replaceMarkers(text.body.slice(0, offset), getNumber).length;
    return {
        body,
        citations: [...citationsByClaim.values()],
        selection: { start: mapOffset(selection.start), end: mapOffset(selection.end) },
    };
}

/** Replaces `range` with `insertion`, whose markers refer to its own citations. */
export function replaceRange(text: CitedText, range: Selection, insertion: CitedText): EditResult {
    const base = renumberCitations(text, range);
    const offset = Math.max(0, ...base.citations.map(({ n }) => n));
    const added = insertion.citations.map((citation) => ({ ...citation, n: citation.n + offset }));
    const head =
        base.body.slice(0, base.selection.start) +
        replaceMarkers(insertion.body, (n) => (n > 0 ? n + offset : undefined));
    return renumberCitations(
        {
            body: head + base.body.slice(base.selection.end),
            citations: [...base.citations, ...added],
        },
        createCursor(head.length),
    );
}

/** Inserts `passage` at `offset` as paragraphs of its own. */
export function insertPassage(text: CitedText, offset: number, passage: CitedText): EditResult {
    const before = text.body.slice(0, offset).trimEnd();
    const after = text.body.slice(offset).trimStart();
    const body = `${before && '\n\n'}${passage.body.trim()}${after && '\n\n'}`;
    const range = { start: before.length, end: text.body.length - after.length };
    return replaceRange(text, range, { body, citations: passage.citations });
}

/** Cites `range`, before its final punctuation and in place of an unverified marker. */
export function attachCitation(text: CitedText, range: Selection, citation: Citation): EditResult {
    const claim = text.body.slice(range.start, range.end).replace(/[\s.,;:!?]+$/, '');
    const end = range.start + claim.length;
    const start = range.start + claim.replace(/ ?\[\^\?\]$/, '').length;
    const marker = { body: ' [^1]', citations: [{ ...citation, n: 1 }] };
    return replaceRange(text, { start, end }, marker);
}

export function assertWithinLimits({ body, citations }: CitedText): void {
    if (body.length > MAX_DRAFT_BODY_LENGTH || citations.length > MAX_DRAFT_CITATION_COUNT) {
        throw new ApiError('draft_too_long', 422);
    }
}
