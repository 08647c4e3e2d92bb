import { httpClient } from '@/src/api/client';
import { defineRoute, HttpError, installInMemoryApi } from '@/src/testing/inMemoryApi';

import { readFileRanges } from './fileRanges';

const SERVER_FILE = { documentId: 'paper', fileVersion: 2, sizeBytes: 8, path: null };
const OFFLINE_COPY = { ...SERVER_FILE, path: 'copy.pdf' };
const RANGES = [
    { begin: 5, end: 8 },
    { begin: 1, end: 4 },
];

afterEach(() => jest.restoreAllMocks());

it('concatenates the ranges of an offline copy', async () => {
    const { services } = await installInMemoryApi();
    await services.files.writeText('copy.pdf', '%PDF-1.7');

    const bytes = await readFileRanges(OFFLINE_COPY, RANGES);

    expect(new TextDecoder().decode(bytes)).toBe('1.7PDF');
});

it('rejects a truncated offline copy', async () => {
    const { services } = await installInMemoryApi();
    await services.files.writeText('copy.pdf', '%PDF-1');

    await expect(readFileRanges(OFFLINE_COPY, RANGES)).rejects.toMatchObject({ code: 'unknown' });
});

it('fetches all ranges in one request', async () => {
    await installInMemoryApi();
    const post = jest.spyOn(httpClient, 'post').mockResolvedValue({ data: new ArrayBuffer(6) });

    await readFileRanges(SERVER_FILE, RANGES);

    expect(post.mock.calls.map(([, body]) => body)).toEqual([{ fileVersion: 2, ranges: RANGES }]);
});

it('reports that the server has another file version', async () => {
    const { api } = await installInMemoryApi();
    api.use(
        defineRoute('post', '/documents/{document_id}/file/ranges', () => {
            throw new HttpError(409, 'file_replaced');
        }),
    );

    await expect(readFileRanges(SERVER_FILE, RANGES)).rejects.toMatchObject({
        code: 'file_replaced',
    });
});
