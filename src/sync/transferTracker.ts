import { create } from 'zustand';
import { ApiError } from '@/src/api/ApiError';
import type { TransferControls } from '@/src/api/documentFiles';

/** Transfers have no total timeout, as 100 MB can take an hour on a weak connection. */
export const STALL_TIMEOUT_MS = 60_000;

/** Progress, cancellation and stall detection for a queue that runs one transfer at a time. */
export interface TransferTracker {
    track<T>(
        id: string,
        userSignal: AbortSignal,
        transfer: (controls: TransferControls) => Promise<T>,
    ): Promise<T>;
    cancel(id: string): void;
    /** Returns a fraction from 0 to 1 while `id` is being transferred, otherwise `null`. */
    useProgress(id: string): number | null;
}

export const createTransferTracker = (): TransferTracker => {
    const useStore = create<{ id: string | null; progress: number }>(() => ({
        id: null,
        progress: 0,
    }));
    let abortController = new AbortController();

    return {
        track: async (id, userSignal, transfer) => {
            if (userSignal.aborted) throw new ApiError('cancelled');
            abortController = new AbortController();
            const abort = (): void => abortController.abort();
            let stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
            const onProgress = (fraction: number): void => {
                if (useStore.getState().id !== id) return;
                clearTimeout(stallTimer);
                stallTimer = setTimeout(abort, STALL_TIMEOUT_MS);
                useStore.setState({ progress: Math.round(fraction * 100) / 100 });
            };

            userSignal.addEventListener('abort', abort);
            useStore.setState({ id, progress: 0 });
            try {
                return await transfer({ signal: abortController.signal, onProgress });
            } finally {
                clearTimeout(stallTimer);
                userSignal.removeEventListener('abort', abort);
                useStore.setState({ id: null });
            }
        },
        cancel: (id) => {
            if (useStore.getState().id === id) abortController.abort();
        },
        useProgress: (id) => useStore((state) => (state.id === id ? state.progress : null)),
    };
};
