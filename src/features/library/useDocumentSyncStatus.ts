import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { highlightTable, useHighlightsStore } from '@/src/stores/useHighlightsStore';
import type { SyncedTableState } from '@/src/sync/entryStore';
import { memoizeByReference } from '@/src/utils/memoize';

export type DocumentSyncStatus = 'synced' | 'pending' | 'rejected';

type PendingRecords = SyncedTableState<unknown>['pending'];

/** Re-keys the pending highlights by document id. A rejection outranks a pending edit. */
const groupPendingHighlights = memoizeByReference((pending: PendingRecords): PendingRecords => {
    const groups = new Map<string, { errorCode: string | null }>();
    pending.forEach((state, highlightId) => {
        const documentId = highlightTable.getIncludingDeleted(highlightId)?.documentId;
        if (documentId && !groups.get(documentId)?.errorCode) groups.set(documentId, state);
    });
    return groups;
});

const getStatus = (pending: PendingRecords, id: string): DocumentSyncStatus => {
    if (!pending.has(id)) return 'synced';
    return pending.get(id)?.errorCode ? 'rejected' : 'pending';
};

/** Covers the document's own edits and those of its highlights. */
export const useDocumentSyncStatus = (documentId: string): DocumentSyncStatus => {
    const ownStatus = useDocumentsStore(({ pending }) => getStatus(pending, documentId));
    const highlightStatus = useHighlightsStore(({ pending }) =>
        getStatus(groupPendingHighlights(pending), documentId),
    );
    return ownStatus === 'synced' || highlightStatus === 'rejected' ? highlightStatus : ownStatus;
};
