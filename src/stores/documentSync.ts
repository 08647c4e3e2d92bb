import { requestApi } from '@/src/api/client';
import type { Document } from '@/src/api/types';
import { getTimestamp } from '@/src/sync/clock';
import { appendEdit, applyEdits, mapEdits, type Edit, type Entry } from '@/src/sync/entries';
import type { EntryStore } from '@/src/sync/entryStore';
import { toRejection, type PushItem, type PushResult } from '@/src/sync/pushEdits';
import { resolveCollectionId } from './useCollectionsStore';

const isDeletionOrRestore = ({ changes }: Edit<Document>): boolean => 'deletedAt' in changes;

const pushDeletionOrRestore = async (
    { id, changes }: PushItem<Document>,
    signal: AbortSignal,
): Promise<PushResult<Document>> => {
    const options = { path: { document_id: id }, signal };
    try {
        const record = changes.deletedAt
            ? await requestApi('delete', '/documents/{document_id}', options)
            : await requestApi('post', '/documents/{document_id}/restore', options);
        return { id, status: 'applied', record };
    } catch (error) {
        return toRejection(id, error);
    }
};

/** Sends only the changed fields, which the server merges one by one. */
export const pushDocumentEdits = async (
    edits: PushItem<Document>[],
    signal: AbortSignal,
): Promise<PushResult<Document>[]> => {
    const results: PushResult<Document>[] = [];
    const items = edits
        .filter((edit) => !isDeletionOrRestore(edit))
        .map(({ id, changes, updatedAt }) => ({ ...changes, id, updatedAt }));
    if (items.length > 0) {
        const body = { items };
        results.push(...(await requestApi('put', '/documents', { body, signal })).results);
    }
    for (const edit of edits.filter(isDeletionOrRestore)) {
        results.push(await pushDeletionOrRestore(edit, signal));
    }
    return results;
};

export const resolveCollectionIds = (ids: string[]): string[] => [
    ...new Set(ids.map(resolveCollectionId)),
];

const hasMergedCollection = ({ changes }: Edit<Document>): boolean =>
    !!changes.collectionIds?.some((id) => resolveCollectionId(id) !== id);

const remapCollections = (edit: Edit<Document>): Edit<Document> => {
    const { collectionIds } = edit.changes;
    if (!collectionIds) return edit;
    const changes = { ...edit.changes, collectionIds: resolveCollectionIds(collectionIds) };
    return { ...edit, changes };
};

/** A duplicate's collections add to the original's. Its deletion does not carry over. */
const moveEdits = (duplicate: Entry<Document>, original: Entry<Document>): Entry<Document> =>
    duplicate.edits
        .filter((edit) => !isDeletionOrRestore(edit))
        .reduce((entry, edit) => {
            const current = applyEdits(entry);
            const changes = { ...edit.changes };
            changes.collectionIds &&= [...(current?.collectionIds ?? []), ...changes.collectionIds];
            const remappedChanges = remapCollections({ ...edit, changes }).changes;
            return appendEdit(entry, remappedChanges, getTimestamp(current?.updatedAt));
        }, original);

export const remapDocumentEdits = async (store: EntryStore<Document>): Promise<void> => {
    for (const { id } of store.getPendingEntries()) {
        const entry = store.getEntry(id);
        const mergedIntoId = entry.serverRecord?.mergedIntoId;
        const original = mergedIntoId ? store.getEntry(mergedIntoId) : null;
        if (original?.serverRecord) {
            await store.saveEntries([moveEdits(entry, original), { ...entry, edits: [] }]);
        } else if (entry.edits.some(hasMergedCollection)) {
            await store.saveEntries([mapEdits(entry, remapCollections)]);
        }
    }
};
