import React from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/src/components/common/Button';
import EmptyState from '@/src/components/common/EmptyState';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { downloadDocuments, useDownload } from '@/src/stores/useDownloadsStore';

interface NotDownloadedStateProps {
    documentId: string;
    onRetry?: () => void;
}

const NotDownloadedState: React.FC<NotDownloadedStateProps> = ({ documentId, onRetry }) => {
    const { t } = useTranslation(['reader', 'common']);
    const { status } = useDownload(documentId);
    const isQueued = status !== 'none' && status !== 'failed';
    const message = t(isQueued ? 'states.offlineQueuedMessage' : 'states.offlineMessage');
    useAnnouncement(isQueued ? message : t('states.offlineTitle'));

    return (
        <EmptyState
            icon="cloud-offline-outline"
            title={t('states.offlineTitle')}
            message={message}
            actionLabel={isQueued ? undefined : t('states.downloadLater')}
            onAction={() => void downloadDocuments([documentId])}
        >
            {onRetry && <Button variant="text" label={t('common:retry')} onPress={onRetry} />}
        </EmptyState>
    );
};

export default NotDownloadedState;
