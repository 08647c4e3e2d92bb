import { useEffect, useRef, useState } from 'react';

import { toApiError, type ApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';

export type PaperResult = Schemas['PaperResult'];

export type PaperSearchState =
    | { status: 'idle' }
    | { status: 'loading' }
    | { status: 'failed'; query: string; error: ApiError }
    | ({ status: 'loaded'; query: string } & Schemas['PaperSearchResponse']);

interface PaperSearch {
    state: PaperSearchState;
    /** Cancels the previous search. A blank `text` returns to `idle`. Never rejects. */
    searchPapers(text: string): Promise<void>;
}

export function usePaperSearch(): PaperSearch {
    const [state, setState] = useState<PaperSearchState>({ status: 'idle' });
    const controllerRef = useRef<AbortController | null>(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    const searchPapers = async (text: string) => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        const query = text.trim();
        setState({ status: query ? 'loading' : 'idle' });
        if (!query) return;
        try {
            const results = await requestApi('post', '/papers/search', { body: { query }, signal });
            if (!signal.aborted) setState({ status: 'loaded', query, ...results });
        } catch (error) {
            if (!signal.aborted) setState({ status: 'failed', query, error: toApiError(error) });
        }
    };

    return { state, searchPapers };
}
