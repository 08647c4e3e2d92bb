import type { Document } from '@/src/api/types';
import type { Download } from '@/src/stores/useDownloadsStore';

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
