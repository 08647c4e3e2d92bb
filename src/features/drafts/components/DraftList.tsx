import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Draft } from '@/src/api/draftTypes';
import Banner from '@/src/components/common/Banner';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import IconButton from '@/src/components/common/IconButton';
import SearchField from '@/src/components/common/SearchField';
import SkeletonList from '@/src/components/common/SkeletonList';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { translateError } from '@/src/i18n/translateError';
import { useDrafts } from '@/src/stores/useDraftsStore';
import { syncNow } from '@/src/sync/engine';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { searchDrafts } from '../draftLabels';
import DraftCard from './DraftCard';

interface DraftListProps {
    selectedId?: string;
    onOpen: (draft: Draft) => void;
    onCreate: () => void;
}

const DraftList: React.FC<DraftListProps> = ({ selectedId, onOpen, onCreate }) => {
    const { t } = useTranslation('drafts');
    const drafts = useDrafts();
    const isOnline = useSyncStore((state) => state.isOnline);
    const isAwaitingSync = useSyncStore((state) => state.isOnline && !state.hasSynced);
    const syncError = useSyncStore((state) => state.error);
    const refreshControl = usePullToRefresh(syncNow);
    const [query, setQuery] = useState('');
    const matches = searchDrafts(drafts, query);

    const renderBody = () => {
        if (matches.length > 0) {
            return (
                <FlatList
                    data={matches}
                    refreshControl={refreshControl}
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="w-full max-w-column gap-2.5 self-center p-4"
                    renderItem={({ item }) => (
                        <DraftCard
                            draft={item}
                            isSelected={item.id === selectedId}
                            onPress={onOpen}
                        />
                    )}
                />
            );
        }
        if (drafts.length > 0) {
            const message = t('list.noMatchMessage');
            return <EmptyState icon="search" title={t('list.noMatchTitle')} message={message} />;
        }
        if (isAwaitingSync) {
            const handleRetry = () => void syncNow().catch(showErrorToast);
            return syncError ? (
                <ErrorState message={translateError(syncError)} onRetry={handleRetry} />
            ) : (
                <SkeletonList />
            );
        }
        return (
            <EmptyState
                icon="create-outline"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                actionLabel={t('list.emptyAction')}
                onAction={onCreate}
                refreshControl={refreshControl}
            />
        );
    };

    const createButton = (
        <IconButton icon="add" label={t('newDraft')} size={28} color="primary" onPress={onCreate} />
    );
    const header = (
        <Header title={t('title')} right={createButton}>
            {drafts.length > 0 && (
                <View className="w-full max-w-column self-center px-4 pb-3">
                    <SearchField
                        placeholder={t('list.search')}
                        value={query}
                        onChangeText={setQuery}
                    />
                </View>
            )}
        </Header>
    );

    return (
        <Screen header={header}>
            {!isOnline && (
                <View className="w-full max-w-column self-center px-4 pt-4">
                    <Banner icon="cloud-offline-outline" message={t('list.offline')} />
                </View>
            )}
            {renderBody()}
        </Screen>
    );
};

export default DraftList;
