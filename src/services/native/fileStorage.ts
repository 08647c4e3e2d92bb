import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths, UploadType } from 'expo-file-system';

import { TransferError } from '../errors';
import type { FileStorage, TransferOptions } from '../types';

export const getStoredFile = (path: string): File => new File(Paths.document, path);

const prepareDestination = (path: string): File => {
    const file = getStoredFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
};

export const deleteIfExists = (entry: File | Directory): void => {
    if (entry.exists) {
        entry.delete();
    }
};

/** expo-file-system reports an HTTP status only in the message: "response has status: 404". */
const toTransferError = (error: unknown, signal?: AbortSignal): TransferError => {
    if (signal?.aborted) {
        return new TransferError('aborted');
    }
    const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
    return status ? new TransferError('http', Number(status)) : new TransferError('network');
};

/** `totalBytes` is -1 or 0 when the length is unknown. */
const reportProgress = (options: TransferOptions, doneBytes: number, totalBytes: number): void => {
    if (totalBytes > 0) {
        options.onProgress?.(doneBytes / totalBytes);
    }
};

export const fileStorage: FileStorage = {
    getSize: async (path) => {
        const file = getStoredFile(path);
        return file.exists ? file.size : null;
    },
    getUri: async (path) => getStoredFile(path).uri,
    importFile: async (sourceUri, path) => {
        const source = new File(sourceUri);
        const destination = prepareDestination(path);
        // A content:// URI is another app's original, which a move would delete.
        if (sourceUri.startsWith('content:')) {
            await source.copy(destination, { overwrite: true });
        } else {
            await source.move(destination, { overwrite: true });
        }
    },
    moveFile: async (sourcePath, path) =>
        getStoredFile(sourcePath).move(prepareDestination(path), { overwrite: true }),
    writeText: async (path, text) => prepareDestination(path).write(text),
    readBytes: async (path, offset, length) => {
        const handle = getStoredFile(path).open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return handle.readBytes(length);
        } finally {
            handle.close();
        }
    },
    downloadFile: async (path, options) => {
        // Android leaves a partial file behind when a download fails.
        const partialFile = new File(Paths.cache, `${randomUUID()}.partial`);
        try {
            await File.downloadFileAsync(options.url, partialFile, {
                headers: options.headers,
                signal: options.signal,
                onProgress: ({ bytesWritten, totalBytes }) =>
                    reportProgress(options, bytesWritten, totalBytes),
            });
        } catch (error) {
            deleteIfExists(partialFile);
            throw toTransferError(error, options.signal);
        }
        await partialFile.move(prepareDestination(path), { overwrite: true });
    },
    uploadFile: async (path, options) => {
        try {
            const { status, body } = await getStoredFile(path).upload(options.url, {
                httpMethod: options.method,
                uploadType: UploadType.MULTIPART,
                fieldName: 'file',
                mimeType: options.mimeType,
                parameters: options.fields,
                headers: options.headers,
                signal: options.signal,
                onProgress: ({ bytesSent, totalBytes }) =>
                    reportProgress(options, bytesSent, totalBytes),
            });
            return { status, body };
        } catch (error) {
            throw toTransferError(error, options.signal);
        }
    },
    deleteFile: async (path) => deleteIfExists(getStoredFile(path)),
    deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
};
