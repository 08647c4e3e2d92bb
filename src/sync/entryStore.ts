import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { applyEdits, type Entry, type SyncedRecord } from './entries';
import { getOpenUserId, registerTable } from './lifecycle';
import { deleteRecords, writeRecords } from './recordStorage';

export interface SyncedTableState<T> {
    /** Undeleted records, with this device's edits applied. */
    records: ReadonlyMap<string, T>;
    /** Records with unsynced edits. `errorCode` is set if the server rejected one of them. */
    pending: ReadonlyMap<string, { errorCode: string | null }>;
}

export interface EntryStore<T> {
    useStore: UseBoundStore<StoreApi<SyncedTableState<T>>>;
    /** Returns an empty entry for an unknown `id`. */
    getEntry(id: string): Entry<T>;
    getPendingEntries(): Entry<T>[];
    /** Updates memory synchronously and resolves once stored. Does nothing after sign-out. */
    saveEntries(entries: Entry<T>[]): Promise<void>;
}

/** Keeps a synced table's entries in memory and storage, and publishes their current records. */
export const createEntryStore = <T extends SyncedRecord>(
    tableName: string,
    keepsTombstones: boolean,
): EntryStore<T> => {
    const entries = new Map<string, Entry<T>>();
    const useStore = create<SyncedTableState<T>>(() => ({
        records: new Map(),
        pending: new Map(),
    }));

    const isObsolete = ({ serverRecord, edits }: Entry<T>): boolean =>
        edits.length === 0 && (!serverRecord || (!!serverRecord.deletedAt && !keepsTombstones));

    const publishEntries = (changedEntries: Entry<T>[], base?: SyncedTableState<T>): void => {
        const records = new Map(base?.records);
        const pending = new Map(base?.pending);
        for (const entry of changedEntries) {
            if (isObsolete(entry)) entries.delete(entry.id);
            else entries.set(entry.id, entry);

            const record = applyEdits(entry);
            if (record && !record.deletedAt) records.set(entry.id, record);
            else records.delete(entry.id);

            const errorCode = entry.edits.find((edit) => edit.errorCode)?.errorCode ?? null;
            if (entry.edits.length > 0) pending.set(entry.id, { errorCode });
            else pending.delete(entry.id);
        }
        useStore.setState({ records, pending });
    };

    registerTable(tableName, (storedEntries) => {
        entries.clear();
        publishEntries(storedEntries as Entry<T>[]);
    });

    const getEntry = (id: string): Entry<T> =>
        entries.get(id) ?? { id, serverRecord: null, edits: [] };

    return {
        useStore,
        getEntry,
        getPendingEntries: () => [...useStore.getState().pending.keys()].map(getEntry),
        saveEntries: async (changedEntries) => {
            const userId = getOpenUserId();
            if (!userId || changedEntries.length === 0) return;
            const keptEntries = changedEntries.filter((entry) => !isObsolete(entry));
            const obsoleteIds = changedEntries.filter(isObsolete).map(({ id }) => id);
            // The writes start first: a subscriber may write the same key again.
            const writes = Promise.all([
                writeRecords(userId, tableName, keptEntries),
                deleteRecords(userId, tableName, obsoleteIds),
            ]);
            publishEntries(changedEntries, useStore.getState());
            await writes;
        },
    };
};
