import { act, screen } from '@testing-library/react-native';

import { createCollection } from '@/src/stores/useCollectionsStore';
import { syncEverything } from '@/src/sync/engine';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    buildDocument,
    defineRoute,
    HttpError,
    installInMemoryApi,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import ImportReport from './components/ImportReport';
import { MAX_IMPORT_SIZE_BYTES, type LibraryImport, type SkippedEntry } from './importRequests';
import ImportLibraryScreen from './screens/ImportLibraryScreen';

const LIBRARY_FILE = { uri: 'file:///library.bib', name: 'library.bib', sizeBytes: 2_000 };
const SKIPPED_ENTRY: SkippedEntry = {
    line: 12,
    citationKey: 'notes2021',
    title: null,
    reason: 'missing_title',
};
const RUNNING_IMPORT: LibraryImport = {
    id: 'import-1',
    fileName: 'library.bib',
    createdAt: '2027-01-04T09:00:00Z',
    importedCount: 4,
    skippedCount: 1,
    pendingCount: 3,
    fullTextCount: 1,
    abstractOnlyCount: 0,
    failedCount: 0,
};

let api: InMemoryApi;
let services: FakeServices;

const renderElement = async (element: React.ReactElement) => {
    const view = renderWithProviders(element);
    await flushUpdates();
    return view;
};

const getUploadedFields = () =>
    services.files.uploadFile.mock.calls.map(([, { fields }]) => fields);

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
    services.documentPicker.pickFiles.mockResolvedValue([LIBRARY_FILE]);
    api.use(defineRoute('post', '/imports', () => RUNNING_IMPORT));
    api.use(defineRoute('get', '/imports', () => ({ items: [RUNNING_IMPORT] })));
    api.use(defineRoute('get', '/imports/{import_id}', () => RUNNING_IMPORT));
    api.use(
        defineRoute('get', '/imports/{import_id}/skipped-entries', () => ({
            items: [SKIPPED_ENTRY],
        })),
    );
});

describe('choosing a file', () => {
    test('opens the report of the import', async () => {
        const { getCurrentRoute } = await renderElement(<ImportLibraryScreen />);

        await pressButton('Choose file');

        const [{ id }] = getUploadedFields();
        expect(getCurrentRoute()).toEqual({ name: 'ImportReport', params: { importId: id } });
    });

    test('sends a new collection to the server before importing into it', async () => {
        const collectionId = await createCollection('Thesis');
        api.use(
            defineRoute('post', '/imports', ({ account, multipart }) => {
                account.collections.get(multipart.fields.collectionId);
                return RUNNING_IMPORT;
            }),
        );
        const { getCurrentRoute } = await renderElement(<ImportLibraryScreen />);

        await pressButton('Thesis');
        await pressButton('Choose file');

        expect(getUploadedFields()).toMatchObject([{ collectionId }]);
        expect(getCurrentRoute().name).toBe('ImportReport');
    });

    test('rejects an oversized file before sending it', async () => {
        const file = { ...LIBRARY_FILE, sizeBytes: MAX_IMPORT_SIZE_BYTES + 1 };
        services.documentPicker.pickFiles.mockResolvedValue([file]);
        await renderElement(<ImportLibraryScreen />);

        await pressButton('Choose file');

        expect(screen.getByText(/larger than 30 MB/)).toBeTruthy();
        expect(getUploadedFields()).toEqual([]);
    });

    test('offers no Retry for a file that the server rejected', async () => {
        api.failNext('post', '/imports', new HttpError(422, 'import_no_entries'));
        await renderElement(<ImportLibraryScreen />);

        await pressButton('Choose file');

        expect(screen.getByText(/no BibTeX or RIS entries/)).toBeTruthy();
        expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });

    test('Retry repeats the id after a lost response', async () => {
        api.failNext('post', '/imports', 'lostResponse');
        await renderElement(<ImportLibraryScreen />);
        await pressButton('Choose file');

        await pressButton('Retry');

        const [firstFields, secondFields] = getUploadedFields();
        expect(secondFields).toEqual(firstFields);
    });
});

test('a recent import opens its report', async () => {
    const { getCurrentRoute } = await renderElement(<ImportLibraryScreen />);

    await pressButton('library.bib, 4 papers imported · In progress');

    expect(getCurrentRoute().params).toEqual({ importId: RUNNING_IMPORT.id });
});

describe('the report', () => {
    beforeEach(() => renderElement(<ImportReport importId={RUNNING_IMPORT.id} />));

    test('shows the progress', () => {
        expect(screen.getByText('1 of 4')).toBeTruthy();
    });

    test('lists each skipped entry with its line and reason', () => {
        expect(screen.getByText('Line 12 · notes2021')).toBeTruthy();
        expect(screen.getByText('Has no title')).toBeTruthy();
    });

    test('reloads when sync brings a changed document', async () => {
        const finishedImport = { ...RUNNING_IMPORT, pendingCount: 0 };
        api.use(defineRoute('get', '/imports/{import_id}', () => finishedImport));
        api.account.documents.save(buildDocument());

        await act(syncEverything);

        expect(await screen.findByText('Import finished')).toBeTruthy();
    });

    test('Attach PDFs uploads a file under its own name', async () => {
        const file = { uri: 'file:///cache/1', name: 'Okafor 2024.pdf', sizeBytes: 10 };
        services.documentPicker.pickFiles.mockResolvedValue([file]);

        await pressButton('Attach PDFs');
        await act(syncEverything);

        expect(api.account.documents.getAll()).toMatchObject([{ title: 'Okafor 2024' }]);
    });
});
