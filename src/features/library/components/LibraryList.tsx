import React, { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Collection } from '@/src/api/types';
import SectionTitle from '@/src/components/common/SectionTitle';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { syncNow } from '@/src/sync/engine';

import type { ReaderTarget } from '../types';
import type { LibraryRow } from '../useLibraryRows';
import { useSortOrder } from '../useLibraryViewStore';
import CollectionMenuButton from './CollectionMenuButton';
import { LIST_CONTENT_CLASS_NAME, LIST_WINDOW_SIZE } from './listLayout';
import SwipeableDocumentCard from './SwipeableDocumentCard';
import SyncBanner from './SyncBanner';
import UploadCard from './UploadCard';

interface LibraryListProps {
    rows: LibraryRow[];
    collection?: Collection;
    documentCount: number;
    openDocumentId?: string;
    onOpen: (target: ReaderTarget) => void;
}

/** FlashList does not suit: on a hidden screen it measures each row as 0 high and renders all. */
const LibraryList: React.FC<LibraryListProps> = (props) => {
    const { rows, collection, documentCount, openDocumentId, onOpen } = props;
    const collectionId = collection?.id;
    const { t } = useTranslation('library');
    const listRef = useRef<FlatList<LibraryRow>>(null);
    const refreshControl = usePullToRefresh(syncNow);
    const sortOrder = useSortOrder();

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [collectionId, sortOrder]);

    const renderItem = ({ item: row }: { item: LibraryRow }) => (
        <View className="pb-2.5">
            {row.type === 'upload' ? (
                <UploadCard job={row.job} />
            ) : (
                <SwipeableDocumentCard
                    document={row.document}
                    collectionId={collectionId}
                    isOpen={row.document.id === openDocumentId}
                    onOpen={onOpen}
                />
            )}
        </View>
    );

    const listHeader = (
        <View className="pt-4">
            <SyncBanner className="mb-2.5" />
            {collection && (
                <SectionTitle
                    className="-mt-2.5"
                    title={`${collection.name} · ${t('paperCount', { count: documentCount })}`}
                    trailing={<CollectionMenuButton collection={collection} />}
                />
            )}
        </View>
    );

    return (
        <FlatList
            ref={listRef}
            data={rows}
            renderItem={renderItem}
            windowSize={LIST_WINDOW_SIZE}
            ListHeaderComponent={listHeader}
            contentContainerClassName={LIST_CONTENT_CLASS_NAME}
            refreshControl={refreshControl}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
};

export default React.memo(LibraryList);
