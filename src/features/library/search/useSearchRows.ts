import { useMemo } from 'react';

import type { Document, Highlight } from '@/src/api/types';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useHighlightsStore } from '@/src/stores/useHighlightsStore';
import { memoizeByReference } from '@/src/utils/memoize';
import { parseSearchTerms } from '@/src/utils/text';

import { MAX_HIGHLIGHT_HITS, searchDocuments, searchHighlights } from './localSearch';
import { createHighlightHit, createPassageHit, type SearchHit } from './searchHits';
import { usePassageSearch, type PassageSearch } from './usePassageSearch';

export type SearchRow =
    | { type: 'heading'; section: 'papers' | 'highlights' | 'passages' }
    | { type: 'document'; document: Document }
    | { type: 'hit'; hit: SearchHit; terms: string[] }
    | { type: 'truncation' }
    | { type: 'passageStatus'; search: PassageSearch };

type DocumentLookup = (documentId: string) => Document | undefined;

// A row keeps its identity across keystrokes, so that the list skips rendering it again.
const HEADING_ROWS = {
    papers: { type: 'heading', section: 'papers' },
    highlights: { type: 'heading', section: 'highlights' },
    passages: { type: 'heading', section: 'passages' },
} as const;
const getDocumentRow = memoizeByReference((document: Document): SearchRow => ({
    type: 'document',
    document,
}));

const addHeading = (heading: SearchRow, rows: SearchRow[]): SearchRow[] =>
    rows.length > 0 ? [heading].concat(rows) : [];

const buildHighlightRows = (
    highlights: ReadonlyMap<string, Highlight>,
    terms: string[],
    findDocument: DocumentLookup,
): SearchRow[] => {
    const matches = searchHighlights(highlights, terms, (id) => findDocument(id) !== undefined);
    const rows = matches.flatMap((highlight): SearchRow[] => {
        const document = findDocument(highlight.documentId);
        return document
            ? [{ type: 'hit', hit: createHighlightHit(highlight, document), terms }]
            : [];
    });
    if (rows.length === MAX_HIGHLIGHT_HITS) rows.push({ type: 'truncation' });
    return rows;
};

const buildPassageRows = (
    search: PassageSearch,
    terms: string[],
    findDocument: DocumentLookup,
): SearchRow[] => {
    if (search.status === 'idle') return [];
    if (search.status !== 'done') return [{ type: 'passageStatus', search }];
    return search.passages.flatMap((passage): SearchRow[] => {
        const document = findDocument(passage.documentId ?? '');
        return document ? [{ type: 'hit', hit: createPassageHit(passage, document), terms }] : [];
    });
};

/**
 * Returns the results for `query` and the documents among them, or `null` for an empty `query`.
 * @param scopedDocuments The sorted documents of `collectionId`.
 */
export const useSearchRows = (
    query: string,
    scopedDocuments: Document[],
    collectionId: string | null,
): { rows: SearchRow[]; documents: Document[] } | null => {
    const records = useDocumentsStore((state) => state.records);
    const highlights = useHighlightsStore((state) => (query ? state.records : null));
    const passageSearch = usePassageSearch(query, collectionId);

    return useMemo(() => {
        if (!highlights) return null;
        const terms = parseSearchTerms(query);
        const documents = searchDocuments(scopedDocuments, terms);
        const findDocument: DocumentLookup = (id) => {
            const document = records.get(id);
            const isInScope = !collectionId || document?.collectionIds.includes(collectionId);
            return isInScope ? document : undefined;
        };
        const rows = addHeading(HEADING_ROWS.papers, documents.map(getDocumentRow)).concat(
            addHeading(
                HEADING_ROWS.highlights,
                buildHighlightRows(highlights, terms, findDocument),
            ),
            addHeading(HEADING_ROWS.passages, buildPassageRows(passageSearch, terms, findDocument)),
        );
        return { documents, rows };
    }, [query, scopedDocuments, collectionId, records, highlights, passageSearch]);
};
