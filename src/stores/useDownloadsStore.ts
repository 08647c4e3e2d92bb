import { create } from 'zustand';
import { toApiError } from '@/src/api/ApiError';
import { downloadDocumentFile } from '@/src/api/documentFiles';
import type { Document } from '@/src/api/types';
import { getServices } from '@/src/services/registry';
import { getServerTimeMs } from '@/src/sync/clock';
import { registerTransferQueue } from '@/src/sync/engine';
import { getUserFilePath, onUserClosed } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';
import { createTransferTracker } from '@/src/sync/transferTracker';
import { createWorker } from '@/src/sync/worker';
import { documentTable, resolveDocumentId, useDocumentsStore } from './useDocumentsStore';

/** A deleted document keeps its offline copy this long, so that Undo also works offline. */
const DELETED_COPY_RETENTION_MS = 60_000;

/** A document that the user keeps offline. `id` is the document's. */
export interface Download {
    id: string;
    /** A `FileStorage` path, or `null` until the first copy has arrived. */
    path: string | null;
    fileVersion: number;
    sizeBytes: number;
}

export type DownloadStatus = 'none' | 'queued' | 'downloading' | 'downloaded' | 'failed';

export interface DownloadState extends Pick<Download, 'path' | 'fileVersion'> {
    /** Stays `downloaded` while a newer file version is fetched. */
    status: DownloadStatus;
    progress: number | null;
    errorCode: string | null;
}

const downloadTable = createLocalTable<Download>('downloads');
const tracker = createTransferTracker();
/** Error codes by document id. They last until the user retries or the app restarts. */
const useFailuresStore = create<Record<string, string | undefined>>(() => ({}));

export const useDownloadsStore = downloadTable.useStore;

const getCopyPath = (documentId: string, fileVersion: number): string =>
    getUserFilePath(`papers/${documentId}-${fileVersion}.pdf`);

const clearFailures = (ids: readonly string[]): void =>
    useFailuresStore.setState(Object.fromEntries(ids.map((id) => [id, undefined])));

const saveCopy = async (id: string, path: string, fileVersion: number): Promise<void> => {
    const { files } = getServices();
    const sizeBytes = (await files.getSize(path)) ?? 0;
    const previous = downloadTable.get(id);
    // The user removed the download while it was finishing.
    if (!previous) return files.deleteFile(path);
    await downloadTable.save({ id, path, fileVersion, sizeBytes });
    if (previous.path && previous.path !== path) await files.deleteFile(previous.path);
};

const addDownloads = (ids: readonly string[]): Promise<void> =>
    downloadTable.save(
        ...ids
            .filter((id) => !downloadTable.get(id))
            .map((id) => ({ id, path: null, fileVersion: 0, sizeBytes: 0 })),
    );

export const removeDownloads = async (ids: readonly string[]): Promise<void> => {
    const paths = ids.flatMap((id) => downloadTable.get(id)?.path ?? []);
    ids.forEach(tracker.cancel);
    clearFailures(ids);
    await downloadTable.remove(...ids);
    await Promise.all(paths.map((path) => getServices().files.deleteFile(path)));
};

/** Follows merges, and frees the copies of deleted documents. */
const removeObsoleteDownloads = async (): Promise<void> => {
    for (const { id } of downloadTable.getAll()) {
        const { mergedIntoId, deletedAt } = documentTable.getIncludingDeleted(id) ?? {};
        if (mergedIntoId) await addDownloads([resolveDocumentId(id)]);
        const isExpired =
            !!deletedAt && getServerTimeMs() - Date.parse(deletedAt) > DELETED_COPY_RETENTION_MS;
        if (mergedIntoId || isExpired) await removeDownloads([id]);
    }
};

/** The most recently requested comes first: it is usually the paper being opened. */
const findOutdatedDocument = (skippedIds: Set<string>): Document | undefined => {
    const failures = useFailuresStore.getState();
    for (const { id, fileVersion } of downloadTable.getAll().reverse()) {
        const document = documentTable.get(id);
        const isSkipped = skippedIds.has(id) || failures[id];
        if (document && document.fileVersion > fileVersion && !isSkipped) return document;
    }
    return undefined;
};

const downloadWorker = createWorker(async (userSignal) => {
    await removeObsoleteDownloads();
    const skippedIds = new Set<string>();
    let transientError: Error | null = null;
    for (;;) {
        const document = findOutdatedDocument(skippedIds);
        if (!document || userSignal.aborted) break;
        const { id, fileVersion } = document;
        const path = getCopyPath(id, fileVersion);
        try {
            await tracker.track(id, userSignal, (controls) =>
                downloadDocumentFile(path, id, controls),
            );
            await saveCopy(id, path, fileVersion);
        } catch (error) {
            const apiError = toApiError(error);
            if (!downloadTable.get(id)) continue;
            if (apiError.isTransient) transientError = apiError;
            else useFailuresStore.setState({ [id]: apiError.code });
            if (apiError.isConnectionError) break;
            skippedIds.add(id);
        }
    }
    if (transientError) throw transientError;
});

registerTransferQueue({ worker: downloadWorker });
useDocumentsStore.subscribe(() => downloadWorker.schedule(0));
onUserClosed(() => useFailuresStore.setState({}, true));

/** Keeps the documents offline from now on, fetching each file when it exists or changes. */
export const downloadDocuments = async (ids: readonly string[]): Promise<void> => {
    clearFailures(ids);
    await addDownloads(ids);
    downloadWorker.start();
};

/** Takes over a file that was just uploaded as the offline copy of the document's first version. */
export const adoptUploadedFile = async (documentId: string, sourcePath: string): Promise<void> => {
    const path = getCopyPath(documentId, 1);
    await getServices().files.moveFile(sourcePath, path);
    const sizeBytes = (await getServices().files.getSize(path)) ?? 0;
    await downloadTable.save({ id: documentId, path, fileVersion: 1, sizeBytes });
    downloadWorker.schedule(0);
};

export const hasDownload = (documentId: string): boolean => !!downloadTable.get(documentId);

const getStatus = (
    download: Download | undefined,
    progress: number | null,
    errorCode: string | null,
): DownloadStatus => {
    if (!download) return 'none';
    if (download.path) return 'downloaded';
    if (errorCode) return 'failed';
    return progress === null ? 'queued' : 'downloading';
};

export const useDownload = (documentId: string): DownloadState => {
    const download = useDownloadsStore(({ records }) => records.get(documentId));
    const errorCode = useFailuresStore((failures) => failures[documentId] ?? null);
    const progress = tracker.useProgress(documentId);
    return {
        path: download?.path ?? null,
        fileVersion: download?.fileVersion ?? 0,
        status: getStatus(download, progress, errorCode),
        progress,
        errorCode,
    };
};
