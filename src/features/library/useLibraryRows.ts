import { useMemo } from 'react';

import type { Document } from '@/src/api/types';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useUploadJobs, type UploadJob } from '@/src/stores/useUploadsStore';

import { filterByCollection } from './collectionActions';
import { sortDocuments } from './sortDocuments';
import { useSortOrder } from './useLibraryViewStore';

export type LibraryRow = { key: string } & (
    { type: 'upload'; job: UploadJob } | { type: 'document'; document: Document }
);

/** Returns the sorted documents of `collectionId`, or of the whole library. */
export const useSortedDocuments = (collectionId: string | null): Document[] => {
    const records = useDocumentsStore((state) => state.records);
    const sortOrder = useSortOrder();

    return useMemo(() => {
        const documents = sortDocuments(records, sortOrder);
        return collectionId ? filterByCollection(documents, collectionId) : documents;
    }, [records, sortOrder, collectionId]);
};

/** Returns the unfinished uploads into `collectionId`, followed by `documents`. */
export const useLibraryRows = (
    documents: Document[],
    collectionId: string | null,
): LibraryRow[] => {
    const records = useDocumentsStore((state) => state.records);
    const jobs = useUploadJobs();

    return useMemo(
        () => [
            ...jobs
                .filter((job) => job.state !== 'done' && !records.has(job.id))
                .filter((job) => !collectionId || job.collectionId === collectionId)
                .map((job): LibraryRow => ({ type: 'upload', key: job.id, job })),
            ...documents.map((document): LibraryRow => ({
                type: 'document',
                key: document.id,
                document,
            })),
        ],
        [documents, collectionId, records, jobs],
    );
};
