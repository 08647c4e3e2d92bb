import { useMemo } from 'react';

import type { Document } from '@/src/api/types';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useDownloadsStore } from '@/src/stores/useDownloadsStore';

export interface DownloadedPaper {
    document: Document;
    sizeBytes: number;
}

/** Lists the papers whose file is on the device, largest first. */
export function useDownloadedPapers(): { papers: DownloadedPaper[]; totalBytes: number } {
    const downloads = useDownloadsStore(({ records }) => records);
    const documents = useDocumentsStore(({ records }) => records);

    return useMemo(() => {
        const papers = [...downloads.values()]
            .flatMap(({ id, path, sizeBytes }) => {
                const document = documents.get(id);
                return document && path ? [{ document, sizeBytes }] : [];
            })
            .sort((first, second) => second.sizeBytes - first.sizeBytes);
        return { papers, totalBytes: papers.reduce((total, paper) => total + paper.sizeBytes, 0) };
    }, [downloads, documents]);
}
