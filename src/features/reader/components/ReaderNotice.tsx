import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApiError } from '@/src/api/ApiError';
import type { Document } from '@/src/api/types';
import Banner from '@/src/components/common/Banner';
import { translateError } from '@/src/i18n/translateError';
import { isProcessing } from '@/src/stores/useDocumentsStore';

import { usePaperActions } from '../hooks/usePaperActions';
import type { QuoteLocation } from '../hooks/useQuoteLocation';

type Notice = React.ComponentProps<typeof Banner>;

interface ReaderNoticeProps {
    document: Document;
    quoteProblem: QuoteLocation['problem'];
    readError: ApiError | null;
    onRetryReads: () => void;
}

/** Shows the most urgent notice about the open paper, if there is one. */
const ReaderNotice: React.FC<ReaderNoticeProps> = ({
    document,
    quoteProblem,
    readError,
    onRetryReads,
}) => {
    const { t } = useTranslation(['reader', 'common']);
    const { openDetails, retryProcessing } = usePaperActions(document);
    const retryLabel = t('common:retry');

    const getNotice = (): Notice | null => {
        if (readError) {
            const message =
                readError.code === 'network'
                    ? t('notices.pagesUnavailable')
                    : translateError(readError);
            return { message, tone: 'error', actionLabel: retryLabel, onAction: onRetryReads };
        }
        if (quoteProblem) {
            return { message: t(`notices.${quoteProblem}`), tone: 'warning' };
        }
        if (document.processing === 'failed') {
            const message = translateError(document.failureCode);
            return { message, tone: 'error', actionLabel: retryLabel, onAction: retryProcessing };
        }
        if (document.isRetracted) {
            return { message: t('notices.retracted'), tone: 'error' };
        }
        if (isProcessing(document)) {
            return { message: t('notices.indexing'), icon: 'hourglass-outline' };
        }
        if (document.isAbstractOnly) {
            const actionLabel = t('notices.attachPdf');
            return { message: t('notices.abstractOnly'), actionLabel, onAction: openDetails };
        }
        return null;
    };

    const notice = getNotice();
    return (
        notice && (
            <View className="border-b border-divider bg-surface p-2">
                <Banner {...notice} />
            </View>
        )
    );
};

export default ReaderNotice;
