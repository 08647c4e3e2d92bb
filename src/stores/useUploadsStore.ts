import { ApiError } from '@/src/api/ApiError';
import { sanitizeFileName } from '@/src/services/fileNames';
import { getServices } from '@/src/services/registry';
import { getTimestamp } from '@/src/sync/clock';
import { createId } from '@/src/utils/ids';
import { memoizeByReference } from '@/src/utils/memoize';
import {
    getJobDirectory,
    updateJob,
    uploadTable,
    uploadTracker,
    uploadWorker,
    type UploadJob,
    type UploadPayload,
} from './uploadQueue';

export type { UploadJob };

export const MAX_FILE_SIZE_BYTES = 100 * 1024 * 1024;
export const MAX_TITLE_LENGTH = 1_000;

/** A temporary file at `uri`, or a `FileStorage` file at `path`. The queue takes either over. */
export type UploadFile = { name: string; sizeBytes: number } & ({ uri: string } | { path: string });

interface UploadDetails {
    /** Set only if the user chose it: the server then keeps it instead of the paper's own. */
    title?: string;
    collectionId?: string;
}

export const useUploadsStore = uploadTable.useStore;

export const useUploadProgress = uploadTracker.useProgress;

const sortNewestFirst = memoizeByReference((records: ReadonlyMap<string, UploadJob>) =>
    [...records.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
);

export const useUploadJobs = (): UploadJob[] =>
    useUploadsStore(({ records }) => sortNewestFirst(records));

/** The stored file keeps its name, which the server uses when the paper has no readable title. */
const storeFile = async (jobId: string, file: UploadFile): Promise<string> => {
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) throw new ApiError('file_too_large');
    const fileName = sanitizeFileName(`${file.name.replace(/\.pdf$/i, '')}.pdf`);
    const localPath = `${getJobDirectory(jobId)}/${fileName}`;
    const { files } = getServices();
    if ('uri' in file) await files.importFile(file.uri, localPath);
    else await files.moveFile(file.path, localPath);
    return localPath;
};

const addJob = async (
    id: string,
    payload: UploadPayload,
    { name, title, collectionId }: UploadDetails & { name: string },
): Promise<string> => {
    await uploadTable.save({
        ...payload,
        id,
        name,
        title: [...(title?.trim() ?? '')].slice(0, MAX_TITLE_LENGTH).join('') || undefined,
        collectionId,
        createdAt: getTimestamp(),
        attempts: 0,
        serverErrorCount: 0,
        state: 'pending',
    });
    uploadWorker.start();
    return id;
};

/** Resolves to the job's id once it is stored. Rejects with `file_too_large` before any job exists. */
export const enqueueFile = async (
    file: UploadFile & UploadDetails & { source: 'upload' | 'scan' },
): Promise<string> => {
    const id = createId();
    const localPath = await storeFile(id, file);
    return addJob(id, { kind: 'file', localPath, source: file.source }, file);
};

export const enqueueLink = (
    link: UploadDetails & { url: string; source: 'link' | 'search' },
): Promise<string> =>
    addJob(
        createId(),
        { kind: 'link', url: link.url, source: link.source },
        { ...link, name: link.url },
    );

/** Replaces the file of `documentId`, typically an abstract, with the full PDF. */
export const enqueueAttachment = async (documentId: string, file: UploadFile): Promise<string> => {
    const id = createId();
    const localPath = await storeFile(id, file);
    return addJob(id, { kind: 'attachment', localPath, documentId }, { name: file.name });
};

export const retryUpload = async (jobId: string): Promise<void> => {
    await updateJob(jobId, { state: 'pending', serverErrorCount: 0, errorCode: undefined });
    uploadWorker.start();
};

/** Cancels or dismisses a job and deletes its file. */
export const removeUpload = async (jobId: string): Promise<void> => {
    const directory = getJobDirectory(jobId);
    const removal = uploadTable.remove(jobId);
    uploadTracker.cancel(jobId);
    await removal;
    await getServices().files.deleteDirectory(directory);
};
