import { File, Paths, UploadType } from 'expo-file-system';

import { fileStorage } from './fileStorage';

const PATH = 'users/1/papers/a.pdf';
const TRANSFER = { url: 'http://api.test/file', headers: { Authorization: 'Bearer token' } };
const UPLOAD = {
    ...TRANSFER,
    method: 'POST',
    mimeType: 'application/pdf',
    fields: { id: 'a' },
} as const;

const readText = (path: string) => new File(Paths.document, path).text();

const mockPartialDownload = (error: Error) =>
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
        (destination as File).write('partial');
        throw error;
    });

afterEach(async () => {
    jest.restoreAllMocks();
    await fileStorage.deleteDirectory('users');
});

test('writes into missing directories', async () => {
    await fileStorage.writeText(PATH, 'hello');

    expect(await fileStorage.getSize(PATH)).toBe(5);
});

test('reports no size for a missing file', async () => {
    expect(await fileStorage.getSize(PATH)).toBeNull();
});

test('reads a byte range that ends past the file', async () => {
    await fileStorage.writeText(PATH, 'abcdef');

    expect([...(await fileStorage.readBytes(PATH, 4, 10))]).toEqual([101, 102]);
});

test('moves an imported temporary file over an existing one', async () => {
    await fileStorage.writeText(PATH, 'old');
    new File(Paths.cache, 'picked.pdf').write('new');

    await fileStorage.importFile(new File(Paths.cache, 'picked.pdf').uri, PATH);

    expect(await readText(PATH)).toBe('new');
    expect(new File(Paths.cache, 'picked.pdf').exists).toBe(false);
});

test("copies another app's content URI instead of moving it", async () => {
    const copy = jest.spyOn(File.prototype, 'copy').mockResolvedValue();
    const move = jest.spyOn(File.prototype, 'move');

    await fileStorage.importFile('content://downloads/7', PATH);

    expect(copy).toHaveBeenCalled();
    expect(move).not.toHaveBeenCalled();
});

test('deletes a directory with its files', async () => {
    await fileStorage.writeText(PATH, 'hello');

    await fileStorage.deleteDirectory('users/1');

    expect(await fileStorage.getSize(PATH)).toBeNull();
});

test('ignores the deletion of a missing file', async () => {
    await expect(fileStorage.deleteFile(PATH)).resolves.toBeUndefined();
});

test('stores a download and reports its completion', async () => {
    const onProgress = jest.fn();

    await fileStorage.downloadFile(PATH, { ...TRANSFER, onProgress });

    expect(await fileStorage.getSize(PATH)).toBeGreaterThan(0);
    expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('keeps the previous file and no partial file when a download fails', async () => {
    await fileStorage.writeText(PATH, 'old');
    mockPartialDownload(new Error('unexpected end of stream'));

    await expect(fileStorage.downloadFile(PATH, TRANSFER)).rejects.toMatchObject({
        failure: 'network',
    });

    expect(await readText(PATH)).toBe('old');
    expect(Paths.cache.list()).toEqual([]);
});

test.each([
    ['iOS', 'Unable to download a file: response has status 401'],
    ['Android', 'Unable to download a file: response has status: 401'],
])('reads the HTTP status from the %s download error', async (_platform, message) => {
    mockPartialDownload(new Error(message));

    await expect(fileStorage.downloadFile(PATH, TRANSFER)).rejects.toMatchObject({
        failure: 'http',
        status: 401,
    });
});

test('uploads as multipart and resolves with a refusal', async () => {
    const upload = jest
        .spyOn(File.prototype, 'upload')
        .mockResolvedValue({ status: 413, body: '{}', headers: {} });

    const response = await fileStorage.uploadFile(PATH, UPLOAD);

    expect(response).toEqual({ status: 413, body: '{}' });
    expect(upload).toHaveBeenCalledWith(
        UPLOAD.url,
        expect.objectContaining({
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            parameters: { id: 'a' },
            headers: UPLOAD.headers,
        }),
    );
});

test('rejects an aborted upload as aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(
        fileStorage.uploadFile(PATH, { ...UPLOAD, signal: controller.signal }),
    ).rejects.toMatchObject({ failure: 'aborted' });
});
