import { useEffect, useState } from 'react';

interface LoadedValue<T> {
    /** `null` until the first load succeeds. A failed reload keeps the last value. */
    value: T | null;
    error: unknown;
    /** Shows the loading state again if there is no value. Never rejects. */
    retry(): void;
    /** Rejects if loading fails. */
    refresh(): Promise<void>;
}

/** Calls `load`, which must have a stable identity, when the component mounts. */
export function useLoadedValue<T>(load: () => Promise<T>): LoadedValue<T> {
    const [value, setValue] = useState<T | null>(null);
    const [error, setError] = useState<unknown>(null);

    useEffect(() => {
        load().then(setValue, setError);
    }, [load]);

    return {
        value,
        error,
        retry: () => {
            setError(null);
            load().then(setValue, setError);
        },
        refresh: () => load().then(setValue),
    };
}
