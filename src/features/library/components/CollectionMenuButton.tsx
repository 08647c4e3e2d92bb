import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Collection } from '@/src/api/types';
import IconButton from '@/src/components/common/IconButton';

import { showCollectionMenu } from '../collectionActions';

const CollectionMenuButton: React.FC<{ collection: Collection }> = ({ collection }) => {
    const { t } = useTranslation(['library', 'common']);
    const navigation = useNavigation();

    return (
        <IconButton
            icon="ellipsis-horizontal"
            size={20}
            color="on-surface-variant"
            label={t('actions.forItem', { action: t('common:more'), title: collection.name })}
            onPress={() => showCollectionMenu(collection, navigation)}
        />
    );
};

export default CollectionMenuButton;
