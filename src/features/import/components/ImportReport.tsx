import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import ErrorState from '@/src/components/common/ErrorState';
import OfflineState from '@/src/components/common/OfflineState';
import RetryBanner from '@/src/components/common/RetryBanner';
import SectionTitle from '@/src/components/common/SectionTitle';
import SkeletonList from '@/src/components/common/SkeletonList';
import { useLoadedValue } from '@/src/features/account/useLoadedValue';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { translateError } from '@/src/i18n/translateError';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { fetchImport, fetchSkippedEntries } from '../importRequests';
import { useLiveValue } from '../useLiveValue';
import AttachPdfsCard from './AttachPdfsCard';
import ImportSummary from './ImportSummary';
import SkippedEntryCard from './SkippedEntryCard';

const ImportReport: React.FC<{ importId: string }> = ({ importId }) => {
    const { t } = useTranslation('import');
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const summary = useLiveValue(useCallback(() => fetchImport(importId), [importId]));
    const skipped = useLoadedValue(useCallback(() => fetchSkippedEntries(importId), [importId]));
    const refreshControl = usePullToRefresh(summary.reload);

    const handleRetry = () => {
        void summary.reload();
        if (skipped.error) skipped.retry();
    };

    if (!summary.value) {
        if (!summary.error) {
            return (
                <View className="w-full max-w-column self-center">
                    <SkeletonList rowCount={3} />
                </View>
            );
        }
        return isOnline ? (
            <ErrorState
                title={t('report.errorTitle')}
                message={translateError(summary.error)}
                onRetry={handleRetry}
            />
        ) : (
            <OfflineState onRetry={handleRetry} />
        );
    }

    return (
        <FlatList
            data={skipped.value}
            refreshControl={refreshControl}
            contentContainerClassName="w-full max-w-column gap-2.5 self-center p-4"
            ListHeaderComponent={
                <View className="gap-3">
                    <RetryBanner error={summary.error ?? skipped.error} onRetry={handleRetry} />
                    <ImportSummary libraryImport={summary.value} />
                    <AttachPdfsCard />
                    {summary.value.skippedCount > 0 && (
                        <SectionTitle title={t('skipped.title')} className="pt-2" />
                    )}
                </View>
            }
            renderItem={({ item }) => <SkippedEntryCard entry={item} />}
        />
    );
};

export default ImportReport;
