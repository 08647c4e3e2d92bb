import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import viewerPage from '@/assets/generated/pdf-viewer.html';
import ErrorState from '@/src/components/common/ErrorState';
import { translateError } from '@/src/i18n/translateError';
import { getServices } from '@/src/services/registry';

import type { PdfViewer } from '../viewer/usePdfViewer';
import NotDownloadedState from './NotDownloadedState';
import PageSkeleton from './PageSkeleton';

interface PdfViewProps {
    viewer: PdfViewer;
    documentId: string;
    title: string;
}

/** The web view, covered by a skeleton or an error until the first page is drawn. */
const PdfView: React.FC<PdfViewProps> = ({ viewer, documentId, title }) => {
    const { t } = useTranslation('reader');
    const { BundledWebView } = getServices();
    const { status, failure, readError, loadCount } = viewer.state;

    const renderError = (message: string) => (
        <ErrorState title={t('states.openFailedTitle')} message={message} onRetry={viewer.reload} />
    );

    const renderCover = () => {
        if (!readError) {
            return <PageSkeleton />;
        }
        return readError.code === 'network' ? (
            <NotDownloadedState documentId={documentId} onRetry={viewer.retryReads} />
        ) : (
            renderError(translateError(readError))
        );
    };

    if (failure) {
        return renderError(t(`states.${failure}`));
    }
    return (
        <View className="flex-1">
            <BundledWebView
                key={loadCount}
                asset={viewerPage}
                accessibilityLabel={t('pages', { title })}
                {...viewer.webViewProps}
            />
            {status !== 'opened' && (
                <View className="absolute inset-0 bg-background">{renderCover()}</View>
            )}
        </View>
    );
};

export default PdfView;
