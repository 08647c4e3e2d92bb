import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Document } from '@/src/api/types';
import { showActionMenu } from '@/src/components/alert/dialogs';
import IconButton from '@/src/components/common/IconButton';
import Header from '@/src/components/headers/Header';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import { showErrorToast } from '@/src/components/toast/showToast';

import { getAddActions } from '../addActions';
import { getIds } from '../documentActions';
import {
    endSelection,
    setSelection,
    setSortOrder,
    useFilteredCollection,
    useSortOrder,
} from '../useLibraryViewStore';
import CollectionFilter from './CollectionFilter';
import LibrarySearchField from './LibrarySearchField';

const SORT_OPTIONS = [
    { order: 'addedAt', labelKey: 'sort.addedAt', icon: 'time-outline' },
    { order: 'title', labelKey: 'sort.byTitle', icon: 'text-outline' },
] as const;

interface LibraryHeaderProps {
    isLibraryEmpty: boolean;
    /** `null` outside selection mode. */
    selection: { selectedCount: number; listedDocuments: Document[] } | null;
    onChangeQuery: (query: string) => void;
}

const LibraryHeader: React.FC<LibraryHeaderProps> = ({
    isLibraryEmpty,
    selection,
    onChangeQuery,
}) => {
    const { t } = useTranslation(['library', 'common']);
    const navigation = useNavigation();
    const sortOrder = useSortOrder();
    const collection = useFilteredCollection();

    const handleAdd = () =>
        showActionMenu({
            title: t('add.title'),
            actions: getAddActions(navigation, collection?.id),
        });

    const handleSort = () =>
        showActionMenu({
            title: t('sort.title'),
            actions: SORT_OPTIONS.map(({ order, labelKey, icon }) => ({
                label: t(labelKey),
                icon,
                isSelected: order === sortOrder,
                onPress: () => setSortOrder(order).catch(showErrorToast),
            })),
        });

    const addButton = (
        <IconButton
            icon="add"
            size={30}
            color="primary"
            label={t('add.title')}
            onPress={handleAdd}
        />
    );
    if (isLibraryEmpty) return <Header title={t('title')} right={addButton} />;

    const browsingProps = {
        title: t('title'),
        left: <IconButton icon="swap-vertical" label={t('sort.title')} onPress={handleSort} />,
        right: (
            <>
                <IconButton
                    icon="checkmark-circle-outline"
                    label={t('selection.start')}
                    onPress={() => setSelection([])}
                />
                {addButton}
            </>
        ),
    };

    const getSelectingProps = (count: number, listedDocuments: Document[]) => {
        const isAllSelected = count > 0 && count >= listedDocuments.length;
        return {
            title: t('selection.title', { count }),
            left: (
                <HeaderTextButton
                    label={t(isAllSelected ? 'selection.selectNone' : 'selection.selectAll')}
                    onPress={() => setSelection(isAllSelected ? [] : getIds(listedDocuments))}
                />
            ),
            right: (
                <HeaderTextButton isEmphasized label={t('common:done')} onPress={endSelection} />
            ),
        };
    };

    return (
        <Header
            {...(selection
                ? getSelectingProps(selection.selectedCount, selection.listedDocuments)
                : browsingProps)}
        >
            <View className="w-full max-w-column gap-1 self-center pb-1.5">
                <LibrarySearchField onChangeQuery={onChangeQuery} />
                <CollectionFilter />
            </View>
        </Header>
    );
};

export default React.memo(LibraryHeader);
