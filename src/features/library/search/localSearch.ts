import type { Document, Highlight } from '@/src/api/types';
import { getDocumentSearchText } from '@/src/stores/useDocumentsStore';
import { memoizeByReference } from '@/src/utils/memoize';
import { foldText } from '@/src/utils/text';

import { createTextSearch } from './textSearch';

export const MAX_HIGHLIGHT_HITS = 50;

const getHighlightSearchText = memoizeByReference(({ text, note }: Highlight) =>
    foldText(`${text}\n${note ?? ''}`),
);

const getDocumentSearch = memoizeByReference((documents: Document[]) =>
    createTextSearch(documents, getDocumentSearchText),
);

const getHighlightSearch = memoizeByReference((records: ReadonlyMap<string, Highlight>) =>
    createTextSearch([...records.values()], getHighlightSearchText),
);

/** Folds every searchable text, so that the first keystroke does not have to. */
export const prepareSearch = (
    documents: ReadonlyMap<string, Document>,
    highlights: ReadonlyMap<string, Highlight>,
): void => {
    documents.forEach((document) => getDocumentSearchText(document));
    getHighlightSearch(highlights);
};

export const searchDocuments = (documents: Document[], terms: string[]): Document[] =>
    getDocumentSearch(documents)(terms);

/** Returns at most `MAX_HIGHLIGHT_HITS` highlights whose text or note contains every term. */
export const searchHighlights = (
    records: ReadonlyMap<string, Highlight>,
    terms: string[],
    isInScope: (documentId: string) => boolean,
): Highlight[] =>
    getHighlightSearch(records)(terms, {
        limit: MAX_HIGHLIGHT_HITS,
        filter: ({ documentId }) => isInScope(documentId),
    });
