import { TransferError } from '@/src/services/errors';
import { countUnsyncedChanges, syncEverything } from '@/src/sync/engine';
import { STALL_TIMEOUT_MS } from '@/src/sync/transferTracker';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    buildDocument,
    HttpError,
    installInMemoryApi,
    restartApp,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';

import { MAX_SERVER_ERROR_COUNT, uploadTable, uploadWorker } from './uploadQueue';
import { createCollection } from './useCollectionsStore';
import { deleteDocuments, documentTable, getDocument } from './useDocumentsStore';
import { useDownloadsStore } from './useDownloadsStore';
import {
    enqueueAttachment,
    enqueueFile,
    enqueueLink,
    MAX_FILE_SIZE_BYTES,
    removeUpload,
    retryUpload,
} from './useUploadsStore';

let api: InMemoryApi;
let services: FakeServices;

const FILE = { uri: 'naps', name: 'naps.pdf', sizeBytes: 1_000, source: 'upload' } as const;

const runQueue = () => Promise.allSettled([uploadWorker.run()]);

/** Makes the next upload hang until it is aborted. Resolves when that upload has started. */
const stallNextUpload = () =>
    new Promise<void>((notifyStarted) => {
        services.files.uploadFile.mockImplementationOnce((_, { signal }) => {
            notifyStarted();
            return new Promise((_resolve, reject) =>
                signal?.addEventListener('abort', () => reject(new TransferError('aborted'))),
            );
        });
    });

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
});

afterEach(() => jest.useRealTimers());

test('an uploaded file becomes a document with the job’s id', async () => {
    const id = await enqueueFile(FILE);
    await runQueue();

    expect(getDocument(id)).toMatchObject({ title: 'naps', processing: 'queued' });
    expect(uploadTable.getAll()).toEqual([]);
});

test('the uploaded file stays as the offline copy', async () => {
    const id = await enqueueFile(FILE);
    await syncEverything();

    expect([...services.files.contents.keys()]).toEqual([
        useDownloadsStore.getState().records.get(id)?.path,
    ]);
    expect(services.files.downloadFile).not.toHaveBeenCalled();
});

test('sends no title unless the user chose one', async () => {
    await enqueueFile({ ...FILE, title: '  ' });
    await runQueue();

    expect(api.requests[0].multipart?.fields).not.toHaveProperty('title');
});

test('an oversized file creates no job', async () => {
    const enqueueing = enqueueFile({ ...FILE, sizeBytes: MAX_FILE_SIZE_BYTES + 1 });

    await expect(enqueueing).rejects.toMatchObject({ code: 'file_too_large' });
    expect(uploadTable.getAll()).toEqual([]);
    expect(services.files.contents.size).toBe(0);
});

test('a link saved offline survives a restart', async () => {
    api.isOffline = true;
    const id = await enqueueLink({ url: 'https://example.org/naps', source: 'link' });
    await restartApp();
    expect(countUnsyncedChanges()).toBe(1);

    api.isOffline = false;
    await syncEverything();

    expect(getDocument(id)).toMatchObject({ source: 'link', url: 'https://example.org/naps' });
});

test('a retry after a lost response makes no duplicate', async () => {
    api.failNext('post', '/documents', 'lostResponse');
    await enqueueFile(FILE);
    await runQueue();

    await syncEverything();

    expect(api.account.documents.getAll()).toHaveLength(1);
    expect(uploadTable.getAll()).toEqual([]);
});

test('a file that was deleted and added again offline stays in the library', async () => {
    const deletedId = await enqueueFile(FILE);
    await syncEverything();
    api.isOffline = true;
    await deleteDocuments([deletedId]);
    const addedId = await enqueueFile(FILE);
    await runQueue();

    api.isOffline = false;
    await runQueue();
    await syncEverything();

    expect(documentTable.getAll().map(({ id }) => id)).toEqual([addedId]);
});

test('a file goes into a collection that was created offline', async () => {
    api.isOffline = true;
    const collectionId = await createCollection('Thesis');
    const id = await enqueueFile({ ...FILE, collectionId });
    api.isOffline = false;

    await runQueue();
    await syncEverything();

    expect(api.account.documents.get(id).collectionIds).toEqual([collectionId]);
});

test('a rejected file does not block the next one', async () => {
    api.failNext('post', '/documents', new HttpError(415, 'not_a_pdf'));
    const rejectedId = await enqueueFile(FILE);
    const acceptedId = await enqueueFile({ ...FILE, uri: 'spindles' });

    await runQueue();

    expect(uploadTable.get(rejectedId)).toMatchObject({ state: 'failed', errorCode: 'not_a_pdf' });
    expect(getDocument(acceptedId)).toBeDefined();
});

test('repeated server errors fail the job until the user retries', async () => {
    const errors = Array.from(
        { length: MAX_SERVER_ERROR_COUNT },
        () => new HttpError(500, 'internal'),
    );
    errors.forEach((error) => api.failNext('post', '/documents', error));
    const id = await enqueueFile(FILE);
    for (let runIndex = 0; runIndex < errors.length; runIndex += 1) await runQueue();
    expect(uploadTable.get(id)?.state).toBe('failed');

    await retryUpload(id);
    await runQueue();

    expect(getDocument(id)).toBeDefined();
});

test('connection errors never fail the job', async () => {
    api.isOffline = true;
    const id = await enqueueFile(FILE);

    for (let runIndex = 0; runIndex <= MAX_SERVER_ERROR_COUNT; runIndex += 1) await runQueue();

    expect(uploadTable.get(id)?.state).toBe('pending');
});

test('a stalled upload is aborted and sent again', async () => {
    jest.useFakeTimers();
    const hasStarted = stallNextUpload();
    const id = await enqueueFile(FILE);
    await hasStarted;

    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    await runQueue();

    expect(getDocument(id)).toBeDefined();
});

test('cancelling aborts the upload and deletes its file', async () => {
    const hasStarted = stallNextUpload();
    const id = await enqueueFile(FILE);
    await hasStarted;

    await removeUpload(id);
    await runQueue();

    expect(api.account.documents.getAll()).toEqual([]);
    expect(services.files.contents.size).toBe(0);
});

test('an attachment replaces the file of its document', async () => {
    api.account.documents.save(buildDocument({ id: 'paper', isAbstractOnly: true }));

    await enqueueAttachment('paper', FILE);
    await runQueue();

    expect(getDocument('paper')).toMatchObject({ isAbstractOnly: false, fileVersion: 2 });
});
