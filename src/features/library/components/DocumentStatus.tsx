import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import { isProcessing } from '@/src/stores/useDocumentsStore';
import { groupByDocument, useHighlightsStore } from '@/src/stores/useHighlightsStore';
import { joinLabels } from '@/src/utils/labels';

import { attachPdf } from '../addActions';
import { retryProcessing } from '../documentActions';
import { getProcessingStep } from '../documentLabels';
import { useDocumentSyncStatus } from '../useDocumentSyncStatus';
import CardAction from './CardAction';
import CardProgress from './CardProgress';

interface DocumentStatusProps {
    document: Document;
    showActions: boolean;
}

/** The content of a document's `CardStatusRow`. */
const DocumentStatus: React.FC<DocumentStatusProps> = ({ document, showActions }) => {
    const { id, title, processing, pageCount, isAbstractOnly } = document;
    const { t } = useTranslation(['library', 'common']);
    const syncStatus = useDocumentSyncStatus(id);
    const highlightCount = useHighlightsStore(
        ({ records }) => groupByDocument(records).get(id)?.length ?? 0,
    );

    const renderState = () => {
        if (isProcessing(document)) return <CardProgress {...getProcessingStep(document)} />;
        if (processing === 'failed') {
            const handleRetry = () => retryProcessing(id);
            return (
                <>
                    <Badge label={t('status.failed')} tone="error" />
                    {showActions && (
                        <CardAction label={t('common:retry')} title={title} onPress={handleRetry} />
                    )}
                </>
            );
        }
        if (isAbstractOnly) {
            const handleAttach = () => attachPdf(id);
            return (
                <>
                    <Badge label={t('status.abstractOnly')} />
                    {showActions && (
                        <CardAction
                            label={t('actions.attach')}
                            title={title}
                            onPress={handleAttach}
                        />
                    )}
                </>
            );
        }
        return (
            <AppText variant="secondary" className="shrink">
                {joinLabels(
                    t('pageCount', { count: pageCount }),
                    highlightCount > 0 && t('highlightCount', { count: highlightCount }),
                )}
            </AppText>
        );
    };

    return (
        <>
            {renderState()}
            {document.isRetracted && (
                <Badge label={t('status.retracted')} tone="error" icon="warning" />
            )}
            {syncStatus === 'pending' && (
                <Badge label={t('status.waitingToSync')} tone="warning" icon="sync" />
            )}
            {syncStatus === 'rejected' && <Badge label={t('status.syncRejected')} tone="error" />}
        </>
    );
};

export default DocumentStatus;
