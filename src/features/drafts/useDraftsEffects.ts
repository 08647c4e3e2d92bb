import { useEffect } from 'react';

import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { draftTable, listDrafts, useDraftsStore } from '@/src/stores/useDraftsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { reportUnexpectedError } from '@/src/sync/worker';

import { referenceTable, refreshReferences } from './references/referenceCache';

const MAX_PREFETCHED_DRAFT_COUNT = 20;
/** Lets a burst of synced records arrive first. */
const PREFETCH_DELAY_MS = 1500;

async function prefetchReferences(): Promise<void> {
    const deletedIds = referenceTable.getAll().flatMap(({ id }) => (draftTable.get(id) ? [] : id));
    if (deletedIds.length > 0) await referenceTable.remove(...deletedIds);
    const drafts = listDrafts(useDraftsStore.getState().records);
    for (const { id, citations } of drafts.slice(0, MAX_PREFETCHED_DRAFT_COUNT)) {
        await refreshReferences(id, citations);
    }
}

/** Keeps the references of recent drafts on the device, so that they can be copied offline. */
export function useDraftsEffects(): void {
    const isOnline = useSyncStore((state) => state.isOnline);

    useEffect(() => {
        if (!isOnline) return undefined;
        let timer: ReturnType<typeof setTimeout> | undefined;
        const schedulePrefetch = () => {
            clearTimeout(timer);
            timer = setTimeout(
                () => void prefetchReferences().catch(reportUnexpectedError),
                PREFETCH_DELAY_MS,
            );
        };
        schedulePrefetch();
        const unsubscribeFromDrafts = useDraftsStore.subscribe(schedulePrefetch);
        const unsubscribeFromDocuments = useDocumentsStore.subscribe(schedulePrefetch);
        return () => {
            clearTimeout(timer);
            unsubscribeFromDrafts();
            unsubscribeFromDocuments();
        };
    }, [isOnline]);
}
