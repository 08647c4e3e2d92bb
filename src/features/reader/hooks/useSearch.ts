import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { SearchResult } from '@/pdf-viewer/protocol';
import { useBackHandler } from '@/src/hooks/useBackHandler';

import type { PdfViewer } from '../viewer/usePdfViewer';

export interface Search {
    isActive: boolean;
    query: string;
    /** Null while the query is blank. */
    result: SearchResult | null;
    start: () => void;
    end: () => void;
    setQuery: (query: string) => void;
    selectMatch: (direction: 'next' | 'previous') => void;
}

export const useSearch = ({ state, sendCommand }: PdfViewer): Search => {
    const [isActive, setIsActive] = useState(false);
    const [query, setQuery] = useState('');
    const isFocused = useIsFocused();
    const isOpened = state.status === 'opened';
    const activeQuery = isActive ? query.trim() : '';
    const end = () => setIsActive(false);

    useBackHandler(isActive && isFocused, end);

    useEffect(() => {
        if (isOpened) {
            sendCommand({ type: 'search', query: activeQuery });
        }
    }, [activeQuery, isOpened, sendCommand]);

    return {
        isActive,
        query,
        result: activeQuery ? state.searchResult : null,
        start: () => setIsActive(true),
        end,
        setQuery,
        selectMatch: (direction) => sendCommand({ type: 'selectMatch', direction }),
    };
};
