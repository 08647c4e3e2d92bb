import { useEffect, useRef, useState } from 'react';

import type { Destination, ViewerEvent, ViewerHighlight } from '@/pdf-viewer/protocol';
import type { Highlight } from '@/src/api/types';
import { type LocalHighlight, useDocumentHighlights } from '@/src/stores/useHighlightsStore';

import { isLocatedInFile } from '../highlightFormats';
import { positionTable } from '../readerTables';
import type { PdfFile } from '../viewer/pdfFile';
import { type PdfViewer, usePdfViewer } from '../viewer/usePdfViewer';
import { useDebouncedSave } from './useDebouncedSave';

interface PaperViewerOptions {
    file: PdfFile;
    /** Takes precedence over the remembered position. The viewer follows when it changes. */
    destination: Destination | null;
    onHighlightPress: (highlight: Highlight) => void;
    onLinkPress: (url: string) => void;
}

const getRememberedDestination = (documentId: string): Destination => {
    const position = positionTable.get(documentId)?.position;
    return position ? { kind: 'position', position } : { kind: 'page', page: 1 };
};

const convertHighlight = ({ id, page, quads, color, note }: Highlight): ViewerHighlight => ({
    id,
    page,
    quads,
    color,
    hasNote: Boolean(note),
});

/** Connects the viewer to the user's highlights and reading position. */
export const usePaperViewer = (
    options: PaperViewerOptions,
): { viewer: PdfViewer; highlights: LocalHighlight[] } => {
    const { file, destination, onHighlightPress, onLinkPress } = options;
    const { documentId, fileVersion } = file;
    const highlights = useDocumentHighlights(documentId);
    const { scheduleSave } = useDebouncedSave();
    const [initialDestination] = useState(
        () => destination ?? getRememberedDestination(documentId),
    );
    const shownDestinationRef = useRef(destination);

    const handleEvent = (event: ViewerEvent) => {
        if (event.type === 'positionChanged') {
            const { position } = event;
            scheduleSave(() => void positionTable.save({ id: documentId, position }));
        } else if (event.type === 'highlightPressed') {
            const highlight = highlights.find(({ id }) => id === event.highlightId);
            if (highlight) {
                onHighlightPress(highlight);
            }
        } else if (event.type === 'externalLinkPressed') {
            onLinkPress(event.url);
        }
    };

    const viewer = usePdfViewer({ file, initialDestination, onEvent: handleEvent });
    const { sendCommand } = viewer;
    const isOpened = viewer.state.status === 'opened';

    useEffect(() => {
        if (isOpened) {
            const located = highlights.filter((item) => isLocatedInFile(item, fileVersion));
            sendCommand({ type: 'setHighlights', highlights: located.map(convertHighlight) });
        }
    }, [fileVersion, highlights, isOpened, sendCommand]);

    useEffect(() => {
        if (isOpened && destination && destination !== shownDestinationRef.current) {
            shownDestinationRef.current = destination;
            sendCommand({ type: 'goTo', destination });
        }
    }, [destination, isOpened, sendCommand]);

    return { viewer, highlights };
};
