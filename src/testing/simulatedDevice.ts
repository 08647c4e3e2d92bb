import type { InMemoryApi } from './inMemoryApi';

/* eslint-disable @typescript-eslint/no-require-imports -- isolateModules only sees require() */
const requireAppModules = () => ({
    storage:
        require('@react-native-async-storage/async-storage') as typeof import('@react-native-async-storage/async-storage').default,
    ...(require('./inMemoryApi') as typeof import('./inMemoryApi')),
    ...(require('./inMemoryApi/connect') as typeof import('./inMemoryApi/connect')),
    ...(require('../sync/engine') as typeof import('../sync/engine')),
    ...(require('../stores/uploadQueue') as typeof import('../stores/uploadQueue')),
    ...(require('../stores/useCollectionsStore') as typeof import('../stores/useCollectionsStore')),
    ...(require('../stores/useDocumentsStore') as typeof import('../stores/useDocumentsStore')),
    ...(require('../stores/useHighlightsStore') as typeof import('../stores/useHighlightsStore')),
    ...(require('../stores/useSessionStore') as typeof import('../stores/useSessionStore')),
    ...(require('../stores/useUploadsStore') as typeof import('../stores/useUploadsStore')),
});
/* eslint-enable @typescript-eslint/no-require-imports */

/** Loads a separate instance of the app's stores, with its own storage and services. */
export const createSimulatedDevice = () => {
    let app!: ReturnType<typeof requireAppModules>;
    jest.isolateModules(() => {
        app = requireAppModules();
    });

    let remainingWriteCount = Infinity;
    const limitWrites = <Items>(write: (items: Items) => Promise<void>) => {
        return async (items: Items): Promise<void> => {
            remainingWriteCount -= 1;
            if (remainingWriteCount < 0) throw new Error('The simulated device has been killed');
            await write(items);
        };
    };
    Object.assign(app.storage, {
        multiSet: limitWrites(app.storage.multiSet),
        multiRemove: limitWrites(app.storage.multiRemove),
    });

    return {
        ...app,
        /** Wipes the device and signs in to `api`, which other devices may share. */
        install: async (api: InMemoryApi): Promise<void> => {
            const { services } = await app.installInMemoryApi({ isSignedIn: false });
            app.connectToApi(api, services);
            await app.signIn(api.account);
        },
        /** Starts a sync, stores only its first `writeCount` writes, and restarts the app. */
        killDuringSync: async (writeCount: number): Promise<void> => {
            remainingWriteCount = writeCount;
            await app.syncEverything();
            remainingWriteCount = Infinity;
            await app.restartApp();
        },
    };
};

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;
