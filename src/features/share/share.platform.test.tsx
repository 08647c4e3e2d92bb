import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SharedItem } from '@/src/services/types';
import { createCollection } from '@/src/stores/useCollectionsStore';
import { signIn, useSessionStore } from '@/src/stores/useSessionStore';
import { MAX_FILE_SIZE_BYTES } from '@/src/stores/useUploadsStore';
import { syncEverything } from '@/src/sync/engine';
import type { FakeServices } from '@/src/testing/fakeServices';
import { installInMemoryApi, type InMemoryApi } from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import ShareTargetScreen from './screens/ShareTargetScreen';
import { useShareEffects } from './useShareEffects';
import { useShareInbox } from './useShareInbox';
import { MAX_SHARE_COUNT, useSharesStore } from './useSharesStore';

const LINK: SharedItem = { kind: 'text', text: 'Read https://example.org/naps', title: 'Naps' };

let api: InMemoryApi;
let services: FakeServices;

const SignedInContent = () => {
    useShareEffects();
    return <ShareTargetScreen />;
};

const TestApp = () => {
    useShareInbox();
    return useSessionStore(({ status }) => status === 'signedIn') && <SignedInContent />;
};

const startApp = async () => {
    const view = renderWithProviders(<TestApp />);
    await flushUpdates();
    return view;
};

const shareItem = (item: SharedItem) => act(async () => services.shareIntent.emit(item));

const shareFile = async (name: string, content: string, sizeBytes = content.length) => {
    const path = `shared/${name}`;
    await services.files.writeText(path, content);
    await shareItem({ kind: 'file', path, name, mimeType: 'application/octet-stream', sizeBytes });
};

const saveAndSync = async () => {
    await pressButton('Save');
    await act(syncEverything);
    await act(syncEverything);
};

beforeEach(() => void useSharesStore.setState({ shares: [] }));

describe('signed in', () => {
    let view: Awaited<ReturnType<typeof startApp>>;

    beforeEach(async () => {
        ({ api, services } = await installInMemoryApi());
        view = await startApp();
    });

    test('a share opens the share target', async () => {
        await shareItem(LINK);

        expect(view.getCurrentRoute().name).toBe('ShareTarget');
    });

    test('saves the URL in a shared text with its title and collection', async () => {
        const collectionId = await act(() => createCollection('Thesis'));
        await shareItem(LINK);
        fireEvent.changeText(screen.getByLabelText('Title'), 'Nap study');
        await pressButton('Thesis');

        await saveAndSync();

        expect(api.account.documents.getAll()).toMatchObject([
            { url: 'https://example.org/naps', title: 'Nap study', collectionIds: [collectionId] },
        ]);
    });

    test('saves the PDFs among several files, whatever their MIME type', async () => {
        await shareFile('naps.pdf', '%PDF-1.7 naps');
        await shareFile('slides.pdf', 'Slides');
        await shareFile('spindles.pdf', '%PDF-1.7 spindles');

        await saveAndSync();

        const titles = api.account.documents.getAll().map(({ title }) => title);
        expect(titles.sort()).toEqual(['naps', 'spindles']);
    });

    test('rejects an oversized PDF and deletes it', async () => {
        await shareFile('atlas.pdf', '%PDF-1.7', MAX_FILE_SIZE_BYTES + 1);

        expect(screen.getByText(/larger than the 100 MB limit/)).toBeTruthy();
        expect(services.files.contents.size).toBe(0);
    });

    test('offers no Save for text without a link', async () => {
        await shareItem({ kind: 'text', text: 'Read the nap paper', title: null });

        expect(screen.getByText(/has no link/)).toBeTruthy();
        expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    });

    test('Cancel deletes the shared file', async () => {
        await shareFile('naps.pdf', '%PDF-1.7');

        await pressButton('Cancel');

        expect(services.files.contents.size).toBe(0);
    });

    test('refuses a share beyond the limit', async () => {
        await act(async () => {
            for (let count = 0; count <= MAX_SHARE_COUNT; count += 1) {
                services.shareIntent.emit(LINK);
            }
        });

        expect(useSharesStore.getState().shares).toHaveLength(MAX_SHARE_COUNT);
    });
});

describe('signed out', () => {
    beforeEach(async () => {
        ({ api, services } = await installInMemoryApi({ isSignedIn: false }));
    });

    test('a share waits for sign-in', async () => {
        const { getCurrentRoute } = await startApp();
        await shareItem(LINK);
        expect(screen.getByText('Sign in to save what you shared.')).toBeTruthy();

        await act(() => signIn(api.account));

        expect(getCurrentRoute().name).toBe('ShareTarget');
    });

    test('a share on a cold start joins those of an earlier launch', async () => {
        const shares = [{ id: 'earlier', kind: 'link', name: 'Spindles', url: 'example.org' }];
        await AsyncStorage.setItem('shares', JSON.stringify({ state: { shares }, version: 0 }));

        renderWithProviders(<TestApp />);
        await shareItem(LINK);

        const names = useSharesStore.getState().shares.map(({ name }) => name);
        expect(names).toEqual(['Spindles', 'Naps']);
    });
});
