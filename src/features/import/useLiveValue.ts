import { useCallback, useEffect, useRef, useState } from 'react';

import { useDocumentsStore } from '@/src/stores/useDocumentsStore';

interface LiveValue<T> {
    /** `null` until the first load succeeds. A failed reload keeps the last value. */
    value: T | null;
    error: unknown;
    /** Never rejects. */
    reload(): Promise<void>;
}

/**
 * Calls `load`, which must have a stable identity, on mount and whenever a document changes. Sync
 * polls while documents are processing, so an import's counts need no timer of their own.
 */
export function useLiveValue<T>(load: () => Promise<T>): LiveValue<T> {
    const [state, setState] = useState<Omit<LiveValue<T>, 'reload'>>({ value: null, error: null });
    const documents = useDocumentsStore(({ records }) => records);
    const queueRef = useRef({ loading: Promise.resolve(), isReloadQueued: false });

    // One request runs at a time, and the changes that occur meanwhile share the next one.
    const reload = useCallback(() => {
        const queue = queueRef.current;
        if (!queue.isReloadQueued) {
            queue.isReloadQueued = true;
            queue.loading = queue.loading.then(async () => {
                queue.isReloadQueued = false;
                await load().then(
                    (value) => setState({ value, error: null }),
                    (error: unknown) => setState(({ value }) => ({ value, error })),
                );
            });
        }
        return queue.loading;
    }, [load]);

    useEffect(() => void reload(), [reload, documents]);

    return { ...state, reload };
}
