import { renderHook } from '@testing-library/react-native';

import { syncEverything } from '@/src/sync/engine';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    buildDocument,
    HttpError,
    installInMemoryApi,
    restartApp,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';

import { deleteDocuments } from './useDocumentsStore';
import { downloadDocuments, removeDownloads, useDownload } from './useDownloadsStore';

const FILE_ROUTE = '/documents/{document_id}/file';

let api: InMemoryApi;
let services: FakeServices;

const getDownload = (documentId = 'paper') => {
    const { result, unmount } = renderHook(() => useDownload(documentId));
    unmount();
    return result.current;
};

const downloadAndSync = async (ids = ['paper']) => {
    await downloadDocuments(ids);
    await syncEverything();
};

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
    api.account.documents.save(buildDocument({ id: 'paper' }));
    api.account.documents.save(buildDocument({ id: 'other' }));
    await syncEverything();
});

test('a download requested offline finishes after a restart', async () => {
    api.isOffline = true;
    await downloadAndSync();
    await restartApp();
    expect(getDownload().status).toBe('queued');

    api.isOffline = false;
    await syncEverything();

    expect(getDownload().status).toBe('downloaded');
});

test('a new file version replaces the offline copy', async () => {
    await downloadAndSync();
    api.account.documents.update('paper', { fileVersion: 2 });

    await syncEverything();

    expect(getDownload().fileVersion).toBe(2);
    expect([...services.files.contents.keys()]).toEqual([getDownload().path]);
});

test('the old copy stays readable while the new version cannot be fetched', async () => {
    await downloadAndSync();
    api.account.documents.update('paper', { fileVersion: 2 });
    api.failNext('get', FILE_ROUTE, 'network');

    await syncEverything();

    expect(getDownload()).toMatchObject({ status: 'downloaded', fileVersion: 1 });
});

test('a failed download does not block the others', async () => {
    api.failNext('get', FILE_ROUTE, new HttpError(404, 'not_found'));

    await downloadAndSync(['paper', 'other']);

    expect([getDownload('paper').status, getDownload('other').status].sort()).toEqual([
        'downloaded',
        'failed',
    ]);
});

test('removing a download deletes its file', async () => {
    await downloadAndSync();

    await removeDownloads(['paper']);

    expect(getDownload().status).toBe('none');
    expect(services.files.contents.size).toBe(0);
});

test('a document that was just deleted keeps its copy for Undo', async () => {
    await downloadAndSync();

    await deleteDocuments(['paper']);
    await syncEverything();

    expect(services.files.contents.size).toBe(1);
});

test('a document that was deleted earlier loses its copy', async () => {
    await downloadAndSync();
    api.account.documents.update('paper', { deletedAt: '2025-01-07T09:00:00Z' });

    await syncEverything();

    expect(services.files.contents.size).toBe(0);
});

test('the download of a duplicate moves to the original', async () => {
    await downloadAndSync();
    api.account.documents.update('paper', {
        mergedIntoId: 'other',
        deletedAt: api.account.getTimestamp(),
    });

    await syncEverything();

    expect([getDownload('paper').status, getDownload('other').status]).toEqual([
        'none',
        'downloaded',
    ]);
});
