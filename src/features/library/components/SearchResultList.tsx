import React, { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import type { SearchRow } from '../search/useSearchRows';
import { LIST_CONTENT_CLASS_NAME, LIST_WINDOW_SIZE } from './listLayout';
import SearchResultRow, { type SearchResultRowProps } from './SearchResultRow';

/** A heading and the cards that fit on a phone's screen. */
const INITIAL_ROW_COUNT = 6;

interface SearchResultListProps extends Omit<SearchResultRowProps, 'row'> {
    rows: SearchRow[];
    query: string;
}

/** With the index as the key, a keystroke updates the mounted rows instead of replacing them. */
const getRowKey = (_: SearchRow, index: number): string => String(index);

const SearchResultList: React.FC<SearchResultListProps> = ({ rows, query, ...rowProps }) => {
    const listRef = useRef<FlatList<SearchRow>>(null);
    const [scrolledQuery, setScrolledQuery] = useState<string | null>(null);
    const hasScrolled = scrolledQuery === query;

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query, rowProps.collectionId]);

    return (
        <FlatList
            ref={listRef}
            data={rows}
            keyExtractor={getRowKey}
            renderItem={({ item }) => <SearchResultRow row={item} {...rowProps} />}
            initialNumToRender={INITIAL_ROW_COUNT}
            // Each keystroke renders the mounted rows again, so only a scroll mounts hidden ones.
            windowSize={hasScrolled ? LIST_WINDOW_SIZE : 1}
            onScroll={({ nativeEvent }) =>
                nativeEvent.contentOffset.y > 0 && setScrolledQuery(query)
            }
            contentContainerClassName={`pt-4 ${LIST_CONTENT_CLASS_NAME}`}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
};

export default SearchResultList;
