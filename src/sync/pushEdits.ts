import { ApiError } from '@/src/api/ApiError';
import { getServerTimeMs, getTimestamp } from './clock';
import {
    applyEdits,
    filterEdits,
    mapEdits,
    type Edit,
    type Entry,
    type SyncedRecord,
} from './entries';
import type { EntryStore } from './entryStore';

const MAX_BATCH_SIZE = 200;
/** An edit further in the future than this was made before the clock offset was known. */
const MAX_CLOCK_LEAD_MS = 60_000;

export interface PushItem<T> extends Edit<T> {
    id: string;
    /** The whole record, with all of its edits applied. */
    record: T;
}

export interface PushResult<T> {
    id: string;
    status: 'applied' | 'superseded' | 'rejected';
    record?: T | null;
    error?: { code: string } | null;
}

export type PushFunction<T> = (
    items: PushItem<T>[],
    signal: AbortSignal,
) => Promise<PushResult<T>[]>;

/** Converts a permanent failure to a rejection of `id`, and rethrows any other error. */
export const toRejection = <T>(id: string, error: unknown): PushResult<T> => {
    if (!(error instanceof ApiError) || error.isTransient) throw error;
    return { id, status: 'rejected', error };
};

const isInFuture = (edit: { updatedAt: string }): boolean =>
    Date.parse(edit.updatedAt) > getServerTimeMs() + MAX_CLOCK_LEAD_MS;

/** The server would clamp a future time anew on each retry, and so overwrite later edits. */
const clampFutureEdits = <T>(store: EntryStore<T>): Promise<void> =>
    store.saveEntries(
        store
            .getPendingEntries()
            .filter(({ edits }) => edits.some(isInFuture))
            .map((entry) =>
                mapEdits(entry, (edit) =>
                    isInFuture(edit) ? { ...edit, updatedAt: getTimestamp() } : edit,
                ),
            ),
    );

/**
 * Takes the oldest unrejected edit of each record. Edits of the server's records go first, oldest
 * first, so that a deletion or a renaming frees a unique name before another record takes it.
 */
const getNextBatch = <T extends SyncedRecord>(store: EntryStore<T>): PushItem<T>[] => {
    const isNew = ({ id }: PushItem<T>): number => Number(!store.getEntry(id).serverRecord);
    return store
        .getPendingEntries()
        .flatMap((entry) => {
            const edit = entry.edits.find(({ errorCode }) => !errorCode);
            const record = applyEdits(entry);
            return edit && record ? [{ ...edit, id: entry.id, record }] : [];
        })
        .sort((a, b) => isNew(a) - isNew(b) || Date.parse(a.updatedAt) - Date.parse(b.updatedAt))
        .slice(0, MAX_BATCH_SIZE);
};

/** If the server refuses the whole request, bisects `items` to isolate the invalid ones. */
const pushBatch = async <T>(
    push: PushFunction<T>,
    items: PushItem<T>[],
    signal: AbortSignal,
): Promise<PushResult<T>[]> => {
    try {
        return await push(items, signal);
    } catch (error) {
        const rejections = items.map(({ id }) => toRejection<T>(id, error));
        if (items.length === 1) return rejections;
        const middleIndex = Math.floor(items.length / 2);
        return [
            ...(await pushBatch(push, items.slice(0, middleIndex), signal)),
            ...(await pushBatch(push, items.slice(middleIndex), signal)),
        ];
    }
};

/** Settles only the edit `editId`: the user may have made another while it was in flight. */
const applyResult = <T extends SyncedRecord>(
    entry: Entry<T>,
    editId: string,
    result?: PushResult<T>,
): Entry<T> => {
    // For a merged record the server may answer with the merge target, which the next pull brings.
    const serverRecord = result?.record?.id === entry.id ? result.record : entry.serverRecord;
    const updatedEntry = { ...entry, serverRecord };
    if (result && result.status !== 'rejected') {
        return filterEdits(updatedEntry, (edit) => edit.editId !== editId);
    }
    const errorCode = result?.error?.code ?? 'unknown';
    return mapEdits(updatedEntry, (edit) =>
        edit.editId === editId ? { ...edit, errorCode } : edit,
    );
};

/** Resolves to `false` if there was nothing to send. */
export const pushNextBatch = async <T extends SyncedRecord>(
    store: EntryStore<T>,
    push: PushFunction<T>,
    signal: AbortSignal,
): Promise<boolean> => {
    await clampFutureEdits(store);
    const items = getNextBatch(store);
    if (items.length === 0) return false;

    const results = await pushBatch(push, items, signal);
    const resultsById = new Map(results.map((result) => [result.id, result]));
    await store.saveEntries(
        items.map(({ id, editId }) => applyResult(store.getEntry(id), editId, resultsById.get(id))),
    );
    return true;
};
