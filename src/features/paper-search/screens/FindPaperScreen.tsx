import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Banner from '@/src/components/common/Banner';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import OfflineState from '@/src/components/common/OfflineState';
import SearchField from '@/src/components/common/SearchField';
import SkeletonList from '@/src/components/common/SkeletonList';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { translateError } from '@/src/i18n/translateError';
import { useSyncStore } from '@/src/sync/useSyncStore';

import Acknowledgement from '../components/Acknowledgement';
import PaperResultList from '../components/PaperResultList';
import { usePaperSearch } from '../usePaperSearch';

const FindPaperScreen: React.FC = () => {
    const { t } = useTranslation(['paperSearch', 'common']);
    const navigation = useNavigation();
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const [text, setText] = useState('');
    const { state, searchPapers } = usePaperSearch();
    const needsConnection =
        state.status === 'failed'
            ? state.error.code === 'network'
            : state.status === 'idle' && !isOnline;
    useAnnouncement(needsConnection ? t('search.offlineTitle') : null);
    useAnnouncement(
        state.status === 'loaded' ? t('search.resultCount', { count: state.items.length }) : null,
    );

    // The indexes have low rate limits, so typing alone sends no request.
    const handleChangeText = (nextText: string) => {
        setText(nextText);
        if (nextText === '') void searchPapers('');
    };

    const handleRetry = () => searchPapers('query' in state ? state.query : text);

    const renderNotice = (failedIndexes: string[]) => {
        if (!isOnline) {
            return <Banner icon="cloud-offline-outline" message={t('search.offlineTitle')} />;
        }
        return failedIndexes.length > 0 ? (
            <Banner
                tone="warning"
                message={t('search.failedIndexes', { names: failedIndexes.join(', ') })}
                actionLabel={t('common:retry')}
                onAction={handleRetry}
            />
        ) : null;
    };

    const renderContent = () => {
        if (needsConnection) {
            return (
                <OfflineState
                    title={t('search.offlineTitle')}
                    message={t('search.offlineMessage')}
                    onRetry={state.status === 'failed' ? handleRetry : undefined}
                />
            );
        }
        switch (state.status) {
            case 'idle':
                return (
                    <EmptyState
                        icon="search-outline"
                        title={t('search.introTitle')}
                        message={t('search.introMessage')}
                    >
                        <Acknowledgement />
                    </EmptyState>
                );
            case 'loading':
                return (
                    <View className="w-full max-w-column self-center">
                        <SkeletonList />
                    </View>
                );
            case 'failed':
                return (
                    <ErrorState
                        title={t('search.errorTitle')}
                        message={translateError(state.error)}
                        onRetry={handleRetry}
                    />
                );
            case 'loaded':
                return state.items.length > 0 ? (
                    <PaperResultList
                        papers={state.items}
                        notice={renderNotice(state.failedIndexes)}
                    />
                ) : (
                    <EmptyState
                        icon="search-outline"
                        title={t('search.emptyTitle')}
                        message={t('search.emptyMessage')}
                        actionLabel={t('link.title')}
                        onAction={() => navigation.navigate('AddLink')}
                    >
                        {renderNotice(state.failedIndexes)}
                    </EmptyState>
                );
        }
    };

    return (
        <Screen
            header={
                <Header title={t('search.title')} onBack={navigation.goBack}>
                    <View className="w-full max-w-column self-center px-4 pb-3">
                        <SearchField
                            autoFocus
                            value={text}
                            placeholder={t('search.placeholder')}
                            onChangeText={handleChangeText}
                            onSubmitEditing={() => searchPapers(text)}
                        />
                    </View>
                </Header>
            }
        >
            {renderContent()}
        </Screen>
    );
};

export default FindPaperScreen;
