import { useEffect, useState } from 'react';

import { toApiError, type ApiError } from '@/src/api/ApiError';
import { refreshThread } from '@/src/stores/answerActions';
import { useThread } from '@/src/stores/useThreadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

interface ThreadRefresh {
    error: ApiError | null;
    retry: () => void;
}

/** Fetches a thread's messages on mount, when sync shows that it changed, and on reconnection. */
export function useThreadRefresh(threadId: string, isEnabled: boolean): ThreadRefresh {
    const updatedAt = useThread(threadId)?.updatedAt;
    const isOnline = useSyncStore((state) => state.isOnline);
    const [error, setError] = useState<ApiError | null>(null);
    const [retryCount, setRetryCount] = useState(0);

    useEffect(() => {
        if (!isEnabled) {
            return;
        }
        let isCurrent = true;
        refreshThread(threadId)
            .then(() => null, toApiError)
            .then((outcome) => isCurrent && setError(outcome));
        return () => {
            isCurrent = false;
        };
    }, [threadId, isEnabled, updatedAt, isOnline, retryCount]);

    const retry = () => {
        setError(null);
        setRetryCount((count) => count + 1);
    };

    return { error, retry };
}
