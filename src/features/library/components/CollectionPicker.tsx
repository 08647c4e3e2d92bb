import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Chip from '@/src/components/common/Chip';
import { resolveCollectionId, useCollections } from '@/src/stores/useCollectionsStore';

import { promptNewCollection } from '../collectionActions';

interface CollectionPickerProps {
    collectionId: string | undefined;
    onChange: (collectionId: string | undefined) => void;
}

/** A labelled form field that chooses one collection or none, and can create one. */
const CollectionPicker: React.FC<CollectionPickerProps> = ({ collectionId, onChange }) => {
    const { t } = useTranslation('library');
    const collections = useCollections();
    const selectedId = collectionId && resolveCollectionId(collectionId);

    return (
        <View>
            <AppText variant="bodyStrong">{t('collections.pickerLabel')}</AppText>
            <View className="flex-row flex-wrap gap-x-2">
                {[{ id: undefined, name: t('collections.none') }, ...collections].map(
                    ({ id, name }) => (
                        <Chip
                            key={id ?? 'none'}
                            label={name}
                            icon={id === selectedId ? 'checkmark' : undefined}
                            isSelected={id === selectedId}
                            onPress={() => onChange(id)}
                        />
                    ),
                )}
                <Chip
                    icon="add"
                    label={t('collections.create')}
                    onPress={() => promptNewCollection(onChange)}
                />
            </View>
        </View>
    );
};

export default CollectionPicker;
