import { FlashList, type FlashListRef } from '@shopify/flash-list';
import React, { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Collection } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import SectionTitle from '@/src/components/common/SectionTitle';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { syncNow } from '@/src/sync/engine';

import { MAX_HIGHLIGHT_HITS } from '../search/localSearch';
import type { ReaderTarget } from '../types';
import type { LibraryRow } from '../useLibraryRows';
import { useSortOrder } from '../useLibraryViewStore';
import CollectionMenuButton from './CollectionMenuButton';
import DocumentCard from './DocumentCard';
import PassageSearchStatus from './PassageSearchStatus';
import SearchHitCard from './SearchHitCard';
import SyncBanner from './SyncBanner';
import UploadCard from './UploadCard';

const COLUMN_CLASS_NAME = 'w-full max-w-column self-center px-4';

interface LibraryListProps {
    rows: LibraryRow[];
    query: string;
    collection?: Collection;
    documentCount: number;
    openDocumentId?: string;
    onOpen: (target: ReaderTarget) => void;
}

const getRowKey = (row: LibraryRow): string => row.key;
const getRowType = (row: LibraryRow): string => row.type;

const LibraryList: React.FC<LibraryListProps> = (props) => {
    const { rows, query, collection, documentCount, openDocumentId, onOpen } = props;
    const collectionId = collection?.id;
    const { t } = useTranslation('library');
    const listRef = useRef<FlashListRef<LibraryRow>>(null);
    const refreshControl = usePullToRefresh(syncNow);
    const sortOrder = useSortOrder();

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query, collectionId, sortOrder]);

    const renderItem = useCallback(
        ({ item: row }: { item: LibraryRow }) => (
            <View className={`pb-2.5 ${COLUMN_CLASS_NAME}`}>
                {row.type === 'upload' && <UploadCard job={row.job} />}
                {row.type === 'document' && (
                    <DocumentCard
                        document={row.document}
                        collectionId={collectionId}
                        isOpen={row.document.id === openDocumentId}
                        onOpen={onOpen}
                    />
                )}
                {row.type === 'heading' && (
                    <SectionTitle title={t(`search.${row.section}`)} className="pt-1" />
                )}
                {row.type === 'hit' && (
                    <SearchHitCard hit={row.hit} terms={row.terms} onOpen={onOpen} />
                )}
                {row.type === 'truncation' && (
                    <AppText variant="secondary">
                        {t('search.truncated', { count: MAX_HIGHLIGHT_HITS })}
                    </AppText>
                )}
                {row.type === 'passageStatus' && <PassageSearchStatus search={row.search} />}
            </View>
        ),
        [t, collectionId, openDocumentId, onOpen],
    );

    const listHeader = (
        <View className={`pt-4 ${COLUMN_CLASS_NAME}`}>
            {query === '' && <SyncBanner className="mb-2.5" />}
            {query === '' && collection && (
                <SectionTitle
                    className="-mt-2.5"
                    title={`${collection.name} · ${t('paperCount', { count: documentCount })}`}
                    trailing={<CollectionMenuButton collection={collection} />}
                />
            )}
        </View>
    );

    return (
        <FlashList
            ref={listRef}
            data={rows}
            // Each keystroke renders the mounted rows again, so a search mounts only the visible ones.
            drawDistance={query === '' ? undefined : 0}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            renderItem={renderItem}
            ListHeaderComponent={listHeader}
            refreshControl={refreshControl}
            // A new upload appears at the top, where anchoring the first row would hide it.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
};

export default React.memo(LibraryList);
