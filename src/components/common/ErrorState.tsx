import React from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import EmptyState from './EmptyState';

interface ErrorStateProps {
    title?: string;
    message: string;
    onRetry: () => void;
}

const ErrorState: React.FC<ErrorStateProps> = ({ title, message, onRetry }) => {
    const { t } = useTranslation();
    useAnnouncement(message);

    return (
        <EmptyState
            icon="alert-circle-outline"
            title={title ?? t('errorTitle')}
            message={message}
            actionLabel={t('retry')}
            onAction={onRetry}
        />
    );
};

export default ErrorState;
