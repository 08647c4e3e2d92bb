import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import Chip from '@/src/components/common/Chip';
import IconButton from '@/src/components/common/IconButton';
import { useCollections } from '@/src/stores/useCollectionsStore';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';

import { promptNewCollection } from '../collectionActions';
import { setCollectionFilter, useFilteredCollection } from '../useLibraryViewStore';

const CollectionFilter: React.FC = () => {
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const collections = useCollections();
    const filteredCollection = useFilteredCollection();
    const documentCount = useDocumentsStore(({ records }) => records.size);

    return (
        <View className="flex-row items-center pr-1.5">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-2 pl-4 pr-2"
            >
                <Chip
                    label={t('collections.all', { count: documentCount })}
                    isSelected={!filteredCollection}
                    onPress={() => setCollectionFilter(null)}
                />
                {collections.map(({ id, name }) => (
                    <View key={id} className="max-w-56">
                        <Chip
                            label={name}
                            isSelected={id === filteredCollection?.id}
                            onPress={() => setCollectionFilter(id)}
                        />
                    </View>
                ))}
                {collections.length === 0 && (
                    <Chip
                        icon="add"
                        label={t('collections.create')}
                        onPress={promptNewCollection}
                    />
                )}
            </ScrollView>
            <IconButton
                icon="folder-outline"
                size={22}
                color="on-surface-variant"
                label={t('collections.title')}
                onPress={() => navigation.navigate('Collections')}
            />
        </View>
    );
};

export default React.memo(CollectionFilter);
