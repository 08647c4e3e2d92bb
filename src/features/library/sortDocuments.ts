import type { Document } from '@/src/api/types';
import { listDocuments } from '@/src/stores/useDocumentsStore';
import { memoizeByReference } from '@/src/utils/memoize';
import { foldText } from '@/src/utils/text';

import type { SortOrder } from './useLibraryViewStore';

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
