import { create } from 'zustand';

import type { Collection } from '@/src/api/types';
import { resolveCollectionId, useCollectionsStore } from '@/src/stores/useCollectionsStore';
import { onUserClosed } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';

export type SortOrder = 'addedAt' | 'title';

const SORT_ORDER_ID = 'sortOrder';

const preferenceTable = createLocalTable<{ id: string; value: SortOrder }>('libraryPreferences');

interface LibraryViewState {
    collectionId: string | null;
    /** `null` outside selection mode. */
    selectedIds: ReadonlySet<string> | null;
}

export const useLibraryViewStore = create<LibraryViewState>(() => ({
    collectionId: null,
    selectedIds: null,
}));

onUserClosed(() => useLibraryViewStore.setState(useLibraryViewStore.getInitialState()));

export const useSortOrder = (): SortOrder =>
    preferenceTable.useStore(({ records }) => records.get(SORT_ORDER_ID)?.value ?? 'addedAt');

export const setSortOrder = (value: SortOrder): Promise<void> =>
    preferenceTable.save({ id: SORT_ORDER_ID, value });

export const setCollectionFilter = (collectionId: string | null): void =>
    useLibraryViewStore.setState({ collectionId });

/** Returns `undefined` for the whole library, also once the filtered collection is deleted. */
export const useFilteredCollection = (): Collection | undefined => {
    const collectionId = useLibraryViewStore((state) => state.collectionId);
    return useCollectionsStore(({ records }) =>
        collectionId ? records.get(resolveCollectionId(collectionId)) : undefined,
    );
};

export const setSelection = (ids: string[]): void =>
    useLibraryViewStore.setState({ selectedIds: new Set(ids) });

export const endSelection = (): void => useLibraryViewStore.setState({ selectedIds: null });

export const toggleSelection = (id: string): void => {
    const selectedIds = new Set(useLibraryViewStore.getState().selectedIds);
    if (!selectedIds.delete(id)) selectedIds.add(id);
    useLibraryViewStore.setState({ selectedIds });
};
