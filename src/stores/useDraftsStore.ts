import { requestApi } from '@/src/api/client';
import type { Draft, DraftContent } from '@/src/api/draftTypes';
import { getTimestamp } from '@/src/sync/clock';
import { requireUserId } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';
import { createSyncedTable } from '@/src/sync/syncedTable';
import { reportUnexpectedError } from '@/src/sync/worker';
import { createId } from '@/src/utils/ids';
import { memoizeByReference } from '@/src/utils/memoize';

export const MAX_DRAFT_TITLE_LENGTH = 200;
export const MAX_DRAFT_BODY_LENGTH = 200_000;
export const MAX_DRAFT_CITATION_COUNT = 500;

export const draftTable = createSyncedTable<Draft>({
    name: 'drafts',
    pull: (since, signal) => requestApi('get', '/drafts', { query: { since }, signal }),
    push: async (edits, signal) => {
        const body = { items: edits.map(({ record }) => record) };
        return (await requestApi('put', '/drafts', { body, signal })).results;
    },
});

/** Holds one record, whose id tells the server which edits come from this device. */
const deviceTable = createLocalTable<{ id: string }>('draftDevice');
/** The latest conflict of each draft that the user has been shown. */
const seenConflictTable = createLocalTable<Pick<Draft, 'id' | 'conflictAt'>>('seenDraftConflicts');

export const useDraftsStore = draftTable.useStore;

export const listDrafts = memoizeByReference((records: ReadonlyMap<string, Draft>) =>
    [...records.values()].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
);

/** Lists the drafts, the most recently edited first. */
export const useDrafts = (): Draft[] => useDraftsStore(({ records }) => listDrafts(records));

function getDeviceId(): string {
    if (deviceTable.getAll().length === 0) {
        deviceTable.save({ id: createId() }).catch(reportUnexpectedError);
    }
    return deviceTable.getAll()[0].id;
}

/** Returns an empty draft, which exists only once it is saved. */
export const buildEmptyDraft = (id: string): Draft => ({
    id,
    userId: requireUserId(),
    title: '',
    body: '',
    citations: [],
    deviceId: getDeviceId(),
    baseUpdatedAt: null,
    conflictAt: null,
    updatedAt: getTimestamp(),
    deletedAt: null,
});

/** @param base The record that `content` was edited from, by which the server detects a conflict. */
export async function saveDraft(base: Draft, content: DraftContent): Promise<void> {
    const { title, body, citations } = content;
    const deviceId = getDeviceId();
    const baseUpdatedAt = base.deviceId === deviceId ? base.baseUpdatedAt : base.updatedAt;
    await draftTable.save({ ...base, title, body, citations, deviceId, baseUpdatedAt });
}

export const deleteDraft = (id: string): Promise<void> => draftTable.remove(id);

export function useHasUnseenConflict(draftId: string): boolean {
    const conflictAt = useDraftsStore(({ records }) => records.get(draftId)?.conflictAt);
    const seenAt = seenConflictTable.useStore(({ records }) => records.get(draftId)?.conflictAt);
    return Boolean(conflictAt) && conflictAt !== seenAt;
}

export const markConflictSeen = (id: string): Promise<void> =>
    seenConflictTable.save({ id, conflictAt: draftTable.get(id)?.conflictAt ?? null });
