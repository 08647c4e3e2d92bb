import { TransferError } from '@/src/services/errors';
import { STALL_TIMEOUT_MS } from '@/src/sync/transferTracker';
import { installInMemoryApi } from '@/src/testing/inMemoryApi';

import { importLibraryFile } from './importRequests';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

test('an import times out when the server does not answer', async () => {
    const { services } = await installInMemoryApi();
    services.files.uploadFile.mockImplementation(
        (_path, { signal }) =>
            new Promise((_resolve, reject) =>
                signal?.addEventListener('abort', () => reject(new TransferError('aborted'))),
            ),
    );
    const file = { id: 'import-1', name: 'library.bib', path: 'library.bib' };

    const upload = importLibraryFile(file, undefined, new AbortController().signal);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(upload).rejects.toMatchObject({ code: 'timeout' });
});
