import { httpClient } from '@/src/api/client';
import { buildDocument, installInMemoryApi } from '@/src/testing/inMemoryApi';

import { readFileRange, selectPdfFile } from './pdfFile';

const document = buildDocument({ fileVersion: 2 });
const buildDownload = (fileVersion: number) => ({
    id: document.id,
    path: 'copy.pdf',
    fileVersion,
    sizeBytes: 9,
});

describe('selectPdfFile', () => {
    it('prefers a current offline copy', () => {
        expect(selectPdfFile(document, buildDownload(2), true)?.path).toBe('copy.pdf');
    });

    it('reads the server’s file while the offline copy is outdated', () => {
        expect(selectPdfFile(document, buildDownload(1), true)).toMatchObject({
            path: null,
            fileVersion: 2,
        });
    });

    it('uses an outdated copy without a connection', () => {
        expect(selectPdfFile(document, buildDownload(1), false)).toMatchObject({
            path: 'copy.pdf',
            fileVersion: 1,
        });
    });

    it('selects nothing for a document without a file', () => {
        expect(selectPdfFile(buildDocument({ fileVersion: 0 }), undefined, true)).toBeNull();
    });
});

describe('readFileRange from the server', () => {
    const file = { documentId: document.id, fileVersion: 2, sizeBytes: 100, path: null };
    const mockResponse = (byteCount: number, etag: string) =>
        jest
            .spyOn(httpClient, 'get')
            .mockResolvedValue({ data: new ArrayBuffer(byteCount), headers: { etag } });

    beforeEach(() => installInMemoryApi());
    afterEach(() => jest.restoreAllMocks());

    it('requests an inclusive byte range', async () => {
        const request = mockResponse(10, '"2"');

        await readFileRange(file, 20, 30);

        expect(request.mock.calls[0][1]?.headers).toMatchObject({ Range: 'bytes=20-29' });
    });

    it('rejects bytes of another file version', async () => {
        mockResponse(10, '"3"');

        await expect(readFileRange(file, 20, 30)).rejects.toMatchObject({ code: 'file_replaced' });
    });

    it('rejects a response that ignores the range', async () => {
        mockResponse(100, '"2"');

        await expect(readFileRange(file, 20, 30)).rejects.toMatchObject({ code: 'unknown' });
    });
});
