import { requestApi } from '@/src/api/client';
import type { Document } from '@/src/api/types';
import { getTimestamp } from '@/src/sync/clock';
import { createSyncedTable } from '@/src/sync/syncedTable';
import { memoizeByReference } from '@/src/utils/memoize';
import { foldText } from '@/src/utils/text';
import { pushDocumentEdits, remapDocumentEdits, resolveCollectionIds } from './documentSync';
import { resolveCollectionId } from './useCollectionsStore';

export type DocumentMetadata = Pick<Document, 'title' | 'authors' | 'year' | 'venue' | 'doi'>;

export const isProcessing = ({ processing }: Document): boolean =>
    processing !== 'ready' && processing !== 'failed';

export const documentTable = createSyncedTable<Document>({
    name: 'documents',
    keepsTombstones: true,
    pull: (since, signal) => requestApi('get', '/documents', { query: { since }, signal }),
    push: pushDocumentEdits,
    remapEdits: remapDocumentEdits,
    isProcessing,
});

export const useDocumentsStore = documentTable.useStore;

/** Returns the id of the document that `id` was merged into, or `id` itself. */
export const resolveDocumentId = (id: string): string => {
    const mergedIntoId = documentTable.getIncludingDeleted(id)?.mergedIntoId;
    return mergedIntoId ? resolveDocumentId(mergedIntoId) : id;
};

/** Follows merges. Returns `undefined` for a deleted document and for one not synced yet. */
export const getDocument = (id: string): Document | undefined =>
    documentTable.get(resolveDocumentId(id));

export const useDocument = (id: string | null | undefined): Document | undefined =>
    useDocumentsStore(() => (id ? getDocument(id) : undefined));

/** True only once the deletion is known, unlike an undefined `useDocument`. */
export const useIsDocumentRemoved = (id: string | null | undefined): boolean =>
    useDocumentsStore(
        () => !!id && !!documentTable.getIncludingDeleted(resolveDocumentId(id))?.deletedAt,
    );

/** Lists `records` with the most recently added first. */
export const listDocuments = memoizeByReference((records: ReadonlyMap<string, Document>) =>
    [...records.values()]
        .map((document) => ({ document, addedAtMs: Date.parse(document.addedAt) }))
        .sort((a, b) => b.addedAtMs - a.addedAtMs)
        .map(({ document }) => document),
);

export const useDocuments = (): Document[] =>
    useDocumentsStore(({ records }) => listDocuments(records));

/** Returns the folded title and authors, for `matchesAllTerms`. */
export const getDocumentSearchText = memoizeByReference(({ title, authors }: Document) =>
    foldText([title, ...authors].join('\n')),
);

/** Fetches a document that sync has not brought yet. Rejects with `ApiError`. */
export const loadDocument = async (id: string): Promise<void> => {
    const path = { document_id: id };
    const document = await requestApi('get', '/documents/{document_id}', { path });
    await documentTable.saveServerRecord(document);
};

/** Queues a failed document for processing again. Needs a connection. */
export const retryDocument = async (id: string): Promise<void> => {
    const path = { document_id: id };
    const document = await requestApi('post', '/documents/{document_id}/retry', { path });
    await documentTable.saveServerRecord(document);
};

const editDocuments = (
    ids: readonly string[],
    getChanges: (document: Document) => Partial<Document>,
): Promise<void> =>
    documentTable.updateFields(
        ids.flatMap((id) => {
            const document = documentTable.getIncludingDeleted(resolveDocumentId(id));
            return document ? [[document.id, getChanges(document)]] : [];
        }),
    );

/** Pass only what the user changed: the server never re-extracts a field in `changes`. */
export const updateDocument = (id: string, changes: Partial<DocumentMetadata>): Promise<void> =>
    editDocuments([id], () => changes);

export const addToCollection = (ids: readonly string[], collectionId: string): Promise<void> =>
    editDocuments(ids, ({ collectionIds }) => ({
        collectionIds: resolveCollectionIds([...collectionIds, collectionId]),
    }));

export const removeFromCollection = (ids: readonly string[], collectionId: string): Promise<void> =>
    editDocuments(ids, ({ collectionIds }) => ({
        collectionIds: resolveCollectionIds(collectionIds).filter(
            (id) => id !== resolveCollectionId(collectionId),
        ),
    }));

export const deleteDocuments = (ids: readonly string[]): Promise<void> =>
    editDocuments(ids, () => ({ deletedAt: getTimestamp() }));

/** Whether a document is deleted on this device but not yet on the server. */
export const hasPendingDeletion = (): boolean =>
    [...useDocumentsStore.getState().pending].some(
        ([id, { errorCode }]) => !errorCode && !documentTable.get(id),
    );

export const restoreDocuments = (ids: readonly string[]): Promise<void> =>
    editDocuments(ids, () => ({ deletedAt: null }));
