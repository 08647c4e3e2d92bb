import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '@/src/api/ApiError';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import OfflineState from '@/src/components/common/OfflineState';
import Skeleton from '@/src/components/common/Skeleton';
import { translateError } from '@/src/i18n/translateError';

interface ThreadPlaceholderProps {
    error: ApiError | null;
    onRetry: () => void;
    onClose: () => void;
}

/** Stands in for an existing thread whose messages are not on the device. */
const ThreadPlaceholder: React.FC<ThreadPlaceholderProps> = ({ error, onRetry, onClose }) => {
    const { t } = useTranslation(['threads', 'common']);

    if (error?.code === 'not_found') {
        return (
            <EmptyState
                icon="trash-outline"
                title={t('thread.removedTitle')}
                message={t('thread.removedMessage')}
                actionLabel={t('common:close')}
                onAction={onClose}
            />
        );
    }
    if (error?.code === 'network') {
        return <OfflineState message={t('thread.offlineMessage')} onRetry={onRetry} />;
    }
    if (error) {
        return <ErrorState message={translateError(error)} onRetry={onRetry} />;
    }
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common:loading')}
            className="w-full max-w-column gap-3 self-center p-4"
        >
            <Skeleton className="h-11 w-2/3 self-end" />
            <Skeleton className="mt-2 h-3.5 w-1/2" />
            <Skeleton className="h-32" />
            <Skeleton className="h-24" />
        </View>
    );
};

export default ThreadPlaceholder;
