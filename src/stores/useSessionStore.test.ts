import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { countUnsyncedChanges, syncEverything } from '@/src/sync/engine';
import {
    buildDocument,
    installInMemoryApi,
    restartApp,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';

import { useAccountStore } from './useAccountStore';
import { documentTable, getDocument, updateDocument } from './useDocumentsStore';
import { downloadDocuments } from './useDownloadsStore';
import { runBackgroundSync, signIn, signOut, useSessionStore } from './useSessionStore';

const installWithDocument = async () => {
    const installation = await installInMemoryApi();
    installation.api.account.documents.save(buildDocument({ id: 'paper' }));
    await syncEverything();
    return installation;
};

const expireSession = async (api: InMemoryApi) => {
    api.account.isSessionValid = false;
    await syncEverything();
    await waitFor(() => expect(documentTable.getAll()).toEqual([]));
    api.account.isSessionValid = true;
};

test('starts signed in, with the library and the account, without a network', async () => {
    const { api } = await installWithDocument();
    api.isOffline = true;

    await restartApp();

    expect(useSessionStore.getState().status).toBe('signedIn');
    expect(getDocument('paper')).toBeDefined();
    expect(useAccountStore.getState().user).toEqual(api.account.user);
});

test('starts signed out when the secure store cannot be read', async () => {
    const { services } = await installInMemoryApi();
    jest.spyOn(services.secureStore, 'getItem').mockRejectedValue(new Error('Keystore failure'));

    await restartApp();

    expect(useSessionStore.getState().status).toBe('signedOut');
});

test('a 401 returns to sign-in', async () => {
    const { api, services } = await installWithDocument();

    await expireSession(api);

    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', isExpired: true });
    await waitFor(() => expect(services.secureStore.items.size).toBe(0));
});

test('an expired session keeps pending edits for the same user’s next sign-in', async () => {
    const { api } = await installWithDocument();
    await updateDocument('paper', { title: 'Edited' });
    await expireSession(api);

    await signIn(api.account);
    await syncEverything();

    expect(api.account.documents.get('paper').title).toBe('Edited');
});

test('another account sees nothing of an expired session', async () => {
    const { api } = await installWithDocument();
    await updateDocument('paper', { title: 'Edited' });
    await expireSession(api);

    await signIn(api.addAccount());

    expect(documentTable.getAll()).toEqual([]);
    expect(countUnsyncedChanges()).toBe(0);
});

test('sign-out clears the records, the files and the token', async () => {
    const { services } = await installWithDocument();
    await downloadDocuments(['paper']);
    await syncEverything();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(services.files.contents.size).toBe(0);
    expect(services.secureStore.items.size).toBe(0);
    expect(useAccountStore.getState().user).toBeNull();
});

test('sign-out revokes the session', async () => {
    const { api } = await installInMemoryApi();

    await signOut();

    await waitFor(() => expect(api.account.isSessionValid).toBe(false));
});

test('sign-out during a sync leaves nothing in storage', async () => {
    const { api } = await installInMemoryApi();
    api.account.documents.save(buildDocument());

    await Promise.all([syncEverything(), signOut()]);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('the background task pushes pending edits', async () => {
    const { api } = await installWithDocument();
    await updateDocument('paper', { year: 1999 });

    await runBackgroundSync();

    expect(api.account.documents.get('paper').year).toBe(1999);
});
