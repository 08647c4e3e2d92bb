import { useEffect, useMemo, useState } from 'react';

import { requestApi } from '@/src/api/client';
import type { Citation } from '@/src/api/types';
import { useSyncStore } from '@/src/sync/useSyncStore';

const DEBOUNCE_MS = 350;
const MIN_QUERY_LENGTH = 3;
const MAX_PASSAGE_COUNT = 10;

export type PassageSearch =
    | { status: 'idle' | 'offline' | 'loading' }
    | { status: 'failed'; error: unknown; retry: () => void }
    | { status: 'done'; passages: Citation[] };

const IDLE: PassageSearch = { status: 'idle' };
const OFFLINE: PassageSearch = { status: 'offline' };
const LOADING: PassageSearch = { status: 'loading' };

/** Searches the text of the papers on the server once the user pauses typing. */
export const usePassageSearch = (query: string, collectionId: string | null): PassageSearch => {
    const isOnline = useSyncStore((state) => state.isOnline);
    const [retryCount, setRetryCount] = useState(0);
    const request = useMemo(
        () =>
            query.length >= MIN_QUERY_LENGTH ? { query, collectionId, retryCount, isOnline } : null,
        [query, collectionId, retryCount, isOnline],
    );
    const [outcome, setOutcome] = useState<{ request: object; search: PassageSearch } | null>(null);

    useEffect(() => {
        if (!request?.isOnline) return;
        const abortController = new AbortController();
        const { signal } = abortController;
        const { query, collectionId } = request;
        const scope = { documentIds: [], collectionId, wholeLibrary: !collectionId, web: false };
        const body = { query, scope, limit: MAX_PASSAGE_COUNT };
        const retry = () => setRetryCount((count) => count + 1);

        const timer = setTimeout(async () => {
            const search = await requestApi('post', '/search/passages', { body, signal }).then(
                ({ items }): PassageSearch => ({ status: 'done', passages: items }),
                (error: unknown): PassageSearch => ({ status: 'failed', error, retry }),
            );
            if (!signal.aborted) setOutcome({ request, search });
        }, DEBOUNCE_MS);

        return () => {
            clearTimeout(timer);
            abortController.abort();
        };
    }, [request]);

    if (!request) return IDLE;
    if (!isOnline) return OFFLINE;
    return outcome?.request === request ? outcome.search : LOADING;
};
