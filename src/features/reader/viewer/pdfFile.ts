import { ApiError } from '@/src/api/ApiError';
import {
    getApiUrl,
    getAuthHeaders,
    httpClient,
    REQUEST_TIMEOUT_MS,
    runRequest,
} from '@/src/api/client';
import type { Document, Route } from '@/src/api/types';
import { getServices } from '@/src/services/registry';
import type { Download } from '@/src/stores/useDownloadsStore';
import { requestSync } from '@/src/sync/engine';

const FILE_ROUTE = '/documents/{document_id}/file' satisfies Route<'get'>;

export interface PdfFile {
    documentId: string;
    fileVersion: number;
    sizeBytes: number;
    /** The offline copy; null if the file is read from the server. */
    path: string | null;
}

/** Prefers a current offline copy, and uses an outdated one only without a connection. */
export const selectPdfFile = (
    { id: documentId, fileVersion, fileSizeBytes }: Document,
    download: Download | undefined,
    isOnline: boolean,
): PdfFile | null => {
    if (download?.path && (download.fileVersion >= fileVersion || !isOnline)) {
        const { path, sizeBytes } = download;
        return { documentId, fileVersion: download.fileVersion, sizeBytes, path };
    }
    return fileVersion > 0
        ? { documentId, fileVersion, sizeBytes: fileSizeBytes, path: null }
        : null;
};

const fetchRange = (
    { documentId, fileVersion }: PdfFile,
    begin: number,
    end: number,
): Promise<Uint8Array> =>
    runRequest('get', FILE_ROUTE, async () => {
        const { data, headers } = await httpClient.get<ArrayBuffer>(
            getApiUrl(FILE_ROUTE, { document_id: documentId }),
            {
                headers: { ...getAuthHeaders(), Range: `bytes=${begin}-${end - 1}` },
                responseType: 'arraybuffer',
                timeout: REQUEST_TIMEOUT_MS,
            },
        );
        if (headers.etag && !String(headers.etag).endsWith(`"${fileVersion}"`)) {
            // The sync brings the new `fileVersion`, which reopens the reader.
            requestSync();
            throw new ApiError('file_replaced');
        }
        return new Uint8Array(data);
    });

export const readFileRange = async (
    file: PdfFile,
    begin: number,
    end: number,
): Promise<Uint8Array> => {
    const bytes = file.path
        ? await getServices().files.readBytes(file.path, begin, end - begin)
        : await fetchRange(file, begin, end);
    // A truncated file returns another length, which would corrupt pdf.js's copy.
    if (bytes.length !== end - begin) {
        throw new ApiError('unknown');
    }
    return bytes;
};
