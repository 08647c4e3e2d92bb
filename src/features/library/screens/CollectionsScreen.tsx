import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '@/src/components/common/EmptyState';
import IconButton from '@/src/components/common/IconButton';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import type { RootScreenProps } from '@/src/navigation/types';
import { useCollections } from '@/src/stores/useCollectionsStore';
import { useDocuments } from '@/src/stores/useDocumentsStore';
import { syncNow } from '@/src/sync/engine';

import { filterByCollection, promptNewCollection } from '../collectionActions';
import CollectionMenuButton from '../components/CollectionMenuButton';
import SyncBanner from '../components/SyncBanner';
import { setCollectionFilter } from '../useLibraryViewStore';

const CollectionsScreen: React.FC<RootScreenProps<'Collections'>> = ({ navigation }) => {
    const { t } = useTranslation('library');
    const collections = useCollections();
    const documents = useDocuments();
    const refreshControl = usePullToRefresh(syncNow);

    const handleOpen = (collectionId: string) => {
        setCollectionFilter(collectionId);
        navigation.goBack();
    };

    const header = (
        <Header
            title={t('collections.title')}
            onBack={navigation.goBack}
            right={
                <IconButton
                    icon="add"
                    size={30}
                    color="primary"
                    label={t('collections.create')}
                    onPress={promptNewCollection}
                />
            }
        />
    );

    if (collections.length === 0) {
        return (
            <Screen header={header}>
                <EmptyState
                    icon="folder-open-outline"
                    title={t('collections.emptyTitle')}
                    message={t('collections.emptyMessage')}
                    actionLabel={t('collections.create')}
                    onAction={promptNewCollection}
                    refreshControl={refreshControl}
                />
            </Screen>
        );
    }
    return (
        <Screen isScrollable header={header} refreshControl={refreshControl}>
            <SyncBanner />
            <ListGroup>
                {collections.map((collection) => (
                    <View key={collection.id} className="flex-row items-center pr-1">
                        <View className="flex-1">
                            <ListRow
                                hasIconTile
                                icon="folder-outline"
                                title={collection.name}
                                subtitle={t('paperCount', {
                                    count: filterByCollection(documents, collection.id).length,
                                })}
                                showChevron={false}
                                onPress={() => handleOpen(collection.id)}
                            />
                        </View>
                        <CollectionMenuButton collection={collection} />
                    </View>
                ))}
            </ListGroup>
        </Screen>
    );
};

export default CollectionsScreen;
