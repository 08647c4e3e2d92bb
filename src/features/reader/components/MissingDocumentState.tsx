import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, toApiError } from '@/src/api/ApiError';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import OfflineState from '@/src/components/common/OfflineState';
import { translateError } from '@/src/i18n/translateError';
import {
    loadDocument,
    resolveDocumentId,
    useDocumentsStore,
    useIsDocumentRemoved,
} from '@/src/stores/useDocumentsStore';

import PageSkeleton from './PageSkeleton';

interface MissingDocumentStateProps {
    documentId: string;
    onClose: () => void;
}

/** For a document that the device does not have: it was deleted, or has not been synced yet. */
const MissingDocumentState: React.FC<MissingDocumentStateProps> = ({ documentId, onClose }) => {
    const { t } = useTranslation('reader');
    const resolvedId = useDocumentsStore(() => resolveDocumentId(documentId));
    const isRemoved = useIsDocumentRemoved(documentId);
    const [error, setError] = useState<ApiError | null>(null);
    const isLoading = !isRemoved && !error;

    useEffect(() => {
        if (isLoading) {
            loadDocument(resolvedId).catch((reason: unknown) => setError(toApiError(reason)));
        }
    }, [isLoading, resolvedId]);

    if (isRemoved || error?.status === 404) {
        return (
            <EmptyState
                icon="trash-outline"
                title={t('states.removedTitle')}
                message={t('states.removedMessage')}
                actionLabel={t('states.goBack')}
                onAction={onClose}
            />
        );
    }
    if (!error) {
        return <PageSkeleton />;
    }
    return error.code === 'network' ? (
        <OfflineState title={t('states.offlineTitle')} onRetry={() => setError(null)} />
    ) : (
        <ErrorState message={translateError(error)} onRetry={() => setError(null)} />
    );
};

export default MissingDocumentState;
