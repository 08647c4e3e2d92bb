import AsyncStorage from '@react-native-async-storage/async-storage';

import {
    collectionTable,
    createCollection,
    deleteCollection,
    renameCollection,
} from '@/src/stores/useCollectionsStore';
import {
    addToCollection,
    deleteDocuments,
    documentTable,
    getDocument,
    restoreDocuments,
    updateDocument,
} from '@/src/stores/useDocumentsStore';
import { createHighlight, highlightTable, updateHighlight } from '@/src/stores/useHighlightsStore';
import {
    buildCollection,
    buildDocument,
    buildHighlight,
    defineRoute,
    HttpError,
    installInMemoryApi,
    restartApp,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';

import { countUnsyncedChanges, syncEverything, syncNow } from './engine';
import { useSyncStore } from './useSyncStore';

let api: InMemoryApi;

const addHighlight = (documentId = 'paper') => createHighlight(buildHighlight({ documentId }));

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    api.account.documents.save(buildDocument({ id: 'paper' }));
    api.account.highlights.save(buildHighlight({ id: 'mark', documentId: 'paper' }));
    await syncEverything();
});

describe('pull', () => {
    test('a sync with no changes is one request', async () => {
        await restartApp();
        api.requests.length = 0;

        await syncEverything();

        expect(api.requests.map(({ route }) => route)).toEqual(['/sync']);
    });

    test('follows the cursor over several pages', async () => {
        Array.from({ length: 1_200 }, () => api.account.documents.save(buildDocument()));

        await syncNow();

        expect(documentTable.getAll()).toHaveLength(1_201);
    });

    test('a tombstone removes the record from storage', async () => {
        api.account.highlights.update('mark', { deletedAt: api.account.getTimestamp() });

        await syncNow();

        expect((await AsyncStorage.getAllKeys()).filter((key) => key.endsWith('/mark'))).toEqual(
            [],
        );
    });

    test('a table that fails does not stop the others', async () => {
        api.account.documents.update('paper', { title: 'Remote' });
        api.failNext('get', '/collections', new HttpError(500, 'internal'));

        await expect(syncNow()).rejects.toMatchObject({ status: 500 });

        expect(getDocument('paper')?.title).toBe('Remote');
        expect(useSyncStore.getState().error?.status).toBe(500);
    });

    test('a stale response outside sync does not replace a pulled record', async () => {
        await documentTable.saveServerRecord(buildDocument({ id: 'paper', processing: 'queued' }));

        expect(getDocument('paper')?.processing).toBe('ready');
    });
});

describe('push', () => {
    test('one edit writes one record', async () => {
        const multiSet = jest.mocked(AsyncStorage.multiSet).mockClear();

        await updateHighlight('mark', { note: 'Check the sample size' });

        expect(multiSet.mock.calls.flatMap(([pairs]) => pairs)).toHaveLength(1);
    });

    test('sends only the changed fields of a document', async () => {
        await updateDocument('paper', { year: 2020 });

        await syncNow();

        expect(api.requests.find(({ method }) => method === 'put')?.body).toEqual({
            items: [{ id: 'paper', year: 2020, updatedAt: expect.any(String) }],
        });
    });

    test('keeps an edit that is made while the previous one is in flight', async () => {
        await updateHighlight('mark', { note: 'First' });
        const dispatch = api.dispatch.bind(api);
        jest.spyOn(api, 'dispatch').mockImplementation(async (request) => {
            const isFirstPush =
                request.method === 'put' && highlightTable.get('mark')?.note === 'First';
            if (isFirstPush) await updateHighlight('mark', { note: 'Second' });
            return dispatch(request);
        });

        await syncNow();

        expect(api.account.highlights.get('mark').note).toBe('Second');
    });

    test('keeps a paper in a collection that is created while another edit is in flight', async () => {
        await updateDocument('paper', { year: 2020 });
        const dispatch = api.dispatch.bind(api);
        jest.spyOn(api, 'dispatch').mockImplementation(async (request) => {
            if (request.method === 'put' && collectionTable.getAll().length === 0) {
                await addToCollection(['paper'], await createCollection('Thesis'));
            }
            return dispatch(request);
        });

        await syncNow();

        expect(api.account.documents.get('paper').collectionIds).toHaveLength(1);
    });

    test('keeps a new collection that takes the name of a deleted one', async () => {
        api.account.collections.save(buildCollection({ id: 'deleted', name: 'Thesis' }));
        await syncNow();
        const newId = await createCollection('Thesis 2');
        await deleteCollection('deleted');
        await renameCollection(newId, 'Thesis');

        await syncNow();

        expect(collectionTable.getAll()).toMatchObject([{ id: newId, name: 'Thesis' }]);
    });

    test('an offline deletion stays deleted when the server has changed the document', async () => {
        await deleteDocuments(['paper']);
        api.account.documents.update('paper', {
            title: 'Remote',
            updatedAt: '2099-01-01T00:00:00Z',
        });
        await restartApp();

        await syncNow();

        expect(getDocument('paper')).toBeUndefined();
        expect(api.account.documents.get('paper').deletedAt).not.toBeNull();
    });

    test('restores a document whose deletion has been synced', async () => {
        await deleteDocuments(['paper']);
        await syncNow();

        await restoreDocuments(['paper']);
        await syncNow();

        expect(api.account.documents.get('paper').deletedAt).toBeNull();
    });

    test('splits a batch that the server refuses as too large', async () => {
        api.use(
            defineRoute('put', '/highlights', ({ body: { items } }) => {
                if (items.length > 1) throw new HttpError(413, 'request_too_large');
                return {
                    results: [
                        { id: items[0].id, status: 'applied' as const, record: null, error: null },
                    ],
                };
            }),
        );
        await Promise.all([addHighlight(), addHighlight(), addHighlight()]);

        await syncNow();

        expect(countUnsyncedChanges()).toBe(0);
    });
});

describe('a rejected edit', () => {
    let rejectedId: string;

    beforeEach(async () => {
        rejectedId = (await addHighlight('unknown-paper')).id;
        await updateHighlight('mark', { note: 'Valid' });
        await syncNow();
    });

    test('does not block the other edits', () => {
        expect(api.account.highlights.get('mark').note).toBe('Valid');
    });

    test('stays on the device with its error code', () => {
        expect(highlightTable.get(rejectedId)).toBeDefined();
        expect(highlightTable.useStore.getState().pending.get(rejectedId)).toEqual({
            errorCode: 'not_found',
        });
    });

    test('is sent again after a retry', async () => {
        api.account.documents.save(buildDocument({ id: 'unknown-paper' }));

        await highlightTable.retryRejectedEdits();
        await syncNow();

        expect(api.account.highlights.find(rejectedId)).toBeDefined();
    });

    test('can be discarded', async () => {
        await highlightTable.discardRejectedEdits();

        expect(highlightTable.get(rejectedId)).toBeUndefined();
    });
});

describe('merges', () => {
    const mergePaper = () => {
        api.account.documents.save(buildDocument({ id: 'original', collectionIds: ['kept'] }));
        api.account.collections.save(buildCollection({ id: 'kept', name: 'Kept' }));
        api.account.documents.update('paper', {
            mergedIntoId: 'original',
            deletedAt: api.account.getTimestamp(),
        });
    };

    test('a merged id resolves to the original', async () => {
        mergePaper();

        await syncNow();

        expect(getDocument('paper')?.id).toBe('original');
    });

    test('a pending highlight moves to the original, to be located by its text', async () => {
        const { id } = await addHighlight();
        mergePaper();

        await syncNow();

        expect(api.account.highlights.get(id)).toMatchObject({
            documentId: 'original',
            fileVersion: 0,
        });
    });

    test('a pending collection is added to the original’s collections', async () => {
        const collectionId = await createCollection('Thesis');
        await addToCollection(['paper'], collectionId);
        mergePaper();

        await syncNow();

        expect(api.account.documents.get('original').collectionIds).toEqual(['kept', collectionId]);
    });

    test('a pending deletion of the duplicate does not delete the original', async () => {
        await deleteDocuments(['paper']);
        mergePaper();

        await syncNow();

        expect(getDocument('original')).toBeDefined();
    });
});
