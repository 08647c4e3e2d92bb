import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { useDocument } from '@/src/stores/useDocumentsStore';
import { useDownloadsStore } from '@/src/stores/useDownloadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { formatSourceLabel } from '@/src/utils/labels';

import type { ReaderTarget } from '../hooks/useQuoteLocation';
import { selectPdfFile } from '../viewer/pdfFile';
import MissingDocumentState from './MissingDocumentState';
import NoFileState from './NoFileState';
import NotDownloadedState from './NotDownloadedState';
import PaperReader from './PaperReader';

interface ReaderViewProps extends ReaderTarget {
    documentId: string;
    onClose: () => void;
}

const DocumentReader: React.FC<ReaderViewProps> = ({ documentId, onClose, ...target }) => {
    const { t } = useTranslation('reader');
    const document = useDocument(documentId);
    const download = useDownloadsStore(({ records }) => document && records.get(document.id));
    const isOnline = useSyncStore((state) => state.isOnline);
    // Pages that have loaded from the server stay readable when the connection drops.
    const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
    if (isOnline && !hasBeenOnline) {
        setHasBeenOnline(true);
    }

    if (!document) {
        return (
            <Screen header={<Header title={t('title')} onBack={onClose} />}>
                <MissingDocumentState documentId={documentId} onClose={onClose} />
            </Screen>
        );
    }

    const file = selectPdfFile(document, download, isOnline);
    if (!file || !(file.path || hasBeenOnline)) {
        return (
            <Screen header={<Header title={formatSourceLabel(document)} onBack={onClose} />}>
                {file ? (
                    <NotDownloadedState documentId={document.id} />
                ) : (
                    <NoFileState document={document} />
                )}
            </Screen>
        );
    }

    return (
        <PaperReader
            key={`${file.documentId}:${file.fileVersion}`}
            document={document}
            file={file}
            target={target}
            onClose={onClose}
        />
    );
};

/** Shows a paper, or the reason that it cannot be shown. Fills a screen or a split-view pane. */
const ReaderView: React.FC<ReaderViewProps> = (props) => (
    <DocumentReader key={props.documentId} {...props} />
);

export default ReaderView;
