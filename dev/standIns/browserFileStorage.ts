import { del, delMany, get, keys, set } from 'idb-keyval';

import { TransferError } from '@/src/services/errors';
import { getFileName } from '@/src/services/fileNames';
import type { FileStorage, TransferOptions } from '@/src/services/types';

export const readBlob = async (path: string): Promise<Blob> => {
    const blob = await get<Blob>(path);
    if (!blob) {
        throw new Error(`No file at path=${path}`);
    }
    return blob;
};

export const writeBlob = (path: string, blob: Blob): Promise<void> => set(path, blob);

/** Uses XMLHttpRequest because fetch reports no upload progress. */
const sendRequest = (method: string, options: TransferOptions, body?: FormData) =>
    new Promise<{ status: number; blob: Blob }>((resolve, reject) => {
        if (options.signal?.aborted) {
            reject(new TransferError('aborted'));
            return;
        }
        const request = new XMLHttpRequest();
        request.open(method, options.url);
        request.responseType = 'blob';
        Object.entries(options.headers).forEach(([name, value]) =>
            request.setRequestHeader(name, value),
        );
        (body ? request.upload : request).addEventListener('progress', (event) => {
            if (event.lengthComputable) {
                options.onProgress?.(event.loaded / event.total);
            }
        });
        request.onload = () => resolve({ status: request.status, blob: request.response });
        request.onerror = () => reject(new TransferError('network'));
        request.onabort = () => reject(new TransferError('aborted'));
        options.signal?.addEventListener('abort', () => request.abort());
        request.send(body);
    });

/** Keeps each file as a Blob in IndexedDB, so that files survive a reload. */
export const browserFileStorage: FileStorage = {
    getSize: async (path) => (await get<Blob>(path))?.size ?? null,
    getUri: async (path) => URL.createObjectURL(await readBlob(path)),
    importFile: async (sourceUri, path) => {
        const response = await fetch(sourceUri);
        await writeBlob(path, await response.blob());
        URL.revokeObjectURL(sourceUri);
    },
    moveFile: async (sourcePath, path) => {
        await writeBlob(path, await readBlob(sourcePath));
        await del(sourcePath);
    },
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    readBytes: async (path, offset, length) => {
        const blob = await readBlob(path);
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },
    downloadFile: async (path, options) => {
        const { status, blob } = await sendRequest('GET', options);
        if (status !== 200) {
            throw new TransferError('http', status);
        }
        await writeBlob(path, blob);
    },
    uploadFile: async (path, options) => {
        const form = new FormData();
        Object.entries(options.fields).forEach(([name, value]) => form.append(name, value));
        const file = new Blob([await readBlob(path)], { type: options.mimeType });
        form.append('file', file, getFileName(path));
        const { status, blob } = await sendRequest(options.method, options, form);
        return { status, body: await blob.text() };
    },
    deleteFile: (path) => del(path),
    deleteDirectory: async (directoryPath) => {
        const paths = await keys<string>();
        await delMany(paths.filter((path) => path.startsWith(`${directoryPath}/`)));
    },
};
