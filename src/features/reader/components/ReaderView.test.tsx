import { act, fireEvent, screen } from '@testing-library/react-native';

import { deleteDocuments } from '@/src/stores/useDocumentsStore';
import { adoptUploadedFile, hasDownload } from '@/src/stores/useDownloadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { defineRoute, HttpError, restartApp } from '@/src/testing/inMemoryApi';
import { emitViewerEvent, getWebView, pressButton, setUpReader } from '@/src/testing/renderReader';

const POSITION = { page: 7, left: 0, top: 0.4, zoom: 2 };
const CITATION = { page: 2, bbox: [[0.1, 0.2, 0.5, 0.22]], quote: 'Naps help.', fileVersion: 1 };
const RANGE = { begin: 1, end: 4 };
const LOCATE_ROUTE = '/documents/{document_id}/locate';

const setOnline = (isOnline: boolean) => act(async () => useSyncStore.setState({ isOnline }));

describe('opening', () => {
    it('starts at the cited quote', async () => {
        const { openReader, getLastCommand } = await setUpReader();

        await openReader(CITATION);

        expect(getLastCommand('open')).toMatchObject({
            destination: { kind: 'quote', page: 2, boxes: CITATION.bbox },
        });
    });

    it('starts at the last position after a restart', async () => {
        const { openReader, getLastCommand } = await setUpReader();
        const view = await openReader();
        await emitViewerEvent({ type: 'positionChanged', position: POSITION });
        view.unmount();
        await restartApp();

        await openReader();

        expect(getLastCommand('open')).toMatchObject({ destination: { position: POSITION } });
    });

    it('returns to the same position after the web process ends', async () => {
        const { openReader, getLastCommand } = await setUpReader();
        await openReader(CITATION);
        await emitViewerEvent({ type: 'positionChanged', position: POSITION });

        fireEvent(getWebView(), 'processTerminated');
        await emitViewerEvent({ type: 'ready' });

        expect(getLastCommand('open')).toMatchObject({ destination: { position: POSITION } });
    });

    it('stops reloading a paper that keeps ending the web process', async () => {
        const { openReader } = await setUpReader();
        await openReader();

        for (let crashCount = 0; crashCount < 4; crashCount++) {
            fireEvent(getWebView(), 'processTerminated');
        }

        expect(screen.getByText('Couldn’t open this paper')).toBeOnTheScreen();
    });

    it('explains a damaged file', async () => {
        const { renderReader } = await setUpReader();
        await renderReader();

        await emitViewerEvent({ type: 'openFailed', reason: 'damaged' });

        expect(screen.getByText(/This PDF is damaged/)).toBeOnTheScreen();
    });
});

describe('without a connection', () => {
    it('serves byte ranges from the offline copy', async () => {
        const { services, document, openReader, getLastCommand } = await setUpReader();
        await services.files.writeText('upload.pdf', '%PDF-1.7');
        await adoptUploadedFile(document.id, 'upload.pdf');
        await setOnline(false);
        await openReader();

        await emitViewerEvent({ type: 'rangesRequested', requestId: 3, ranges: [RANGE] });

        expect(getLastCommand('provideRanges')).toMatchObject({
            requestId: 3,
            base64: btoa('PDF'),
        });
    });

    it('asks for a download of a paper that has no offline copy', async () => {
        const { renderReader } = await setUpReader();
        await setOnline(false);

        await renderReader();

        expect(screen.getByText('Download this paper to read offline')).toBeOnTheScreen();
    });

    it('queues that download', async () => {
        const { api, document, renderReader } = await setUpReader();
        api.isOffline = true;
        await setOnline(false);
        await renderReader();

        await pressButton('Download when online');

        expect(hasDownload(document.id)).toBe(true);
    });

    it('opens the paper when the connection returns', async () => {
        const { renderReader } = await setUpReader();
        await setOnline(false);
        await renderReader();

        await setOnline(true);

        expect(getWebView()).toBeOnTheScreen();
    });

    it('keeps an open paper on screen when further pages cannot load', async () => {
        const { api, openReader } = await setUpReader();
        await openReader();
        api.isOffline = true;
        await setOnline(false);

        await emitViewerEvent({ type: 'rangesRequested', requestId: 1, ranges: [RANGE] });

        expect(await screen.findByText(/Some pages can’t load/)).toBeOnTheScreen();
        expect(getWebView()).toBeOnTheScreen();
    });
});

describe('a citation of an older file version', () => {
    const setUpReplacedFile = () => setUpReader({ document: { fileVersion: 2 } });

    it('does not flash its old boxes', async () => {
        const { openReader, getLastCommand } = await setUpReplacedFile();

        await openReader(CITATION);

        expect(getLastCommand('open')).toMatchObject({ destination: { page: 2, boxes: [] } });
    });

    it('is flashed where the server finds it', async () => {
        const { api, openReader, getLastCommand } = await setUpReplacedFile();
        const bbox = [[0.5, 0.6, 0.9, 0.62]];
        api.use(defineRoute('post', LOCATE_ROUTE, () => ({ page: 5, bbox })));

        await openReader(CITATION);

        expect(getLastCommand('goTo')).toMatchObject({ destination: { page: 5, boxes: bbox } });
    });

    it('is marked when the new file lacks it', async () => {
        const { api, openReader } = await setUpReplacedFile();
        api.use(
            defineRoute('post', LOCATE_ROUTE, () =>
                Promise.reject(new HttpError(404, 'text_not_found')),
            ),
        );

        await openReader(CITATION);

        expect(screen.getByText(/the quote is no longer in it/)).toBeOnTheScreen();
    });
});

describe('the state of the document', () => {
    it('is "Source removed" after its deletion', async () => {
        const { document, openReader } = await setUpReader();
        await openReader();

        await act(() => deleteDocuments([document.id]));

        expect(screen.getByText('Source removed')).toBeOnTheScreen();
    });

    it.each([
        ['Getting this paper', { fileVersion: 0, processing: 'queued' }],
        ['Couldn’t get this paper', { fileVersion: 0, processing: 'failed' }],
        [/Still indexing/, { processing: 'indexing' }],
        ['Abstract only', { isAbstractOnly: true }],
        ['This paper has been retracted', { isRetracted: true }],
    ] as const)('is shown as %s', async (text, document) => {
        const { renderReader } = await setUpReader({ document });

        await renderReader();

        expect(screen.getByText(text)).toBeOnTheScreen();
    });

    it('returns to processing after Retry', async () => {
        const { renderReader } = await setUpReader({
            document: { fileVersion: 0, processing: 'failed' },
        });
        await renderReader();

        await pressButton('Retry');

        expect(await screen.findByText('Getting this paper')).toBeOnTheScreen();
    });
});
