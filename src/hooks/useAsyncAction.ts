import { useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
    /** Never rejects: a failure is stored in `error`. */
    run(...args: Args): Promise<void>;
    isPending: boolean;
    error: unknown;
    clearError(): void;
}

/** Tracks the pending and error state of an action that the user starts. */
export function useAsyncAction<Args extends unknown[]>(
    action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
    const [isPending, setIsPending] = useState(false);
    const [error, setError] = useState<unknown>(null);

    const run = async (...args: Args) => {
        setIsPending(true);
        setError(null);
        await action(...args).catch(setError);
        setIsPending(false);
    };

    return { run, isPending, error, clearError: () => setError(null) };
}
