import AsyncStorage from '@react-native-async-storage/async-storage';
import { setCredentials } from '@/src/api/client';
import { restoreSession, signIn, useSessionStore } from '@/src/stores/useSessionStore';
import { closeUserData } from '@/src/sync/lifecycle';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { createFakeServices, type FakeServices } from '../fakeServices';
import { connectToApi } from './connect';
import { InMemoryApi } from './InMemoryApi';

export * from './builders';
export { defineRoute, HttpError } from './routing';
export type { InMemoryApi };

const resetMemory = async (): Promise<void> => {
    setCredentials(null);
    await closeUserData();
    useSessionStore.setState(useSessionStore.getInitialState());
    useSyncStore.setState(useSyncStore.getInitialState());
};

/** Drops everything in memory and starts from storage, as after the app was killed. */
export const restartApp = async (): Promise<void> => {
    await resetMemory();
    await restoreSession();
};

/**
 * Resets the device and connects it to a new API, signed in to `api.account` by default. No sync
 * timer runs: seed `api.account`'s tables, then await `syncEverything()`.
 */
export const installInMemoryApi = async ({ isSignedIn = true } = {}): Promise<{
    api: InMemoryApi;
    services: FakeServices;
}> => {
    await resetMemory();
    await AsyncStorage.clear();
    const api = new InMemoryApi();
    const services = createFakeServices();
    connectToApi(api, services);
    await (isSignedIn ? signIn(api.account) : restoreSession());
    return { api, services };
};
