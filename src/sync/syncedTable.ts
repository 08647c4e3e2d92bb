import { getTimestamp } from './clock';
import { registerParticipant, requestSync } from './engine';
import {
    appendEdit,
    applyEdits,
    filterEdits,
    mapEdits,
    type Entry,
    type SyncedRecord,
} from './entries';
import { createEntryStore, type EntryStore } from './entryStore';
import { pushNextBatch, type PushFunction } from './pushEdits';

export interface SyncedTableOptions<T> {
    name: string;
    pull: (
        since: number,
        signal: AbortSignal,
    ) => Promise<{ items: T[]; cursor: number; hasMore: boolean }>;
    /** Omit for records that are only edited online. */
    push?: PushFunction<T>;
    /** Runs before each push, to rewrite pending edits that reference a merged record. */
    remapEdits?: (store: EntryStore<T>) => Promise<void>;
    /** The engine polls while this is true of any record. */
    isProcessing?: (record: T) => boolean;
    /** Keeps deleted records readable through `getIncludingDeleted`. */
    keepsTombstones?: boolean;
}

/** Edits update `useStore` synchronously, resolve once stored, and sync in the background. */
export interface SyncedTable<T> {
    useStore: EntryStore<T>['useStore'];
    get(id: string): T | undefined;
    getAll(): T[];
    getIncludingDeleted(id: string): T | undefined;
    /** Creates, replaces or restores a whole record, and sets its `updatedAt`. */
    save(record: T): Promise<void>;
    /** Replaces a whole record with its tombstone. */
    remove(id: string): Promise<void>;
    /** Edits single fields of known records, for tables whose server merges by field. */
    updateFields(changesById: [id: string, changes: Partial<T>][]): Promise<void>;
    /** Stores a record from a response outside sync, unless sync has brought one as recent. */
    saveServerRecord(record: T): Promise<void>;
    retryRejectedEdits(): Promise<void>;
    discardRejectedEdits(): Promise<void>;
}

/** Call at module scope. */
export const createSyncedTable = <T extends SyncedRecord>(
    options: SyncedTableOptions<T>,
): SyncedTable<T> => {
    const { name, pull, push, remapEdits, isProcessing, keepsTombstones = false } = options;
    const store = createEntryStore<T>(name, keepsTombstones);

    const get = (id: string): T | undefined => store.useStore.getState().records.get(id);
    const getAll = (): T[] => [...store.useStore.getState().records.values()];

    const withServerRecord = (record: T): Entry<T> => ({
        ...store.getEntry(record.id),
        serverRecord: record,
    });

    const saveAndSync = (entries: Entry<T>[]): Promise<void> => {
        requestSync();
        return store.saveEntries(entries);
    };

    const saveChanges = (changesById: [string, Partial<T>][]): Promise<void> =>
        saveAndSync(
            changesById.map(([id, changes]) => {
                const entry = store.getEntry(id);
                const previousTimestamp = applyEdits(entry)?.updatedAt ?? changes.updatedAt;
                return appendEdit(entry, changes, getTimestamp(previousTimestamp));
            }),
        );

    registerParticipant(name, {
        pullPage: async (cursor, signal) => {
            const page = await pull(cursor, signal);
            await store.saveEntries(page.items.map(withServerRecord));
            return page;
        },
        pushNextBatch: async (signal) => {
            await remapEdits?.(store);
            return push ? pushNextBatch(store, push, signal) : false;
        },
        isProcessing: () => !!isProcessing && getAll().some(isProcessing),
        countPending: () => store.useStore.getState().pending.size,
    });

    return {
        useStore: store.useStore,
        get,
        getAll,
        getIncludingDeleted: (id) => get(id) ?? applyEdits(store.getEntry(id)) ?? undefined,
        save: (record) => saveChanges([[record.id, { deletedAt: null, ...record }]]),
        remove: async (id) => {
            const record = get(id);
            if (record) await saveChanges([[id, { ...record, deletedAt: getTimestamp() }]]);
        },
        updateFields: saveChanges,
        saveServerRecord: async (record) => {
            const known = store.getEntry(record.id).serverRecord;
            if (!known || Date.parse(record.updatedAt) > Date.parse(known.updatedAt)) {
                await store.saveEntries([withServerRecord(record)]);
            }
            requestSync();
        },
        retryRejectedEdits: () =>
            saveAndSync(
                store
                    .getPendingEntries()
                    .map((entry) => mapEdits(entry, (edit) => ({ ...edit, errorCode: undefined }))),
            ),
        discardRejectedEdits: () =>
            store.saveEntries(
                store
                    .getPendingEntries()
                    .map((entry) => filterEdits(entry, ({ errorCode }) => !errorCode)),
            ),
    };
};
