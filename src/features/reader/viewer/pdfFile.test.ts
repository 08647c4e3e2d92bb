import { buildDocument } from '@/src/testing/inMemoryApi';

import { selectPdfFile } from './pdfFile';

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
