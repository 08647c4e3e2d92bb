import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { uploadTable } from '@/src/stores/uploadQueue';
import { syncEverything } from '@/src/sync/engine';
import { installInMemoryApi, type InMemoryApi } from '@/src/testing/inMemoryApi';
import { pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import AddLinkScreen from './AddLinkScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

let api: InMemoryApi;

const getField = () => screen.getByLabelText('Link, DOI or ID');

const submitText = async (text: string) => {
    fireEvent.changeText(getField(), text);
    await pressButton('Add to library');
    await act(syncEverything);
};

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    renderWithProviders(<AddLinkScreen />);
});

test('sends the text as pasted, for the server to parse', async () => {
    await submitText(' doi:10.1038/nrn2762. ');

    expect(api.account.documents.getAll()).toMatchObject([
        { source: 'link', url: 'doi:10.1038/nrn2762.' },
    ]);
});

test('shows an error beside text without a link, and queues nothing', async () => {
    await submitText('the nap paper');

    expect(screen.getByText('This isn’t a web address, DOI or arXiv ID.')).toBeTruthy();
    expect(api.account.documents.getAll()).toEqual([]);
});

test('queues a link while offline', async () => {
    api.isOffline = true;

    await submitText('example.org/naps');

    expect(uploadTable.getAll()).toMatchObject([{ url: 'example.org/naps', state: 'pending' }]);
});

test('Paste fills the field from the clipboard', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue('arXiv:1706.03762\n');

    await pressButton('Paste');

    expect(getField().props.value).toBe('arXiv:1706.03762');
});

test('Paste reports an empty clipboard', async () => {
    jest.mocked(Clipboard.getStringAsync).mockResolvedValue('');

    await pressButton('Paste');

    expect(screen.getByText(/nothing to paste/)).toBeTruthy();
});

test('Cancel asks before discarding typed text', async () => {
    fireEvent.changeText(getField(), 'example.org');

    await pressButton('Cancel');

    expect(screen.getByText('Discard this link?')).toBeTruthy();
});
