import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { RootScreenProps } from '@/src/navigation/types';
import { collectionTable, validateCollectionName } from '@/src/stores/useCollectionsStore';
import { getDocument } from '@/src/stores/useDocumentsStore';
import { hasDownload } from '@/src/stores/useDownloadsStore';
import { syncEverything } from '@/src/sync/engine';
import {
    buildCollection,
    buildDocument,
    installInMemoryApi,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { getListedTitles, pressButton, renderLibrary, runSync } from '@/src/testing/libraryScreen';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import CollectionPicker from './components/CollectionPicker';
import AddToCollectionScreen from './screens/AddToCollectionScreen';

let api: InMemoryApi;

const openCollectionMenu = async () => {
    await renderLibrary();
    await pressButton('Thesis');
    await pressButton('More, Thesis');
};

const typeName = (name: string) => fireEvent.changeText(screen.getByLabelText('Name'), name);

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    api.account.collections.save(buildCollection({ id: 'thesis', name: 'Thesis' }));
    api.account.documents.save(
        buildDocument({ id: 'naps', title: 'Naps', collectionIds: ['thesis'] }),
    );
    api.account.documents.save(buildDocument({ id: 'spindles', title: 'Spindles' }));
    await syncEverything();
});

test.each([
    ['   ', 'empty'],
    [' THESIS ', 'taken'],
    ['x'.repeat(61), 'tooLong'],
    ['📚'.repeat(60), null],
])('the name "%s" has the error %s', (name, expected) => {
    expect(validateCollectionName(name)).toBe(expected);
});

test('a collection may change the case of its own name', () => {
    expect(validateCollectionName('THESIS', 'thesis')).toBeNull();
});

test('a chip filters the list', async () => {
    await renderLibrary();

    await pressButton('Thesis');

    expect(getListedTitles()).toContain('Naps');
    expect(getListedTitles()).not.toContain('Spindles');
});

test('Download all downloads the collection’s papers only', async () => {
    await openCollectionMenu();

    await pressButton('Download all');

    expect(['naps', 'spindles'].map(hasDownload)).toEqual([true, false]);
});

test('deleting a collection keeps its papers', async () => {
    await openCollectionMenu();

    await pressButton('Delete');
    await pressButton('Delete');

    expect(collectionTable.getAll()).toEqual([]);
    expect(getListedTitles().sort()).toEqual(['Naps', 'Spindles']);
});

test('a rename that the server rejects can be discarded', async () => {
    await openCollectionMenu();
    await pressButton('Rename');
    typeName('Grant');
    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    await act(async () => undefined);
    api.account.collections.save(buildCollection({ name: 'grant' }));
    await runSync();

    await pressButton('Review');
    await pressButton('Discard these changes');

    expect(collectionTable.get('thesis')?.name).toBe('Thesis');
});

test('checking a collection adds the selected papers that it lacks', async () => {
    const props = { route: { params: { documentIds: ['naps', 'spindles'] } }, navigation: {} };
    renderWithProviders(
        <AddToCollectionScreen {...(props as RootScreenProps<'AddToCollection'>)} />,
    );

    await act(async () =>
        fireEvent.press(screen.getByRole('checkbox', { name: /^Thesis, Has 1/ })),
    );

    expect(['naps', 'spindles'].map((id) => getDocument(id)?.collectionIds)).toEqual([
        ['thesis'],
        ['thesis'],
    ]);
});

test('the picker chooses a collection that it has just created', async () => {
    const handleChange = jest.fn();
    renderWithProviders(<CollectionPicker collectionId={undefined} onChange={handleChange} />);
    await pressButton('New collection');

    typeName(' To read ');
    await pressButton('Create');

    await waitFor(() =>
        expect(collectionTable.get(handleChange.mock.lastCall[0])?.name).toBe('To read'),
    );
});
