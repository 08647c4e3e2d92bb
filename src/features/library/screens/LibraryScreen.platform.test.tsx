import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Document } from '@/src/api/types';
import { uploadTable } from '@/src/stores/uploadQueue';
import { updateHighlight } from '@/src/stores/useHighlightsStore';
import { syncEverything } from '@/src/sync/engine';
import { useSyncStore } from '@/src/sync/useSyncStore';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    buildDocument,
    buildHighlight,
    HttpError,
    installInMemoryApi,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import { getListedTitles, pressButton, renderLibrary, runSync } from '@/src/testing/libraryScreen';
import LibraryScreen from './LibraryScreen';

let api: InMemoryApi;
let services: FakeServices;

const addDocument = (values: Partial<Document> = {}) =>
    api.account.documents.save(buildDocument({ id: 'naps', title: 'Naps', ...values }));

const pickFiles = (...files: { name: string; sizeBytes?: number }[]) =>
    services.documentPicker.pickFiles.mockResolvedValue(
        files.map((file) => ({
            uri: file.name,
            mimeType: 'application/pdf',
            sizeBytes: 1,
            ...file,
        })),
    );

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
});

describe('without documents', () => {
    test('shows a skeleton, not the empty state, until the first sync', () => {
        renderWithProviders(<LibraryScreen />);

        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    test('Retry recovers from a failed first sync', async () => {
        api.failNext('get', '/sync', 'timeout');
        await renderLibrary();

        await pressButton('Retry');

        expect(await screen.findByText('Your library is empty')).toBeOnTheScreen();
    });

    test.each([
        [/^Scan pages/, 'Scan'],
        [/^Add link/, 'AddLink'],
        [/^Find paper/, 'FindPaper'],
        [/^Import from/, 'ImportLibrary'],
    ])('%s opens %s', async (name, route) => {
        const { getCurrentRoute } = await renderLibrary();

        await pressButton(name);

        expect(getCurrentRoute().name).toBe(route);
    });
});

describe('uploading', () => {
    test('an oversized file is refused while the other picked files upload', async () => {
        pickFiles({ name: 'atlas.pdf', sizeBytes: 150 * 1024 * 1024 }, { name: 'naps.pdf' });
        await renderLibrary();

        await pressButton(/^Upload file/);

        expect(screen.getByText(/“atlas.pdf” is 150 MB/)).toBeOnTheScreen();
        await waitFor(() =>
            expect(api.account.documents.getAll()).toMatchObject([{ title: 'naps' }]),
        );
    });

    test('a refused file shows the reason and offers no Retry', async () => {
        api.failNext('post', '/documents', new HttpError(422, 'password_protected'));
        pickFiles({ name: 'locked.pdf' });
        await renderLibrary();

        await pressButton(/^Upload file/);

        expect(await screen.findByText(/This PDF has a password/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull();
    });

    test('full storage offers the paywall', async () => {
        api.failNext('post', '/documents', new HttpError(413, 'storage_limit_exceeded'));
        pickFiles({ name: 'naps.pdf' });
        const { getCurrentRoute } = await renderLibrary();
        await pressButton(/^Upload file/);

        await pressButton('Upgrade, naps.pdf');

        expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'storage' } });
    });

    test('a file that is already in the library says so and opens', async () => {
        addDocument({ fileKey: 'copy.pdf' });
        pickFiles({ name: 'copy.pdf' });
        const { getCurrentRoute } = await renderLibrary();

        await pressButton('Add to library');
        await pressButton(/^Upload file/);

        expect(await screen.findByText('Already in your library: “Naps”')).toBeOnTheScreen();
        expect(getCurrentRoute()).toEqual({ name: 'Reader', params: { documentId: 'naps' } });
        expect(uploadTable.getAll()).toEqual([]);
    });

    test('a PDF that is merged into an abstract says that it was attached', async () => {
        addDocument({ isAbstractOnly: true });
        addDocument({ id: 'copy', title: 'Copy', processing: 'indexing' });
        await renderLibrary();
        addDocument({ fileVersion: 2 });
        addDocument({ id: 'copy', mergedIntoId: 'naps', deletedAt: api.account.getTimestamp() });

        await runSync();

        expect(screen.getByText('PDF attached to “Naps”')).toBeOnTheScreen();
    });

    test('a document that is merged during processing says so', async () => {
        addDocument();
        addDocument({ id: 'copy', title: 'Copy', processing: 'indexing' });
        await renderLibrary();
        addDocument({ id: 'copy', mergedIntoId: 'naps', deletedAt: api.account.getTimestamp() });

        await runSync();

        expect(screen.getByText('Already in your library: “Naps”')).toBeOnTheScreen();
    });
});

describe('a document’s card', () => {
    test.each([
        [{ processing: 'indexing' }, 'Indexing'],
        [{ processing: 'indexing', progress: 0.25 }, 'Reading scan 25%'],
    ] as const)('shows the progress of %j as "%s"', async (values, name) => {
        addDocument(values);

        await renderLibrary();

        expect(screen.getByRole('progressbar', { name })).toBeOnTheScreen();
    });

    test('shows a retraction', async () => {
        addDocument({ isRetracted: true });

        await renderLibrary();

        expect(screen.getByText('Retracted')).toBeOnTheScreen();
    });

    test('Retry queues a failed document again', async () => {
        addDocument({ processing: 'failed', failureCode: 'ocr_failed' });
        await renderLibrary();

        await pressButton('Retry, Naps');

        expect(await screen.findByRole('progressbar', { name: 'Queued' })).toBeOnTheScreen();
    });

    test('Attach PDF replaces an abstract', async () => {
        addDocument({ isAbstractOnly: true });
        pickFiles({ name: 'full.pdf' });
        await renderLibrary();

        await pressButton('Attach PDF, Naps');

        await waitFor(() => expect(screen.queryByText('Abstract only')).toBeNull());
    });

    test('shows the sync badge until an edited highlight has synced', async () => {
        addDocument();
        api.account.highlights.save(buildHighlight({ id: 'mark', documentId: 'naps' }));
        await renderLibrary();

        await act(() => updateHighlight('mark', { color: 'pink' }));
        expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
        await runSync();

        expect(screen.queryByText('Waiting to sync')).toBeNull();
    });

    test('its menu downloads it', async () => {
        addDocument();
        await renderLibrary();

        await pressButton('More, Naps');
        await pressButton('Download');

        expect(await screen.findByLabelText('Downloaded')).toBeOnTheScreen();
    });

    test('Undo brings it back after a confirmed deletion', async () => {
        addDocument();
        await renderLibrary();
        await pressButton('More, Naps');
        await pressButton('Delete');
        await pressButton('Delete');
        expect(getListedTitles()).toEqual([]);

        await pressButton('Undo');

        expect(getListedTitles()).toEqual(['Naps']);
    });
});

describe('several documents', () => {
    beforeEach(() => {
        addDocument({ title: 'Élan', addedAt: '2025-01-01T00:00:00Z' });
        addDocument({ id: 'zinc', title: 'zinc', addedAt: '2025-01-02T00:00:00Z' });
        addDocument({ id: 'aging', title: '“Aging”', addedAt: '2025-01-03T00:00:00Z' });
    });

    test('are listed newest first', async () => {
        await renderLibrary();

        expect(getListedTitles()).toEqual(['“Aging”', 'zinc', 'Élan']);
    });

    test('sort by title ignores case, accents and quotation marks', async () => {
        await renderLibrary();

        await pressButton('Sort');
        await pressButton('Title');

        expect(getListedTitles()).toEqual(['“Aging”', 'Élan', 'zinc']);
    });

    test('Ask opens a thread about the selected papers', async () => {
        const { getCurrentRoute } = await renderLibrary();
        await pressButton('Select papers');
        fireEvent.press(screen.getByRole('checkbox', { name: /^zinc/ }));
        fireEvent.press(screen.getByRole('checkbox', { name: /^Élan/ }));

        await pressButton('Ask');

        expect(getCurrentRoute()).toMatchObject({
            name: 'Thread',
            params: { scope: { documentIds: ['zinc', 'naps'] } },
        });
    });

    test('All and Delete remove every paper', async () => {
        await renderLibrary();
        await pressButton('Select papers');
        await pressButton('All');

        await pressButton('Delete');
        await pressButton('Delete');

        expect(screen.getByText('3 papers deleted')).toBeOnTheScreen();
        expect(screen.getByText('Your library is empty')).toBeOnTheScreen();
    });

    test('stay listed offline, under a notice', async () => {
        await syncEverything();
        useSyncStore.setState({ isOnline: false });
        api.isOffline = true;

        await renderLibrary();

        expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
        expect(getListedTitles()).toHaveLength(3);
    });
});
