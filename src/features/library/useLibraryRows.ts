import { useMemo } from 'react';

import type { Document, Highlight } from '@/src/api/types';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useHighlightsStore } from '@/src/stores/useHighlightsStore';
import { useUploadJobs, type UploadJob } from '@/src/stores/useUploadsStore';
import { memoizeByReference } from '@/src/utils/memoize';
import { parseSearchTerms } from '@/src/utils/text';

import { filterByCollection } from './collectionActions';
import {
    MAX_HIGHLIGHT_HITS,
    searchDocuments,
    searchHighlights,
    sortDocuments,
} from './search/localSearch';
import { createHighlightHit, createPassageHit, type SearchHit } from './search/searchHits';
import { usePassageSearch, type PassageSearch } from './search/usePassageSearch';
import { useSortOrder } from './useLibraryViewStore';

export type LibraryRow = { key: string } & (
    | { type: 'upload'; job: UploadJob }
    | { type: 'document'; document: Document }
    | { type: 'heading'; section: 'papers' | 'highlights' | 'passages' }
    | { type: 'hit'; hit: SearchHit; terms: string[] }
    | { type: 'truncation' }
    | { type: 'passageStatus'; search: PassageSearch }
);

type DocumentLookup = (documentId: string) => Document | undefined;

/** A row keeps its identity across keystrokes, so that the list skips rendering it again. */
const getDocumentRow = memoizeByReference((document: Document): LibraryRow => ({
    type: 'document',
    key: document.id,
    document,
}));

const addHeading = (
    section: Extract<LibraryRow, { type: 'heading' }>['section'],
    rows: LibraryRow[],
): LibraryRow[] => (rows.length > 0 ? [{ type: 'heading', key: section, section }, ...rows] : []);

const buildHighlightRows = (
    highlights: ReadonlyMap<string, Highlight>,
    terms: string[],
    findDocument: DocumentLookup,
): LibraryRow[] => {
    const matches = searchHighlights(highlights, terms, (id) => findDocument(id) !== undefined);
    const rows = matches.flatMap((highlight): LibraryRow[] => {
        const document = findDocument(highlight.documentId);
        if (!document) return [];
        return [
            { type: 'hit', key: highlight.id, hit: createHighlightHit(highlight, document), terms },
        ];
    });
    if (rows.length === MAX_HIGHLIGHT_HITS) rows.push({ type: 'truncation', key: 'truncation' });
    return rows;
};

const buildPassageRows = (
    search: PassageSearch,
    terms: string[],
    findDocument: DocumentLookup,
): LibraryRow[] => {
    if (search.status === 'idle') return [];
    if (search.status !== 'done') return [{ type: 'passageStatus', key: 'passageStatus', search }];
    return search.passages.flatMap((passage, index): LibraryRow[] => {
        const document = findDocument(passage.documentId ?? '');
        if (!document) return [];
        return [
            {
                type: 'hit',
                key: `passage-${index}`,
                hit: createPassageHit(passage, document),
                terms,
            },
        ];
    });
};

/** Returns the list's rows for `query` within `collectionId`, and the documents among them. */
export const useLibraryRows = (
    query: string,
    collectionId: string | null,
): { rows: LibraryRow[]; documents: Document[] } => {
    const records = useDocumentsStore((state) => state.records);
    const highlights = useHighlightsStore((state) => (query ? state.records : null));
    const jobs = useUploadJobs();
    const sortOrder = useSortOrder();
    const passageSearch = usePassageSearch(query, collectionId);

    return useMemo(() => {
        const terms = parseSearchTerms(query);
        const sorted = sortDocuments(records, sortOrder);
        const inScope = collectionId ? filterByCollection(sorted, collectionId) : sorted;
        const documents = searchDocuments(inScope, terms);
        const documentRows = documents.map(getDocumentRow);

        if (!highlights) {
            const uploadRows = jobs
                .filter((job) => job.state !== 'done' && !records.has(job.id))
                .filter((job) => !collectionId || job.collectionId === collectionId)
                .map((job): LibraryRow => ({ type: 'upload', key: job.id, job }));
            return { documents, rows: uploadRows.concat(documentRows) };
        }

        const findDocument: DocumentLookup = (id) => {
            const document = records.get(id);
            const isInScope = !collectionId || document?.collectionIds.includes(collectionId);
            return isInScope ? document : undefined;
        };
        const rows = addHeading('papers', documentRows).concat(
            addHeading('highlights', buildHighlightRows(highlights, terms, findDocument)),
            addHeading('passages', buildPassageRows(passageSearch, terms, findDocument)),
        );
        return { documents, rows };
    }, [query, collectionId, records, highlights, jobs, sortOrder, passageSearch]);
};
