import type { ByteRange } from '@/pdf-viewer/protocol';
import { ApiError, toApiError } from '@/src/api/ApiError';
import {
    getApiUrl,
    getAuthHeaders,
    httpClient,
    REQUEST_TIMEOUT_MS,
    runRequest,
} from '@/src/api/client';
import type { RequestBody, Route } from '@/src/api/types';
import { getServices } from '@/src/services/registry';
import { requestSync } from '@/src/sync/engine';

import type { PdfFile } from './pdfFile';

const RANGES_ROUTE = '/documents/{document_id}/file/ranges' satisfies Route<'post'>;
const FILE_REPLACED_STATUS = 409;

const fetchRanges = async (file: PdfFile, ranges: ByteRange[]): Promise<Uint8Array> => {
    const body: RequestBody<'post', typeof RANGES_ROUTE> = {
        fileVersion: file.fileVersion,
        ranges,
    };
    try {
        const { data } = await runRequest('post', RANGES_ROUTE, () =>
            httpClient.post<ArrayBuffer>(
                getApiUrl(RANGES_ROUTE, { document_id: file.documentId }),
                body,
                {
                    headers: getAuthHeaders(),
                    responseType: 'arraybuffer',
                    timeout: REQUEST_TIMEOUT_MS,
                },
            ),
        );
        return new Uint8Array(data);
    } catch (error) {
        if (toApiError(error).status !== FILE_REPLACED_STATUS) {
            throw error;
        }
        // The sync brings the new `fileVersion`, which reopens the reader.
        requestSync();
        throw new ApiError('file_replaced');
    }
};

const readStoredRanges = async (path: string, ranges: ByteRange[]): Promise<Uint8Array> => {
    const { files } = getServices();
    const parts = await Promise.all(
        ranges.map(({ begin, end }) => files.readBytes(path, begin, end - begin)),
    );
    const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
};

/** Resolves to the bytes of `ranges`, concatenated, from the offline copy or else the server. */
export const readFileRanges = async (file: PdfFile, ranges: ByteRange[]): Promise<Uint8Array> => {
    const bytes = await (file.path
        ? readStoredRanges(file.path, ranges)
        : fetchRanges(file, ranges));
    // A truncated file returns another length, which would corrupt pdf.js's copy.
    if (bytes.length !== ranges.reduce((sum, { begin, end }) => sum + end - begin, 0)) {
        throw new ApiError('unknown');
    }
    return bytes;
};
