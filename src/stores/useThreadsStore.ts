import { requestApi } from '@/src/api/client';
import type { Scope, Thread } from '@/src/api/threadTypes';
import { getTimestamp } from '@/src/sync/clock';
import { createSyncedTable } from '@/src/sync/syncedTable';
import { memoizeByReference } from '@/src/utils/memoize';

export const MAX_THREAD_TITLE_LENGTH = 200;

export const threadTable = createSyncedTable<Thread>({
    name: 'threads',
    pull: (since, signal) => requestApi('get', '/threads', { query: { since }, signal }),
});

export const useThreadsStore = threadTable.useStore;

export const getLastActivityTime = (thread: Thread): string =>
    thread.lastMessageAt ?? thread.createdAt;

const listThreads = memoizeByReference((records: ReadonlyMap<string, Thread>) =>
    [...records.values()]
        .filter(({ purpose, lastMessageAt }) => purpose === 'question' && lastMessageAt !== null)
        .sort((a, b) => Date.parse(getLastActivityTime(b)) - Date.parse(getLastActivityTime(a))),
);

/** Lists the question threads that have a message, the most recently active first. */
export const useThreads = (): Thread[] => useThreadsStore(({ records }) => listThreads(records));

export const useThread = (threadId: string): Thread | undefined =>
    useThreadsStore(({ records }) => records.get(threadId));

export async function loadThread(threadId: string): Promise<void> {
    const path = { thread_id: threadId };
    await threadTable.saveServerRecord(await requestApi('get', '/threads/{thread_id}', { path }));
}

export async function updateThread(
    threadId: string,
    body: { title: string } | { scope: Scope },
): Promise<void> {
    const path = { thread_id: threadId };
    await threadTable.saveServerRecord(
        await requestApi('patch', '/threads/{thread_id}', { path, body }),
    );
}

const serializeScope = ({ wholeLibrary, collectionId, documentIds, web }: Scope): string =>
    JSON.stringify([wholeLibrary, collectionId ?? null, documentIds, web]);

/** Creates the thread on the server if this device does not know it, and gives it `scope`. */
export async function prepareThread(
    threadId: string,
    scope: Scope,
    purpose: Thread['purpose'],
): Promise<void> {
    let thread = threadTable.get(threadId);
    if (!thread) {
        thread = await requestApi('post', '/threads', { body: { id: threadId, scope, purpose } });
        await threadTable.saveServerRecord(thread);
    }
    if (serializeScope(thread.scope) !== serializeScope(scope)) {
        await updateThread(threadId, { scope });
    }
}

export async function deleteThread(threadId: string): Promise<void> {
    await requestApi('delete', '/threads/{thread_id}', { path: { thread_id: threadId } });
    const thread = threadTable.get(threadId);
    if (thread) {
        const deletedAt = getTimestamp(thread.updatedAt);
        await threadTable.saveServerRecord({ ...thread, updatedAt: deletedAt, deletedAt });
    }
}
