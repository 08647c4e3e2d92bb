import './streamPolyfill';

// pdf_viewer.mjs reads a global that this module defines, so it is imported first.
import { getDocument, GlobalWorkerOptions, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import type { ViewerCommand } from '../protocol';
import { applyAppearance } from './appearance';
import { sendEvent, subscribeToCommands } from './bridge';
import { DocumentViewer } from './documentViewer';
import { loadOutline } from './links';
import { RangeBatcher } from './rangeBatcher';
import { BridgeRangeTransport, getChunkSize } from './rangeTransport';
import { sortHighlightIds } from './readingOrder';
import { decodeBase64, EmbeddedDataFactory, readResource } from './resources';

const container = document.getElementById('container') as HTMLDivElement;
const documentViewer = new DocumentViewer(container);
const rangeBatcher = new RangeBatcher();

/** Zoom is relative to the viewport's width, which is 0 until the app has laid the view out. */
const waitForLayout = (): Promise<void> =>
    new Promise((resolve) => {
        const observer = new ResizeObserver(() => {
            if (container.clientWidth > 0) {
                observer.disconnect();
                resolve();
            }
        });
        observer.observe(container);
    });

const openDocument = async (command: Extract<ViewerCommand, { type: 'open' }>): Promise<void> => {
    try {
        const pdfDocument = await getDocument({
            range: new BridgeRangeTransport(command.fileSize, rangeBatcher),
            rangeChunkSize: getChunkSize(command.fileSize),
            disableAutoFetch: true,
            disableStream: true,
            isEvalSupported: false,
            useWorkerFetch: false,
            BinaryDataFactory: EmbeddedDataFactory,
            verbosity: VerbosityLevel.ERRORS,
        }).promise;
        await waitForLayout();
        const [pageLabels] = await Promise.all([
            pdfDocument.getPageLabels(),
            documentViewer.openDocument(pdfDocument, command.destination),
        ]);
        sendEvent({ type: 'opened', pageCount: pdfDocument.numPages, pageLabels });
    } catch (error) {
        const needsPassword = error instanceof Error && error.name === 'PasswordException';
        sendEvent({ type: 'openFailed', reason: needsPassword ? 'passwordProtected' : 'damaged' });
    }
};

const executeCommand = async (command: ViewerCommand): Promise<void> => {
    switch (command.type) {
        case 'open':
            return openDocument(command);
        case 'provideRanges':
            return rangeBatcher.completeRequest(command.requestId, decodeBase64(command.base64));
        case 'setAppearance':
            documentViewer.linkLabel = command.appearance.linkLabel;
            return applyAppearance(command.appearance);
        case 'setHighlights':
            return documentViewer.overlays.setHighlights(command.highlights);
        case 'goTo':
            return documentViewer.goTo(command.destination);
        case 'zoomBy':
            return documentViewer.viewport.zoomBy(command.factor);
        case 'search':
            return documentViewer.search.setQuery(command.query);
        case 'selectMatch':
            return documentViewer.search.selectMatch(command.direction);
        case 'clearSelection':
            return document.getSelection()?.removeAllRanges();
        case 'loadOutline':
            return sendEvent({
                type: 'outlineLoaded',
                entries: await loadOutline(documentViewer.pdfDocument),
            });
        case 'sortHighlights':
            return sendEvent({
                type: 'highlightsSorted',
                highlightIds: await sortHighlightIds(
                    documentViewer.pdfDocument,
                    documentViewer.overlays.getHighlights(),
                ),
            });
        case 'loadSentences':
            return sendEvent({
                type: 'sentencesLoaded',
                page: command.page,
                sentences: await documentViewer.listSentences(command.page),
            });
    }
};

const workerBlob = new Blob([readResource('worker.js')], { type: 'text/javascript' });
GlobalWorkerOptions.workerPort = new Worker(URL.createObjectURL(workerBlob));

subscribeToCommands((command) => void executeCommand(command));
sendEvent({ type: 'ready' });
