import React from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

interface OfflineStateProps {
    title?: string;
    message?: string;
    onRetry?: () => void;
}

const OfflineState: React.FC<OfflineStateProps> = ({ title, message, onRetry }) => {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={title ?? t('offlineTitle')}
            message={message ?? t('offlineMessage')}
            actionLabel={t('retry')}
            onAction={onRetry}
        />
    );
};

export default OfflineState;
