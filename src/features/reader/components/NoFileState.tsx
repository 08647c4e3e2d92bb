import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/src/api/types';
import Button from '@/src/components/common/Button';
import EmptyState from '@/src/components/common/EmptyState';
import Spinner from '@/src/components/common/Spinner';
import { translateError } from '@/src/i18n/translateError';
import { isProcessing } from '@/src/stores/useDocumentsStore';

import { usePaperActions } from '../hooks/usePaperActions';

interface NoFileStateProps {
    document: Document;
}

/** For a link or search result whose PDF the server is still fetching, or could not fetch. */
const NoFileState: React.FC<NoFileStateProps> = ({ document }) => {
    const { t } = useTranslation(['reader', 'common']);
    const { openDetails, retryProcessing } = usePaperActions(document);

    if (isProcessing(document)) {
        return (
            <EmptyState
                icon="hourglass-outline"
                title={t('states.processingTitle')}
                message={t('states.processingMessage')}
            >
                <Spinner label={t('common:loading')} />
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="alert-circle-outline"
            title={t('states.failedTitle')}
            message={translateError(document.failureCode)}
            actionLabel={t('common:retry')}
            onAction={retryProcessing}
        >
            <Button variant="text" label={t('menu.details')} onPress={openDetails} />
        </EmptyState>
    );
};

export default NoFileState;
