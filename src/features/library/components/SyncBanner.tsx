import React from 'react';
import { useTranslation } from 'react-i18next';

import { showActionMenu } from '@/src/components/alert/dialogs';
import Banner from '@/src/components/common/Banner';
import { showErrorToast } from '@/src/components/toast/showToast';
import { translateError } from '@/src/i18n/translateError';
import { collectionTable } from '@/src/stores/useCollectionsStore';
import { documentTable } from '@/src/stores/useDocumentsStore';
import { highlightTable } from '@/src/stores/useHighlightsStore';
import { syncNow } from '@/src/sync/engine';
import { useSyncStore } from '@/src/sync/useSyncStore';

const TABLES = [collectionTable, documentTable, highlightTable];

const useRejectionCodes = (): string[] =>
    [
        collectionTable.useStore((state) => state.pending),
        documentTable.useStore((state) => state.pending),
        highlightTable.useStore((state) => state.pending),
    ].flatMap((pending) => [...pending.values()].flatMap(({ errorCode }) => errorCode ?? []));

/** Shows the most pressing of: no connection, edits that the server rejected, a failed sync. */
const SyncBanner: React.FC<{ className?: string }> = ({ className }) => {
    const { t } = useTranslation(['library', 'common']);
    const isOnline = useSyncStore((state) => state.isOnline);
    const hasFailed = useSyncStore((state) => state.error !== null);
    const rejectionCodes = useRejectionCodes();

    const handleReview = () =>
        showActionMenu({
            title: translateError(rejectionCodes[0]),
            actions: [
                {
                    label: t('sync.tryAgain'),
                    icon: 'refresh',
                    onPress: () =>
                        TABLES.forEach((table) => table.retryRejectedEdits().catch(showErrorToast)),
                },
                {
                    label: t('sync.discard'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () =>
                        TABLES.forEach((table) =>
                            table.discardRejectedEdits().catch(showErrorToast),
                        ),
                },
            ],
        });

    if (!isOnline) {
        return (
            <Banner
                className={className}
                icon="cloud-offline-outline"
                message={t('sync.offline')}
            />
        );
    }
    if (rejectionCodes.length > 0) {
        return (
            <Banner
                className={className}
                tone="error"
                message={t('sync.rejected', { count: rejectionCodes.length })}
                actionLabel={t('sync.review')}
                onAction={handleReview}
            />
        );
    }
    if (!hasFailed) return null;
    return (
        <Banner
            className={className}
            tone="warning"
            message={t('sync.failed')}
            actionLabel={t('common:retry')}
            onAction={() => syncNow().catch(showErrorToast)}
        />
    );
};

export default SyncBanner;
