import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import type { SharedItem } from '../types';
import { fileStorage } from './fileStorage';
import { shareIntent } from './shareIntent';

jest.mock('expo-linking', () => ({
    addEventListener: jest.fn(),
    getLinkingURL: jest.fn(),
    createURL: () => 'pincite://',
}));
jest.mock('expo-share-intent', () => ({
    ...jest.requireActual('expo-share-intent'),
    ShareIntentModule: {
        addListener: jest.fn(),
        getShareIntent: jest.fn(),
        clearShareIntent: jest.fn(),
    },
}));
jest.mock('./fileStorage', () => ({
    fileStorage: { importFile: jest.fn(), getSize: async () => 9 },
}));

const SHARE_URL = 'pincite://dataUrl=pinciteShareKey#weburl';
const nativeModule = jest.mocked(ShareIntentModule!);

const receivePayload = async (value: unknown) => {
    const items: SharedItem[] = [];
    shareIntent.subscribe((item) => items.push(item));
    const emitChange = nativeModule.addListener.mock.lastCall![1] as (
        event: object,
    ) => Promise<void>;
    await emitChange({ value });
    return items;
};

beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
});
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('requests the share that launched the app on iOS', () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue(SHARE_URL);

    shareIntent.subscribe(jest.fn());

    expect(nativeModule.getShareIntent).toHaveBeenCalledWith(SHARE_URL);
});

test('requests the share that launched the app on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    shareIntent.subscribe(jest.fn());

    expect(nativeModule.getShareIntent).toHaveBeenCalledTimes(1);
});

test('requests a share, and no other link, while the app is running on iOS', () => {
    shareIntent.subscribe(jest.fn());
    const emitUrl = jest.mocked(Linking.addEventListener).mock.lastCall![1];

    emitUrl({ url: 'pincite://threads/1' });
    emitUrl({ url: SHARE_URL });

    expect(nativeModule.getShareIntent.mock.calls).toEqual([[SHARE_URL]]);
});

test('delivers an iOS web link with its title', async () => {
    const payload = JSON.stringify({
        weburls: [{ url: 'https://example.org/a', meta: '{"title":"A"}' }],
    });

    expect(await receivePayload(payload)).toEqual([
        { kind: 'text', text: 'https://example.org/a', title: 'A' },
    ]);
});

test('clears a delivered share', async () => {
    await receivePayload({ text: 'See https://example.org/a' });

    expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('pinciteShareKey');
});

test('imports an iOS file from the app group', async () => {
    const file = { path: 'file:///group/1.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' };

    const items = await receivePayload(JSON.stringify({ files: [file] }));

    const [sourceUri, path] = jest.mocked(fileStorage.importFile).mock.lastCall!;
    expect(sourceUri).toBe(file.path);
    expect(items).toEqual([
        { kind: 'file', path, name: 'a.pdf', mimeType: 'application/pdf', sizeBytes: 9 },
    ]);
});

test('imports an Android file through its content URI', async () => {
    const file = {
        contentUri: 'content://downloads/7',
        filePath: '/storage/emulated/0/a.pdf',
        mimeType: 'application/pdf',
    };

    // The native module appends a ("type", "file") pair to a single file.
    await receivePayload({ files: [file, ['type', 'file']] });

    expect(jest.mocked(fileStorage.importFile).mock.calls).toEqual([
        [file.contentUri, expect.any(String)],
    ]);
});
