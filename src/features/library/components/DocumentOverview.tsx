import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Document } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Card from '@/src/components/common/Card';
import { formatBytes } from '@/src/i18n/format';
import { translateError } from '@/src/i18n/translateError';
import { isProcessing } from '@/src/stores/useDocumentsStore';
import { joinLabels } from '@/src/utils/labels';

import { attachPdf } from '../addActions';
import { canAttachPdf, retryProcessing } from '../documentActions';
import { formatAddedLabel, getProcessingStep } from '../documentLabels';
import CardProgress from './CardProgress';
import DocumentThumbnail from './DocumentThumbnail';

/** The read-only facts and warnings at the top of the details screen. */
const DocumentOverview: React.FC<{ document: Document }> = ({ document }) => {
    const { id, pageCount, fileSizeBytes } = document;
    const { t } = useTranslation(['library', 'common']);

    return (
        <>
            <Card className="flex-row gap-3.5 p-3.5">
                <DocumentThumbnail document={document} width={64} />
                <View className="flex-1 justify-center gap-1">
                    <AppText variant="paperTitle" numberOfLines={4}>
                        {document.title}
                    </AppText>
                    <AppText variant="secondary">
                        {joinLabels(
                            pageCount > 0 && t('pageCount', { count: pageCount }),
                            fileSizeBytes > 0 && formatBytes(fileSizeBytes),
                            formatAddedLabel(document.source, document.addedAt),
                        )}
                    </AppText>
                    {isProcessing(document) && (
                        <View className="flex-row flex-wrap items-center gap-2">
                            <CardProgress {...getProcessingStep(document)} />
                        </View>
                    )}
                </View>
            </Card>
            {document.isRetracted && <Banner tone="error" message={t('details.retracted')} />}
            {document.processing === 'failed' && (
                <Banner
                    tone="error"
                    message={translateError(document.failureCode)}
                    actionLabel={t('common:retry')}
                    onAction={() => retryProcessing(id)}
                />
            )}
            {canAttachPdf(document) && (
                <Banner
                    message={t(document.isAbstractOnly ? 'details.abstractOnly' : 'details.noFile')}
                    actionLabel={t('actions.attach')}
                    onAction={() => attachPdf(id)}
                />
            )}
        </>
    );
};

export default DocumentOverview;
