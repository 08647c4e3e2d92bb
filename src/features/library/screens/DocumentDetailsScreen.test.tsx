import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { RootScreenProps } from '@/src/navigation/types';
import { syncEverything } from '@/src/sync/engine';
import { buildDocument, installInMemoryApi, type InMemoryApi } from '@/src/testing/inMemoryApi';
import { pressButton, runSync } from '@/src/testing/libraryScreen';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import { parseForm } from '../metadataForm';
import DocumentDetailsScreen from './DocumentDetailsScreen';

let api: InMemoryApi;

const typeInto = (label: string, text: string) =>
    fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    api.account.documents.save(buildDocument({ id: 'naps' }));
    await syncEverything();
    const props = { route: { params: { documentId: 'naps' } }, navigation: {} };
    renderWithProviders(
        <DocumentDetailsScreen {...(props as RootScreenProps<'DocumentDetails'>)} />,
    );
});

test('saves only the edited fields', async () => {
    typeInto('Authors', ' Ada Lovelace\n\nAlan Turing ');

    await pressButton('Save');
    await runSync();

    expect(api.requests.find(({ method }) => method === 'put')?.body).toEqual({
        items: [
            { id: 'naps', authors: ['Ada Lovelace', 'Alan Turing'], updatedAt: expect.any(String) },
        ],
    });
});

test('a sync updates the untouched fields and never resets the typed one', async () => {
    typeInto('Title', 'Half-typed ti');
    api.account.documents.update('naps', { title: 'Remote title', year: 1999 });

    await runSync();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-typed ti');
    expect(screen.getByLabelText('Year')).toHaveDisplayValue('1999');
});

test('an invalid field shows its error and saves nothing', async () => {
    typeInto('Title', 'Valid');
    typeInto('Year', '24');

    await pressButton('Save');
    await runSync();

    expect(screen.getByText(/four-digit year/)).toBeOnTheScreen();
    expect(api.requests.map(({ method }) => method)).not.toContain('put');
});

test('a failed save is shown and can be repeated', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
    typeInto('Title', 'Unsaved');

    await pressButton('Save');

    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('says so when another device deletes the paper', async () => {
    api.account.documents.update('naps', { deletedAt: api.account.getTimestamp() });

    await runSync();

    expect(screen.getByText('Source removed')).toBeOnTheScreen();
});

test.each([
    [{ doi: ' https://doi.org/10.1038/Nature12373 ' }, { changes: { doi: '10.1038/Nature12373' } }],
    [{ doi: 'nature12373' }, { errors: { doi: 'doi' } }],
    [{ doi: '', year: ' ', venue: '' }, { changes: { doi: null, year: null, venue: null } }],
    [{ title: ' \n' }, { errors: { title: 'required' } }],
])('parses %j', (editedText, expected) => {
    expect(parseForm(editedText)).toMatchObject(expected);
});
