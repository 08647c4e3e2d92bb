import React, { useState } from 'react';
import { View } from 'react-native';

import type { HighlightColor, Passage } from '@/pdf-viewer/protocol';
import type { Document } from '@/src/api/types';
import Screen from '@/src/components/layout/Screen';

import { copyText, DEFAULT_HIGHLIGHT_COLOR, highlightPassages } from '../highlightActions';
import { usePageLabels } from '../hooks/usePageLabels';
import { usePaperActions } from '../hooks/usePaperActions';
import { usePaperViewer } from '../hooks/usePaperViewer';
import { type ReaderTarget, useQuoteLocation } from '../hooks/useQuoteLocation';
import { useSearch } from '../hooks/useSearch';
import type { PdfFile } from '../viewer/pdfFile';
import BackButton from './BackButton';
import PdfView from './PdfView';
import ReaderHeader from './ReaderHeader';
import ReaderNotice from './ReaderNotice';
import ReaderSheet, { type Panel } from './ReaderSheet';
import ReaderToolbar from './ReaderToolbar';
import SearchHeader from './SearchHeader';
import SearchToolbar from './SearchToolbar';
import SelectionToolbar from './SelectionToolbar';

interface PaperReaderProps {
    document: Document;
    file: PdfFile;
    target: ReaderTarget;
    onClose: () => void;
}

const PaperReader: React.FC<PaperReaderProps> = ({ document, file, target, onClose }) => {
    const [panel, setPanel] = useState<Panel | null>(null);
    const [viewportHeight, setViewportHeight] = useState(0);
    const actions = usePaperActions(document);
    const quoteLocation = useQuoteLocation(file, target);
    const { viewer, highlights } = usePaperViewer({
        file,
        destination: quoteLocation.destination,
        onHighlightPress: (highlight) => setPanel({ kind: 'highlight', highlight }),
        onLinkPress: actions.openLink,
    });
    const { status, failure, page, pageCount, pageLabels, selection, history } = viewer.state;
    const labels = usePageLabels(document, file.fileVersion, pageLabels);
    const search = useSearch(viewer);
    const isOpened = status === 'opened' && !failure;
    const origin = history.at(-1);

    /** Ends the selection and returns what was selected. */
    const takeSelection = (): Passage[] => {
        viewer.sendCommand({ type: 'clearSelection' });
        return selection?.passages ?? [];
    };

    const takeSelectedText = (): string =>
        takeSelection()
            .map(({ text }) => text)
            .join(' ');

    const handleHighlight = (color: HighlightColor) =>
        void highlightPassages(file, takeSelection(), color);

    const highlightAndEdit = async (passages: Passage[], isNoteFocused: boolean) => {
        const highlight = await highlightPassages(file, passages, DEFAULT_HIGHLIGHT_COLOR);
        if (highlight) {
            setPanel({ kind: 'highlight', highlight, isNoteFocused });
        }
    };

    const header = search.isActive ? (
        <SearchHeader search={search} />
    ) : (
        <ReaderHeader
            document={document}
            isOpened={isOpened}
            onBack={onClose}
            onSearch={search.start}
            onHighlightSentence={() => setPanel({ kind: 'sentences' })}
            onZoom={(factor) => viewer.sendCommand({ type: 'zoomBy', factor })}
        />
    );

    const footer = search.isActive ? (
        <SearchToolbar search={search} />
    ) : (
        <ReaderToolbar
            page={page}
            pageCount={pageCount}
            labels={labels}
            isOpened={isOpened}
            onOpenPanel={setPanel}
            onAsk={actions.askAboutPaper}
        />
    );

    return (
        <Screen header={header} footer={footer}>
            <ReaderNotice
                document={document}
                quoteProblem={quoteLocation.problem}
                readError={isOpened ? viewer.state.readError : null}
                onRetryReads={viewer.retryReads}
            />
            <View
                className="flex-1"
                onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            >
                <PdfView viewer={viewer} documentId={document.id} title={document.title} />
                {isOpened && origin && (
                    <BackButton
                        page={origin.page}
                        onPress={viewer.goBack}
                        onDismiss={viewer.clearHistory}
                    />
                )}
                {selection && (
                    <SelectionToolbar
                        selection={selection}
                        viewportHeight={viewportHeight}
                        onHighlight={handleHighlight}
                        onAddNote={() => void highlightAndEdit(takeSelection(), true)}
                        onCopy={() => copyText(takeSelectedText())}
                        onAsk={() => actions.askAboutPassage(takeSelectedText())}
                    />
                )}
            </View>
            <ReaderSheet
                panel={panel}
                document={document}
                fileVersion={file.fileVersion}
                viewer={viewer}
                highlights={highlights}
                labels={labels}
                onChangePanel={setPanel}
                onSelectSentence={(sentence) => void highlightAndEdit([sentence], false)}
            />
        </Screen>
    );
};

export default PaperReader;
