import { requestApi } from '@/src/api/client';
import type { Collection } from '@/src/api/types';
import { getTimestamp } from '@/src/sync/clock';
import { requireUserId } from '@/src/sync/lifecycle';
import { createSyncedTable } from '@/src/sync/syncedTable';
import { createId } from '@/src/utils/ids';
import { memoizeByReference } from '@/src/utils/memoize';
import { foldText } from '@/src/utils/text';

export const MAX_COLLECTION_NAME_LENGTH = 60;

export type CollectionNameError = 'empty' | 'tooLong' | 'taken';

export const collectionTable = createSyncedTable<Collection>({
    name: 'collections',
    keepsTombstones: true,
    pull: (since, signal) => requestApi('get', '/collections', { query: { since }, signal }),
    push: async (edits, signal) => {
        const body = { items: edits.map(({ record }) => record) };
        return (await requestApi('put', '/collections', { body, signal })).results;
    },
});

export const useCollectionsStore = collectionTable.useStore;

const sortByName = memoizeByReference((records: ReadonlyMap<string, Collection>) =>
    [...records.values()].sort((a, b) => foldText(a.name).localeCompare(foldText(b.name))),
);

export const useCollections = (): Collection[] =>
    useCollectionsStore(({ records }) => sortByName(records));

/** Returns the id of the collection that `id` was merged into, or `id` itself. */
export const resolveCollectionId = (id: string): string => {
    const mergedIntoId = collectionTable.getIncludingDeleted(id)?.mergedIntoId;
    return mergedIntoId ? resolveCollectionId(mergedIntoId) : id;
};

/** @param renamedId The collection being renamed, which may keep its own name. */
export const validateCollectionName = (
    name: string,
    renamedId?: string,
): CollectionNameError | null => {
    const trimmedName = name.trim();
    if (trimmedName === '') return 'empty';
    if ([...trimmedName].length > MAX_COLLECTION_NAME_LENGTH) return 'tooLong';
    const isTaken = collectionTable
        .getAll()
        .some(
            (other) =>
                other.id !== renamedId && other.name.toLowerCase() === trimmedName.toLowerCase(),
        );
    return isTaken ? 'taken' : null;
};

/** Resolves to the new collection's id. */
export const createCollection = async (name: string): Promise<string> => {
    const id = createId();
    const createdAt = getTimestamp();
    await collectionTable.save({
        id,
        userId: requireUserId(),
        name: name.trim(),
        mergedIntoId: null,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
    });
    return id;
};

export const renameCollection = async (id: string, name: string): Promise<void> => {
    const collection = collectionTable.get(resolveCollectionId(id));
    if (collection) await collectionTable.save({ ...collection, name: name.trim() });
};

/** The collection's documents stay in the library. */
export const deleteCollection = (id: string): Promise<void> => collectionTable.remove(id);
