import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Document } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Icon, { type IconName } from '@/src/components/common/Icon';

import { askAbout, confirmDeletion, downloadAll, getIds } from '../documentActions';
import { endSelection } from '../useLibraryViewStore';

const SelectionBar: React.FC<{ documents: Document[] }> = ({ documents }) => {
    const { t } = useTranslation(['library', 'common']);
    const navigation = useNavigation();
    const documentIds = getIds(documents);
    const isDisabled = documents.length === 0;

    const handleAsk = () => {
        endSelection();
        askAbout(navigation, { documentIds });
    };
    const handleAddToCollection = () => navigation.navigate('AddToCollection', { documentIds });
    const handleDownload = () => {
        endSelection();
        void downloadAll(documents);
    };
    const handleDelete = async () => {
        if (await confirmDeletion(documents)) endSelection();
    };

    const renderButton = (
        label: string,
        icon: IconName,
        onPress: () => void,
        color: 'primary' | 'error' = 'primary',
    ) => (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-11 grow basis-[4.25rem] items-center justify-center gap-0.5 active:opacity-50 ${isDisabled ? 'opacity-40' : ''}`}
        >
            <Icon name={icon} size={22} color={color} />
            <AppText variant="caption" color={color}>
                {label}
            </AppText>
        </Pressable>
    );

    return (
        <View className="-my-1 flex-row flex-wrap gap-y-1">
            {renderButton(t('selection.ask'), 'chatbubbles-outline', handleAsk)}
            {renderButton(t('selection.collection'), 'folder-outline', handleAddToCollection)}
            {renderButton(t('actions.download'), 'arrow-down-circle-outline', handleDownload)}
            {renderButton(t('common:delete'), 'trash-outline', handleDelete, 'error')}
        </View>
    );
};

export default SelectionBar;
