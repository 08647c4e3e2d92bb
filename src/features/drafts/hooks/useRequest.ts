import { useEffect, useState } from 'react';

export interface RequestState<T> {
    /** Undefined while loading, and after a failure. */
    value: T | undefined;
    error: unknown;
    retry: () => void;
}

type Load<T> = (signal: AbortSignal) => Promise<T>;

/** Calls `load` whenever its identity changes, and returns the outcome of the latest call only. */
export function useRequest<T>(load: Load<T>): RequestState<T> {
    const [attemptCount, setAttemptCount] = useState(0);
    const [outcome, setOutcome] = useState<{ load: Load<T>; value?: T; error?: unknown }>();

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        load(signal).then(
            (value) => !signal.aborted && setOutcome({ load, value }),
            (error: unknown) => !signal.aborted && setOutcome({ load, error }),
        );
        return () => controller.abort();
    }, [load, attemptCount]);

    const current = outcome?.load === load ? outcome : undefined;
    return {
        value: current?.value,
        error: current?.error,
        retry: () => {
            setOutcome(undefined);
            setAttemptCount((count) => count + 1);
        },
    };
}
