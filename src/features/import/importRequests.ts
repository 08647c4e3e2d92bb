import { ApiError, parseErrorResponse, toApiError } from '@/src/api/ApiError';
import { getApiUrl, getAuthHeaders, requestApi, runRequest } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';
import { sanitizeFileName } from '@/src/services/fileNames';
import { getServices } from '@/src/services/registry';
import { resolveCollectionId } from '@/src/stores/useCollectionsStore';
import { requestSync, syncNow } from '@/src/sync/engine';
import { getUserFilePath } from '@/src/sync/lifecycle';
import { createTransferTracker } from '@/src/sync/transferTracker';
import { createId } from '@/src/utils/ids';

export const MAX_IMPORT_SIZE_BYTES = 30 * 1024 * 1024;

export type LibraryImport = Schemas['ImportResponse'];
export type SkippedEntry = Schemas['SkippedEntry'];

export interface LibraryFile {
    /** Also the import's id, so that sending the file again imports nothing twice. */
    id: string;
    name: string;
    path: string;
}

/** Its stall timeout also gives the server 60 s to answer after the last byte. */
const importTracker = createTransferTracker();

export const useImportProgress = importTracker.useProgress;

const deleteLibraryFiles = (): Promise<void> =>
    getServices().files.deleteDirectory(getUserFilePath('import'));

/** Resolves to `null` if the user cancels. Phones know no MIME type for .bib and .ris files. */
export const pickLibraryFile = async (): Promise<LibraryFile | null> => {
    const { documentPicker, files } = getServices();
    const [file] = await documentPicker.pickFiles({ mimeTypes: ['*/*'], allowMultiple: false });
    if (!file) return null;
    if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) throw new ApiError('import_file_too_large');
    const path = getUserFilePath(`import/${sanitizeFileName(file.name)}`);
    await deleteLibraryFiles();
    await files.importFile(file.uri, path);
    return { id: createId(), name: file.name, path };
};

const uploadLibraryFile = (
    file: LibraryFile,
    fields: Record<string, string>,
    signal: AbortSignal,
) =>
    runRequest('post', '/imports', async () => {
        const { status, body } = await importTracker.track(file.id, signal, (controls) =>
            getServices().files.uploadFile(file.path, {
                ...controls,
                method: 'POST',
                url: getApiUrl('/imports'),
                headers: getAuthHeaders(),
                mimeType: 'text/plain',
                fields,
            }),
        );
        if (status >= 300) throw parseErrorResponse(status, body);
    });

/** Rejects with `ApiError`; `cancelled` only if `signal` aborted. */
export const importLibraryFile = async (
    file: LibraryFile,
    collectionId: string | undefined,
    signal: AbortSignal,
): Promise<void> => {
    try {
        // The server ignores a collection that it has not received yet.
        if (collectionId) await syncNow();
        const collectionField = collectionId && { collectionId: resolveCollectionId(collectionId) };
        await uploadLibraryFile(file, { id: file.id, ...collectionField }, signal);
    } catch (error) {
        const apiError = toApiError(error);
        const hasStalled = apiError.code === 'cancelled' && !signal.aborted;
        throw hasStalled ? new ApiError('timeout') : apiError;
    }
    requestSync();
    await deleteLibraryFiles();
};

export const fetchRecentImports = async (): Promise<LibraryImport[]> =>
    (await requestApi('get', '/imports')).items;

export const fetchImport = (importId: string): Promise<LibraryImport> =>
    requestApi('get', '/imports/{import_id}', { path: { import_id: importId } });

export const fetchSkippedEntries = async (importId: string): Promise<SkippedEntry[]> => {
    const path = { import_id: importId };
    return (await requestApi('get', '/imports/{import_id}/skipped-entries', { path })).items;
};
