import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Collection } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import ChoiceRow from '@/src/components/common/ChoiceRow';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import SheetScreen from '@/src/components/layout/SheetScreen';
import { showErrorToast } from '@/src/components/toast/showToast';
import type { RootScreenProps } from '@/src/navigation/types';
import { useCollections } from '@/src/stores/useCollectionsStore';
import {
    addToCollection,
    getDocument,
    removeFromCollection,
    useDocumentsStore,
} from '@/src/stores/useDocumentsStore';

import { filterByCollection, promptNewCollection } from '../collectionActions';
import { endSelection } from '../useLibraryViewStore';

const AddToCollectionScreen: React.FC<RootScreenProps<'AddToCollection'>> = ({
    navigation,
    route,
}) => {
    const { documentIds } = route.params;
    const { t } = useTranslation(['library', 'common']);
    const collections = useCollections();
    const documents = useDocumentsStore(
        useShallow(() => documentIds.flatMap((id) => getDocument(id) ?? [])),
    );

    const handleDone = () => {
        endSelection();
        navigation.goBack();
    };

    const renderCollection = ({ id, name }: Collection) => {
        const count = filterByCollection(documents, id).length;
        const isChecked = count > 0 && count === documents.length;
        const toggleMembership = isChecked ? removeFromCollection : addToCollection;
        return (
            <ChoiceRow
                key={id}
                role="checkbox"
                title={name}
                subtitle={
                    count > 0 && !isChecked ? t('collections.containsSome', { count }) : undefined
                }
                isChecked={isChecked}
                onPress={() => toggleMembership(documentIds, id).catch(showErrorToast)}
            />
        );
    };

    return (
        <SheetScreen
            title={t('actions.collections')}
            onClose={navigation.goBack}
            trailing={
                <HeaderTextButton isEmphasized label={t('common:done')} onPress={handleDone} />
            }
            footer={
                <Button
                    variant="tonal"
                    icon="add"
                    label={t('collections.create')}
                    onPress={() => promptNewCollection((id) => addToCollection(documentIds, id))}
                />
            }
        >
            {collections.length === 0 ? (
                <AppText color="on-surface-variant">{t('collections.emptyMessage')}</AppText>
            ) : (
                <View>{collections.map(renderCollection)}</View>
            )}
        </SheetScreen>
    );
};

export default AddToCollectionScreen;
