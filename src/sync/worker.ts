import { ApiError } from '@/src/api/ApiError';
import { getServices } from '@/src/services/registry';
import { getUserSignal, onUserClosed } from './lifecycle';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

/** Runs one task for the signed-in user, never concurrently, and retries it after a failure. */
export interface Worker {
    /** Resolves or rejects with a run that starts after this call. */
    run(): Promise<void>;
    /** Like `run`, for callers that do not need the outcome. */
    start(): void;
    /** Runs within `delayMs`, unless a retry is waiting for its backoff. */
    schedule(delayMs: number): void;
}

let isSchedulingEnabled = false;

/** Timers run only while the app is in the foreground. */
export const setSchedulingEnabled = (isEnabled: boolean): void => {
    isSchedulingEnabled = isEnabled;
};

/** Doubles per failure. Up to half is random, so that devices do not retry in step. */
export const getBackoffMs = (failureCount: number): number =>
    Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) *
    (1 - Math.random() / 2);

/** API failures are expected and already have a breadcrumb. */
export const reportUnexpectedError = (error: unknown): void => {
    if (error instanceof Error && !(error instanceof ApiError)) {
        getServices().crashReporter.reportError(error);
    }
};

/** Call at module scope. `task` must end when `signal` aborts. */
export const createWorker = (task: (signal: AbortSignal) => Promise<void>): Worker => {
    let lastRun: Promise<unknown> = Promise.resolve();
    let queuedRun: Promise<void> | null = null;
    let timer: { handle: ReturnType<typeof setTimeout>; dueAtMs: number } | null = null;
    let failureCount = 0;

    const clearTimer = (): void => {
        if (timer) clearTimeout(timer.handle);
        timer = null;
    };

    const setTimer = (delayMs: number): void => {
        clearTimer();
        if (!isSchedulingEnabled) return;
        const handle = setTimeout(() => (isSchedulingEnabled ? start() : clearTimer()), delayMs);
        timer = { handle, dueAtMs: Date.now() + delayMs };
    };

    const runTask = async (): Promise<void> => {
        queuedRun = null;
        clearTimer();
        const signal = getUserSignal();
        if (!signal) return;
        try {
            await task(signal);
            failureCount = 0;
        } catch (error) {
            reportUnexpectedError(error);
            failureCount += 1;
            setTimer(getBackoffMs(failureCount));
            throw error;
        }
    };

    const run = (): Promise<void> => {
        if (!queuedRun) {
            queuedRun = lastRun.then(runTask);
            lastRun = Promise.allSettled([queuedRun]);
        }
        return queuedRun;
    };

    const start = (): void => void run();

    const schedule = (delayMs: number): void => {
        if (timer && (failureCount > 0 || timer.dueAtMs <= Date.now() + delayMs)) return;
        setTimer(delayMs);
    };

    onUserClosed(async () => {
        await lastRun;
        clearTimer();
        failureCount = 0;
    });

    return { run, start, schedule };
};
