import { useEffect } from 'react';

import { requestApi } from '@/src/api/client';
import type { Document } from '@/src/api/types';
import { useSyncStore } from '@/src/sync/useSyncStore';

import type { PageLabels } from '../pageLabels';
import { pageLabelTable } from '../readerTables';

const loadPageLabels = async (id: string, fileVersion: number): Promise<void> => {
    const { pageLabels } = await requestApi('get', '/documents/{document_id}/page-labels', {
        path: { document_id: id },
    });
    await pageLabelTable.save({ id, fileVersion, labels: pageLabels });
};

/**
 * Returns the server's labels, which it also reads from headers and footers and which citations
 * use. They are cached for offline reading; until then `declaredLabels`, the PDF's own, are used.
 */
export const usePageLabels = (
    document: Document,
    fileVersion: number,
    declaredLabels: PageLabels,
): PageLabels => {
    const { id } = document;
    const isOnline = useSyncStore((state) => state.isOnline);
    const record = pageLabelTable.useStore(({ records }) => records.get(id));
    const isCached = record?.fileVersion === fileVersion;
    const isIndexed = document.processing === 'ready' && document.fileVersion === fileVersion;

    useEffect(() => {
        if (isOnline && isIndexed && !isCached) {
            // After a failure the declared labels stay, and the next opening tries again.
            loadPageLabels(id, fileVersion).catch(() => undefined);
        }
    }, [fileVersion, id, isCached, isIndexed, isOnline]);

    return isCached ? record.labels : declaredLabels;
};
