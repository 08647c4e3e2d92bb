import type { Document, Highlight } from '@/src/api/types';
import { getDocumentSearchText, listDocuments } from '@/src/stores/useDocumentsStore';
import { memoizeByReference } from '@/src/utils/memoize';
import { foldText, matchesAllTerms } from '@/src/utils/text';

import type { SortOrder } from '../useLibraryViewStore';

export const MAX_HIGHLIGHT_HITS = 50;

const getSortKey = memoizeByReference((document: Document) =>
    foldText(document.title).replace(/^[\s"'([]+/, ''),
);

const listByTitle = memoizeByReference((records: ReadonlyMap<string, Document>) =>
    [...records.values()]
        .map((document) => ({ document, key: getSortKey(document) }))
        .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
        .map(({ document }) => document),
);

export const sortDocuments = (
    records: ReadonlyMap<string, Document>,
    order: SortOrder,
): Document[] => (order === 'title' ? listByTitle(records) : listDocuments(records));

export const searchDocuments = (documents: Document[], terms: string[]): Document[] =>
    terms.length === 0
        ? documents
        : documents.filter((document) => matchesAllTerms(getDocumentSearchText(document), terms));

const getHighlightSearchText = memoizeByReference(({ text, note }: Highlight) =>
    foldText(`${text}\n${note ?? ''}`),
);

const getHighlightIndex = memoizeByReference((records: ReadonlyMap<string, Highlight>) =>
    [...records.values()].map((highlight) => ({
        highlight,
        searchText: getHighlightSearchText(highlight),
    })),
);

/** Folds every searchable text, so that the first keystroke does not have to. */
export const prepareSearch = (
    documents: ReadonlyMap<string, Document>,
    highlights: ReadonlyMap<string, Highlight>,
): void => {
    documents.forEach((document) => getDocumentSearchText(document));
    getHighlightIndex(highlights);
};

/** Returns at most `MAX_HIGHLIGHT_HITS` highlights whose text or note contains every term. */
export const searchHighlights = (
    records: ReadonlyMap<string, Highlight>,
    terms: string[],
    isInScope: (documentId: string) => boolean,
): Highlight[] => {
    const hits: Highlight[] = [];
    for (const { highlight, searchText } of getHighlightIndex(records)) {
        if (matchesAllTerms(searchText, terms) && isInScope(highlight.documentId)) {
            hits.push(highlight);
            if (hits.length === MAX_HIGHLIGHT_HITS) break;
        }
    }
    return hits;
};
