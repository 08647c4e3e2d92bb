import { toApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import { updateClockOffset } from './clock';
import { onUserClosed } from './lifecycle';
import { createLocalTable } from './localTable';
import { useSyncStore } from './useSyncStore';
import { createWorker, type Worker } from './worker';

const EDIT_DEBOUNCE_MS = 400;
const PROCESSING_POLL_INTERVAL_MS = 1_500;
const IDLE_POLL_INTERVAL_MS = 60_000;
/** The cursor record for the last pull that every table completed. */
const ALL_TABLES = '*';

/** What the engine needs from a synced table. */
export interface SyncParticipant {
    /** Stores one page of changes after `cursor`. */
    pullPage(cursor: number, signal: AbortSignal): Promise<{ cursor: number; hasMore: boolean }>;
    /** Resolves to whether there was anything to push. */
    pushNextBatch(signal: AbortSignal): Promise<boolean>;
    /** Whether the server is working on a record, so that a change is imminent. */
    isProcessing(): boolean;
    countPending(): number;
}

interface TransferQueue {
    worker: Worker;
    /** Counts the items that sign-out would lose. */
    countPending?: () => number;
}

const participants = new Map<string, SyncParticipant>();
const transferQueues: TransferQueue[] = [];
const remoteChangeListeners: (() => void)[] = [];
const cursorTable = createLocalTable<{ id: string; cursor: number }>('cursors');

cursorTable.useStore.subscribe(({ records }) =>
    useSyncStore.setState({ hasSynced: records.has(ALL_TABLES) }),
);
onUserClosed(() => useSyncStore.setState({ error: null }));

/** Tables push in registration order, so a table must import the tables that it references. */
export const registerParticipant = (tableName: string, participant: SyncParticipant): void => {
    participants.set(tableName, participant);
};

export const registerTransferQueue = (queue: TransferQueue): void => {
    transferQueues.push(queue);
};

/** `listener` runs after each pull that found the server's cursor advanced. */
export const onRemoteChange = (listener: () => void): void => {
    remoteChangeListeners.push(listener);
};

const pullTable = async (
    [tableName, participant]: [string, SyncParticipant],
    serverCursor: number,
    signal: AbortSignal,
): Promise<void> => {
    let cursor = cursorTable.get(tableName)?.cursor ?? 0;
    let hasMore = cursor < serverCursor;
    while (hasMore) {
        const page = await participant.pullPage(cursor, signal);
        hasMore = page.hasMore;
        // The last page covers every change up to `serverCursor`, which was read before it.
        cursor = hasMore ? page.cursor : Math.max(page.cursor, serverCursor);
        await cursorTable.save({ id: tableName, cursor });
    }
};

/** Resolves to the errors of the tables that failed, which do not stop the other tables. */
const pullTables = async (signal: AbortSignal): Promise<unknown[]> => {
    const requestStartMs = Date.now();
    const { cursor, serverTime } = await requestApi('get', '/sync', { signal });
    await updateClockOffset(serverTime, requestStartMs);

    const outcomes = await Promise.allSettled(
        [...participants].map((entry) => pullTable(entry, cursor, signal)),
    );
    const errors = outcomes.flatMap((outcome) =>
        outcome.status === 'rejected' ? [outcome.reason as unknown] : [],
    );
    if (errors.length === 0 && (cursorTable.get(ALL_TABLES)?.cursor ?? -1) < cursor) {
        await cursorTable.save({ id: ALL_TABLES, cursor });
        remoteChangeListeners.forEach((listener) => listener());
    }
    return errors;
};

/**
 * Pushes one batch of the first table that has edits. Starting from the first table each time keeps
 * an edit that is made during a sync from overtaking the new record that it references.
 */
const pushNextBatch = async (signal: AbortSignal): Promise<boolean> => {
    for (const participant of participants.values()) {
        if (await participant.pushNextBatch(signal)) return true;
    }
    return false;
};

const syncTables = async (signal: AbortSignal): Promise<void> => {
    let pullErrors = await pullTables(signal);
    let hasPushed = false;
    // A failed push stops here: a later table may reference the records that were not sent.
    while (await pushNextBatch(signal)) hasPushed = true;
    if (hasPushed) pullErrors = await pullTables(signal);
    if (pullErrors.length > 0) throw pullErrors[0];
};

const recordWorker: Worker = createWorker(async (signal) => {
    useSyncStore.setState({ isSyncing: true });
    try {
        await syncTables(signal);
        useSyncStore.setState({ isSyncing: false, error: null });
    } catch (error) {
        useSyncStore.setState({
            isSyncing: false,
            error: signal.aborted ? null : toApiError(error),
        });
        throw error;
    }
    const isProcessing = [...participants.values()].some((table) => table.isProcessing());
    recordWorker.schedule(isProcessing ? PROCESSING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS);
});

/** Pulls and pushes every table, without the file transfers. */
export const syncRecords = (): Promise<void> => recordWorker.run();

/** Syncs shortly, so that a burst of edits becomes one request. */
export const requestSync = (): void => recordWorker.schedule(EDIT_DEBOUNCE_MS);

/** Resumes the work that an earlier launch or session left, once the first screen has rendered. */
export const scheduleStartupSync = (): void => {
    recordWorker.schedule(0);
    transferQueues.forEach(({ worker }) => worker.schedule(0));
};

/** Pulls and pushes every table, and starts the file transfers without waiting for them. */
export const syncNow = (): Promise<void> => {
    transferQueues.forEach(({ worker }) => worker.start());
    return recordWorker.run();
};

/** Resolves when the records and the file transfers have each had one attempt. Never rejects. */
export const syncEverything = async (): Promise<void> => {
    await Promise.allSettled([recordWorker.run()]);
    await Promise.allSettled(transferQueues.map(({ worker }) => worker.run()));
};

/** Counts the edits and uploads that exist only on this device. */
export const countUnsyncedChanges = (): number =>
    [...participants.values(), ...transferQueues].reduce(
        (total, source) => total + (source.countPending?.() ?? 0),
        0,
    );
