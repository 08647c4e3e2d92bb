import type { TransferOptions, UploadOptions, UploadResponse } from '@/src/services/types';

const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

/**
 * Creates a `FileStorage` over the `contents` map. An imported file contains its source URI and a
 * downloaded file its URL. Mock `downloadFile` and `uploadFile` to connect them to an API.
 */
export const createFakeFileStorage = () => {
    const contents = new Map<string, Uint8Array>();

    const getBytes = (path: string): Uint8Array => {
        const bytes = contents.get(path);
        if (!bytes) {
            throw new Error(`No file at path=${path}`);
        }
        return bytes;
    };
    const writeText = async (path: string, text: string): Promise<void> => {
        contents.set(path, encodeText(text));
    };

    return {
        contents,
        writeText,
        getSize: async (path: string) => contents.get(path)?.length ?? null,
        getUri: async (path: string) => `file:///documents/${path}`,
        importFile: jest.fn((sourceUri: string, path: string) => writeText(path, sourceUri)),
        moveFile: async (sourcePath: string, path: string) => {
            contents.set(path, getBytes(sourcePath));
            contents.delete(sourcePath);
        },
        readBytes: async (path: string, offset: number, length: number) =>
            getBytes(path).slice(offset, offset + length),
        downloadFile: jest.fn((path: string, options: TransferOptions) =>
            writeText(path, options.url),
        ),
        uploadFile: jest.fn<Promise<UploadResponse>, [string, UploadOptions]>(),
        deleteFile: async (path: string) => void contents.delete(path),
        deleteDirectory: async (directoryPath: string) => {
            [...contents.keys()]
                .filter((path) => path.startsWith(`${directoryPath}/`))
                .forEach((path) => contents.delete(path));
        },
    };
};
