import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import type { Thread } from '@/src/api/threadTypes';
import Banner from '@/src/components/common/Banner';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import IconButton from '@/src/components/common/IconButton';
import OfflineState from '@/src/components/common/OfflineState';
import SearchField from '@/src/components/common/SearchField';
import SectionTitle from '@/src/components/common/SectionTitle';
import SkeletonList from '@/src/components/common/SkeletonList';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { countDaysSince } from '@/src/i18n/format';
import { translateError } from '@/src/i18n/translateError';
import { getLastActivityTime, useThreads } from '@/src/stores/useThreadsStore';
import { syncNow } from '@/src/sync/engine';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { foldText, matchesAllTerms, parseSearchTerms } from '@/src/utils/text';

import ThreadCard from './ThreadCard';

/** A shorter list fits on the screen, so it has no search field. */
const MIN_SEARCHABLE_THREAD_COUNT = 8;

const getSection = (thread: Thread) =>
    countDaysSince(getLastActivityTime(thread)) <= 0 ? 'today' : 'earlier';

interface ThreadListProps {
    selectedId?: string;
    onOpen: (thread: Thread) => void;
    onCreate: () => void;
}

const ThreadList: React.FC<ThreadListProps> = ({ selectedId, onOpen, onCreate }) => {
    const { t } = useTranslation('threads');
    const threads = useThreads();
    const isOnline = useSyncStore((state) => state.isOnline);
    const hasSynced = useSyncStore((state) => state.hasSynced);
    const syncError = useSyncStore((state) => state.error);
    const refreshControl = usePullToRefresh(syncNow);
    const [query, setQuery] = useState('');

    const terms = parseSearchTerms(query);
    const matches = threads.filter(({ title }) => matchesAllTerms(foldText(title), terms));

    const handleRetry = () => void syncNow().catch(showErrorToast);

    const renderFirstSync = () => {
        if (!isOnline) {
            return <OfflineState onRetry={handleRetry} />;
        }
        return syncError ? (
            <ErrorState message={translateError(syncError)} onRetry={handleRetry} />
        ) : (
            <SkeletonList />
        );
    };

    const renderItem: ListRenderItem<Thread> = ({ item, index }) => (
        <View className="pb-2.5">
            {(index === 0 || getSection(item) !== getSection(matches[index - 1])) && (
                <SectionTitle title={t(`list.${getSection(item)}`)} className="py-2.5" />
            )}
            <ThreadCard thread={item} isSelected={item.id === selectedId} onPress={onOpen} />
        </View>
    );

    const renderBody = () => {
        if (threads.length === 0) {
            return hasSynced ? (
                <EmptyState
                    icon="chatbubbles-outline"
                    title={t('list.emptyTitle')}
                    message={t('list.emptyMessage')}
                    actionLabel={t('list.emptyAction')}
                    onAction={onCreate}
                    refreshControl={refreshControl}
                />
            ) : (
                renderFirstSync()
            );
        }
        if (matches.length === 0) {
            return (
                <EmptyState
                    icon="search"
                    title={t('list.noMatchTitle')}
                    message={t('list.noMatchMessage')}
                />
            );
        }
        return (
            <FlatList
                data={matches}
                refreshControl={refreshControl}
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ id }) => id}
                contentContainerClassName="w-full max-w-column self-center px-4 pb-2 pt-2"
                ListHeaderComponent={
                    isOnline ? null : (
                        <Banner
                            icon="cloud-offline-outline"
                            message={t('list.offline')}
                            className="my-2"
                        />
                    )
                }
                renderItem={renderItem}
            />
        );
    };

    return (
        <Screen
            header={
                <Header
                    title={t('title')}
                    right={
                        <IconButton
                            icon="add"
                            label={t('newQuestion')}
                            size={28}
                            color="primary"
                            onPress={onCreate}
                        />
                    }
                >
                    {(threads.length >= MIN_SEARCHABLE_THREAD_COUNT || query !== '') && (
                        <View className="w-full max-w-column self-center px-4 pb-3">
                            <SearchField
                                value={query}
                                onChangeText={setQuery}
                                placeholder={t('list.search')}
                            />
                        </View>
                    )}
                </Header>
            }
        >
            {renderBody()}
        </Screen>
    );
};

export default ThreadList;
