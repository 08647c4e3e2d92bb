import { AppState } from 'react-native';

import { getDocument, updateDocument } from '@/src/stores/useDocumentsStore';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    buildDocument,
    HttpError,
    installInMemoryApi,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';

import { startAutoSync } from './autoSync';
import { getBackoffMs } from './worker';

let api: InMemoryApi;
let services: FakeServices;
let stopAutoSync: () => void;

const changeAppState = async (state: 'active' | 'background') => {
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
    await jest.advanceTimersByTimeAsync(0);
};

const countSyncRequests = () => api.requests.filter(({ route }) => route === '/sync').length;

beforeEach(async () => {
    jest.useFakeTimers();
    ({ api, services } = await installInMemoryApi());
    api.account.documents.save(buildDocument({ id: 'paper' }));
    stopAutoSync = startAutoSync();
    await jest.advanceTimersByTimeAsync(0);
    api.requests.length = 0;
});

afterEach(() => {
    stopAutoSync();
    jest.useRealTimers();
});

test('pushes a burst of edits in one request', async () => {
    await updateDocument('paper', { title: 'A' });
    await updateDocument('paper', { title: 'AB' });

    await jest.advanceTimersByTimeAsync(1_000);

    expect(api.requests.filter(({ method }) => method === 'put')).toHaveLength(1);
});

test('syncs at once on reconnect', async () => {
    api.isOffline = true;
    services.network.setOnline(false);
    await updateDocument('paper', { title: 'Offline' });
    await jest.advanceTimersByTimeAsync(600_000);

    api.isOffline = false;
    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(api.account.documents.get('paper').title).toBe('Offline');
});

test('syncs on foreground', async () => {
    await changeAppState('background');
    api.account.documents.update('paper', { title: 'Remote' });

    await changeAppState('active');

    expect(getDocument('paper')?.title).toBe('Remote');
});

test('does not poll in the background', async () => {
    await changeAppState('background');
    api.requests.length = 0;

    await jest.advanceTimersByTimeAsync(600_000);

    expect(countSyncRequests()).toBe(0);
});

test('retries a failed push by itself', async () => {
    api.failNext('put', '/documents', new HttpError(503, 'unavailable'));
    await updateDocument('paper', { title: 'Retried' });

    await jest.advanceTimersByTimeAsync(3_000);

    expect(api.account.documents.get('paper').title).toBe('Retried');
});

test('polls while a document is processing, and then slows down', async () => {
    api.account.documents.update('paper', { processing: 'indexing' });
    await changeAppState('active');
    api.account.documents.update('paper', { processing: 'ready' });

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getDocument('paper')?.processing).toBe('ready');
    expect(countSyncRequests()).toBe(2);
});

test.each([
    [1, 2_000],
    [4, 16_000],
    [2_000, 300_000],
])('the backoff after %i failures is between half and all of %i ms', (failureCount, maxMs) => {
    expect(getBackoffMs(failureCount)).toBeGreaterThanOrEqual(maxMs / 2);
    expect(getBackoffMs(failureCount)).toBeLessThanOrEqual(maxMs);
});
