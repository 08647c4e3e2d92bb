import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { getOpenUserId, registerTable } from './lifecycle';
import { deleteRecords, writeRecords } from './recordStorage';

export interface LocalTableState<T> {
    records: ReadonlyMap<string, T>;
}

/**
 * Records of the signed-in user that stay on the device. Writes update `useStore` synchronously and
 * resolve once stored. A write that arrives after sign-out is discarded.
 */
export interface LocalTable<T> {
    useStore: UseBoundStore<StoreApi<LocalTableState<T>>>;
    get(id: string): T | undefined;
    getAll(): T[];
    save(...records: T[]): Promise<void>;
    remove(...ids: string[]): Promise<void>;
}

/** Call at module scope. `tableName` is part of the storage key and must not contain `/`. */
export const createLocalTable = <T extends { id: string }>(tableName: string): LocalTable<T> => {
    const useStore = create<LocalTableState<T>>(() => ({ records: new Map() }));

    const updateRecords = (mutate: (records: Map<string, T>) => void): void => {
        const records = new Map(useStore.getState().records);
        mutate(records);
        useStore.setState({ records });
    };

    registerTable(tableName, (storedRecords) => {
        const records = new Map((storedRecords as T[]).map((record) => [record.id, record]));
        useStore.setState({ records });
    });

    return {
        useStore,
        get: (id) => useStore.getState().records.get(id),
        getAll: () => [...useStore.getState().records.values()],
        save: async (...savedRecords) => {
            const userId = getOpenUserId();
            if (!userId) return;
            // The write starts first: a subscriber may write the same key again.
            const write = writeRecords(userId, tableName, savedRecords);
            updateRecords((records) => savedRecords.forEach((item) => records.set(item.id, item)));
            await write;
        },
        remove: async (...ids) => {
            const userId = getOpenUserId();
            if (!userId) return;
            const deletion = deleteRecords(userId, tableName, ids);
            updateRecords((records) => ids.forEach((id) => records.delete(id)));
            await deletion;
        },
    };
};
