import { getServices } from '@/src/services/registry';
import type { TransferOptions } from '@/src/services/types';
import { parseErrorResponse } from './ApiError';
import { getApiUrl, getAuthHeaders, runRequest } from './client';
import type { Document, Route } from './types';

export const PDF_MIME_TYPE = 'application/pdf';

const FILE_ROUTE = '/documents/{document_id}/file' satisfies Route<'get'> & Route<'put'>;

export type TransferControls = Pick<TransferOptions, 'onProgress' | 'signal'>;

const uploadPdf = async (
    path: string,
    options: TransferControls & {
        method: 'POST' | 'PUT';
        url: string;
        fields: Record<string, string>;
    },
): Promise<Document> => {
    const { status, body } = await getServices().files.uploadFile(path, {
        ...options,
        headers: getAuthHeaders(),
        mimeType: PDF_MIME_TYPE,
    });
    if (status >= 300) throw parseErrorResponse(status, body);
    return JSON.parse(body) as Document;
};

/** Resolves to a Document with another id if the library already has the same bytes. */
export const uploadDocument = (
    path: string,
    { id, source, title }: { id: string; source: 'upload' | 'scan'; title?: string },
    controls: TransferControls,
): Promise<Document> =>
    runRequest('post', '/documents', () =>
        uploadPdf(path, {
            ...controls,
            method: 'POST',
            url: getApiUrl('/documents'),
            fields: { id, source, ...(title && { title }) },
        }),
    );

export const replaceDocumentFile = (
    path: string,
    documentId: string,
    controls: TransferControls,
): Promise<Document> =>
    runRequest('put', FILE_ROUTE, () =>
        uploadPdf(path, {
            ...controls,
            method: 'PUT',
            url: getApiUrl(FILE_ROUTE, { document_id: documentId }),
            fields: {},
        }),
    );

export const downloadDocumentFile = (
    path: string,
    documentId: string,
    controls: TransferControls,
): Promise<void> =>
    runRequest('get', FILE_ROUTE, () =>
        getServices().files.downloadFile(path, {
            ...controls,
            url: getApiUrl(FILE_ROUTE, { document_id: documentId }),
            headers: getAuthHeaders(),
        }),
    );
