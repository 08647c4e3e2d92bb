import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { syncEverything } from '@/src/sync/engine';
import type { FakeServices } from '@/src/testing/fakeServices';
import { installInMemoryApi, restartApp, type InMemoryApi } from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import { getScan, MAX_PAGE_COUNT } from '../useScanStore';
import ScanScreen from './ScanScreen';

// Dragging needs the real Reanimated, so Playwright tests it.
jest.mock('react-native-reorderable-list', () => ({
    __esModule: true,
    default: jest.requireActual('react-native').FlatList,
    useIsActive: () => false,
    useReorderableDrag: () => jest.fn(),
}));

let api: InMemoryApi;
let services: FakeServices;

const renderScan = async (uris: string[] = []) => {
    services.scanner.scanPages.mockResolvedValueOnce(uris);
    const view = renderWithProviders(<ScanScreen />);
    await flushUpdates();
    return view;
};

/** An imported fake file contains its source URI. */
const readPageUris = () =>
    getScan().pagePaths.map((path) => new TextDecoder().decode(services.files.contents.get(path)));

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
});

describe('without the camera', () => {
    beforeEach(() => void services.scanner.requestCameraPermission.mockResolvedValue(false));

    test('offers Settings when permission is denied', async () => {
        await renderScan();

        await pressButton('Open Settings');

        expect(services.scanner.openSettings).toHaveBeenCalled();
        expect(services.scanner.scanPages).not.toHaveBeenCalled();
    });

    test('offers the camera after permission is granted in Settings', async () => {
        await renderScan();
        const [, notifyOfAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

        await act(async () => notifyOfAppState('active'));

        expect(screen.getByRole('button', { name: 'Open camera' })).toBeTruthy();
    });
});

describe('without the document scanner', () => {
    beforeEach(async () => {
        services.scanner.scanPages.mockRejectedValueOnce(new Error('No Play services'));
        await renderScan();
    });

    test('photographs pages with the plain camera', async () => {
        fireEvent(screen.getByTestId('camera'), 'ready');

        await pressButton('Take photo');
        await pressButton('Take photo');

        expect(readPageUris()).toEqual(['camera-photo', 'camera-photo']);
    });

    test('takes chosen photos when the plain camera fails too', async () => {
        services.documentPicker.pickFiles.mockResolvedValue([{ uri: 'photo' }]);
        fireEvent(screen.getByTestId('camera'), 'error');

        await pressButton('Choose photos instead');

        expect(readPageUris()).toEqual(['photo']);
    });
});

test('Save uploads the named pages as one PDF and deletes the images', async () => {
    await renderScan(['a', 'b']);
    const { pagePaths } = getScan();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Handout');

    await pressButton('Save');
    await act(syncEverything);

    expect(api.account.documents.getAll()).toMatchObject([
        { source: 'scan', title: 'Handout', fileKey: `%PDF ${pagePaths.join(' ')}` },
    ]);
    expect(services.files.contents.has(pagePaths[0])).toBe(false);
});

test('a failed Save keeps the pages and offers Retry', async () => {
    services.pdfPrinter.printImages.mockRejectedValueOnce(new Error('Disk full'));
    await renderScan(['a']);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();
    expect(readPageUris()).toEqual(['a']);
});

test.each([
    ['Move to start', 'cabde'],
    ['Move up', 'acbde'],
    ['Move down', 'abdce'],
    ['Move to end', 'abdec'],
])('%s reorders without dragging', async (action, expectedOrder) => {
    await renderScan([...'abcde']);

    await pressButton('Move page 3');
    await pressButton(action);

    expect(readPageUris().join('')).toBe(expectedOrder);
});

test('Retake replaces a page in its position', async () => {
    await renderScan(['a', 'b', 'c']);
    services.scanner.scanPages.mockResolvedValueOnce(['retaken']);

    await pressButton('Retake page 2');

    expect(readPageUris()).toEqual(['a', 'retaken', 'c']);
    expect(services.files.contents.size).toBe(3);
});

test('a cancelled Retake keeps the page', async () => {
    await renderScan(['a']);

    await pressButton('Retake page 1');

    expect(readPageUris()).toEqual(['a']);
});

test('Delete removes a page after confirmation', async () => {
    await renderScan(['a', 'b']);

    await pressButton('Delete page 1');
    await pressButton('Delete');

    expect(readPageUris()).toEqual(['b']);
});

test('drops the pages beyond the limit and says so', async () => {
    await renderScan(Array.from({ length: MAX_PAGE_COUNT + 2 }, String));

    expect(screen.getByText(/The last 2 pages were left out/)).toBeTruthy();
    expect(services.files.contents.size).toBe(MAX_PAGE_COUNT);
});

test('restores the pages and name after a restart, without opening the camera', async () => {
    const { unmount } = await renderScan(['a', 'b']);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Handout');
    unmount();
    await restartApp();

    await renderScan();

    expect(screen.getByText('2 pages')).toBeTruthy();
    expect(screen.getByDisplayValue('Handout')).toBeTruthy();
    expect(services.scanner.scanPages).toHaveBeenCalledTimes(1);
});

test('Discard deletes the images', async () => {
    await renderScan(['a']);

    await pressButton('Cancel');
    await pressButton('Discard pages');

    expect(services.files.contents.size).toBe(0);
});
