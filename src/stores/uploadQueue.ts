import { ApiError, toApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import { replaceDocumentFile, uploadDocument } from '@/src/api/documentFiles';
import type { TransferControls } from '@/src/api/documentFiles';
import type { Document } from '@/src/api/types';
import { getServices } from '@/src/services/registry';
import { registerTransferQueue, syncRecords } from '@/src/sync/engine';
import { getUserFilePath } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';
import { createTransferTracker } from '@/src/sync/transferTracker';
import { createWorker, reportUnexpectedError } from '@/src/sync/worker';
import { collectionTable, resolveCollectionId } from './useCollectionsStore';
import {
    addToCollection,
    documentTable,
    hasPendingDeletion,
    resolveDocumentId,
} from './useDocumentsStore';
import { adoptUploadedFile } from './useDownloadsStore';

/** Server errors after which a job waits for the user. Connection errors never count. */
export const MAX_SERVER_ERROR_COUNT = 5;

export type UploadPayload =
    | { kind: 'file'; localPath: string; source: 'upload' | 'scan' }
    | { kind: 'link'; url: string; source: 'link' | 'search' }
    | { kind: 'attachment'; localPath: string; documentId: string };

export type UploadJob = UploadPayload & {
    /** Also the id of the document that a file or a link becomes. */
    id: string;
    /** The file name or URL, shown when there is no `title`. */
    name: string;
    title?: string;
    collectionId?: string;
    createdAt: string;
    attempts: number;
    serverErrorCount: number;
    /** A `done` job is kept only to tell the user about `duplicateOfId`. */
    state: 'pending' | 'sending' | 'done' | 'failed';
    errorCode?: string;
    duplicateOfId?: string;
};

export const uploadTable = createLocalTable<UploadJob>('uploads');
export const uploadTracker = createTransferTracker();

export const getJobDirectory = (jobId: string): string => getUserFilePath(`uploads/${jobId}`);

/** Does nothing if the user has cancelled the job. */
export const updateJob = async (
    id: string,
    changes: Partial<Omit<UploadJob, keyof UploadPayload>>,
): Promise<void> => {
    const job = uploadTable.get(id);
    if (job) await uploadTable.save({ ...job, ...changes });
};

const sendJob = async (job: UploadJob, controls: TransferControls): Promise<Document> => {
    if (job.kind === 'link') {
        const body = { id: job.id, url: job.url, source: job.source, title: job.title };
        return requestApi('post', '/documents/link', { body, signal: controls.signal });
    }
    if ((await getServices().files.getSize(job.localPath)) === null) {
        throw new ApiError('file_missing');
    }
    return job.kind === 'file'
        ? uploadDocument(job.localPath, job, controls)
        : replaceDocumentFile(job.localPath, resolveDocumentId(job.documentId), controls);
};

/** Each step can be repeated, because the app may be killed before the job is removed. */
const completeJob = async (job: UploadJob, document: Document): Promise<void> => {
    const { files } = getServices();
    const isDuplicate = job.kind !== 'attachment' && document.id !== job.id;
    await documentTable.saveServerRecord(document);

    // Filing is a separate edit: the collection may not have reached the server yet.
    if (job.collectionId && collectionTable.get(resolveCollectionId(job.collectionId))) {
        await addToCollection([document.id], job.collectionId);
    }
    if (job.kind === 'file' && !isDuplicate && (await files.getSize(job.localPath)) !== null) {
        await adoptUploadedFile(job.id, job.localPath);
    }
    await files.deleteDirectory(getJobDirectory(job.id));
    if (isDuplicate) await updateJob(job.id, { state: 'done', duplicateOfId: document.id });
    else await uploadTable.remove(job.id);
};

/** The server would take a paper that is added again for a duplicate of the one being deleted. */
const pushPendingDeletions = async (): Promise<void> => {
    if (!hasPendingDeletion()) return;
    await Promise.allSettled([syncRecords()]);
    if (hasPendingDeletion()) throw new ApiError('network');
};

const runJob = async (job: UploadJob, userSignal: AbortSignal): Promise<void> => {
    await pushPendingDeletions();
    if (!uploadTable.get(job.id)) return;
    await updateJob(job.id, { state: 'sending', attempts: job.attempts + 1 });
    // After a lost response, sync may have brought the document already.
    const document =
        documentTable.getIncludingDeleted(job.id) ??
        (await uploadTracker.track(job.id, userSignal, (controls) => sendJob(job, controls)));
    await completeJob(job, document);
};

const recordFailure = (job: UploadJob, error: ApiError): Promise<void> => {
    const isServerError = error.status !== null && error.status >= 500;
    const serverErrorCount = job.serverErrorCount + (isServerError ? 1 : 0);
    return error.isTransient && serverErrorCount < MAX_SERVER_ERROR_COUNT
        ? updateJob(job.id, { state: 'pending', serverErrorCount })
        : updateJob(job.id, { state: 'failed', errorCode: error.code });
};

/**
 * Jobs with fewer attempts go first, so that one that keeps timing out cannot block the others. A
 * `sending` job was interrupted by the app's termination.
 */
const findNextJob = (skippedIds: Set<string>): UploadJob | undefined =>
    uploadTable
        .getAll()
        .filter(({ id, state }) => ['pending', 'sending'].includes(state) && !skippedIds.has(id))
        .sort((a, b) => a.attempts - b.attempts || a.createdAt.localeCompare(b.createdAt))[0];

export const uploadWorker = createWorker(async (userSignal) => {
    const skippedIds = new Set<string>();
    let transientError: ApiError | null = null;
    for (;;) {
        const job = findNextJob(skippedIds);
        if (!job || userSignal.aborted) break;
        try {
            await runJob(job, userSignal);
        } catch (error) {
            if (userSignal.aborted) break;
            reportUnexpectedError(error);
            const apiError = toApiError(error);
            await recordFailure(job, apiError);
            if (uploadTable.get(job.id)?.state !== 'pending') continue;
            transientError = apiError;
            if (apiError.isConnectionError || apiError.status === 429) break;
            skippedIds.add(job.id);
        }
    }
    if (transientError) throw transientError;
});

registerTransferQueue({
    worker: uploadWorker,
    countPending: () => uploadTable.getAll().filter(({ state }) => state !== 'done').length,
});
