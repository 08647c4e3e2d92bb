import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Document } from '@/src/api/types';
import { showActionMenu } from '@/src/components/alert/dialogs';
import IconButton from '@/src/components/common/IconButton';
import SearchField from '@/src/components/common/SearchField';
import Header from '@/src/components/headers/Header';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import { showErrorToast } from '@/src/components/toast/showToast';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useHighlightsStore } from '@/src/stores/useHighlightsStore';

import { getAddActions } from '../addActions';
import { getIds } from '../documentActions';
import { prepareSearch } from '../search/localSearch';
import {
    endSelection,
    setSelection,
    setSortOrder,
    useFilteredCollection,
    useSortOrder,
} from '../useLibraryViewStore';
import CollectionFilter from './CollectionFilter';

const SORT_OPTIONS = [
    { order: 'addedAt', labelKey: 'sort.addedAt', icon: 'time-outline' },
    { order: 'title', labelKey: 'sort.byTitle', icon: 'text-outline' },
] as const;

interface LibraryHeaderProps {
    isLibraryEmpty: boolean;
    query: string;
    onChangeQuery: (query: string) => void;
    listedDocuments: Document[];
    /** `null` outside selection mode. */
    selectedDocuments: Document[] | null;
}

const handleSearchFocus = () =>
    prepareSearch(useDocumentsStore.getState().records, useHighlightsStore.getState().records);

const LibraryHeader: React.FC<LibraryHeaderProps> = ({
    isLibraryEmpty,
    query,
    onChangeQuery,
    listedDocuments,
    selectedDocuments,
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

    const getSelectingProps = (count: number) => {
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
            {...(selectedDocuments ? getSelectingProps(selectedDocuments.length) : browsingProps)}
        >
            <View className="w-full max-w-column gap-1 self-center pb-1.5">
                <SearchField
                    className="mx-4"
                    value={query}
                    placeholder={t('searchPlaceholder')}
                    onChangeText={onChangeQuery}
                    onFocus={handleSearchFocus}
                />
                <CollectionFilter />
            </View>
        </Header>
    );
};

export default LibraryHeader;
