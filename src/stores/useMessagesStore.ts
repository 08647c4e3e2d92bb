import { useShallow } from 'zustand/react/shallow';

import { requestApi } from '@/src/api/client';
import type { Message } from '@/src/api/threadTypes';
import { createLocalTable } from '@/src/sync/localTable';
import { reportUnexpectedError } from '@/src/sync/worker';
import { memoizeByReference } from '@/src/utils/memoize';

import { threadTable, useThreadsStore } from './useThreadsStore';

export const MAX_CACHED_THREAD_COUNT = 100;
const NO_MESSAGES: Message[] = [];

export const messageTable = createLocalTable<Message>('messages');
/** One record per thread whose messages are on the device. */
const cachedThreadTable = createLocalTable<{ id: string; usedAtMs: number }>('cachedThreads');

const groupByThread = memoizeByReference((records: ReadonlyMap<string, Message>) => {
    const groups = new Map<string, Message[]>();
    for (const message of [...records.values()].sort((a, b) => a.position - b.position)) {
        const group = groups.get(message.threadId) ?? [];
        group.push(message);
        groups.set(message.threadId, group);
    }
    return groups;
});

export const getThreadMessages = (threadId: string): Message[] =>
    groupByThread(messageTable.useStore.getState().records).get(threadId) ?? NO_MESSAGES;

/** Returns the stored messages in order. The text of a streaming answer is in its `AnswerRun`. */
export const useThreadMessages = (threadId: string): Message[] =>
    messageTable.useStore(useShallow(() => getThreadMessages(threadId)));

/** Removes the messages of deleted threads, and of the least recently used beyond the limit. */
async function evictThreads(): Promise<void> {
    const evictedIds = cachedThreadTable
        .getAll()
        .sort((a, b) => b.usedAtMs - a.usedAtMs)
        .filter(({ id }, index) => index >= MAX_CACHED_THREAD_COUNT || !threadTable.get(id))
        .map(({ id }) => id);
    if (evictedIds.length > 0) {
        const messageIds = evictedIds.flatMap(getThreadMessages).map(({ id }) => id);
        await Promise.all([
            messageTable.remove(...messageIds),
            cachedThreadTable.remove(...evictedIds),
        ]);
    }
}

useThreadsStore.subscribe(() => void evictThreads().catch(reportUnexpectedError));

/** Updates the store at once. A failed write only costs the offline copy, so it is not thrown. */
export function cacheMessages(threadId: string, messages: Message[]): Promise<void> {
    return Promise.all([
        cachedThreadTable.save({ id: threadId, usedAtMs: Date.now() }),
        messageTable.save(...messages),
    ]).then(evictThreads, reportUnexpectedError);
}

/** Fetches a thread's messages. One that changed on the device during the request is newer. */
export async function loadMessages(threadId: string): Promise<void> {
    const recordsAtStart = messageTable.useStore.getState().records;
    const { items } = await requestApi('get', '/threads/{thread_id}/messages', {
        path: { thread_id: threadId },
    });
    const changedMessages = items.filter((message) => {
        const storedMessage = messageTable.get(message.id);
        const isUntouched = storedMessage === recordsAtStart.get(message.id);
        return isUntouched && JSON.stringify(storedMessage) !== JSON.stringify(message);
    });
    await cacheMessages(threadId, changedMessages);
}

/** Returns the clarify card that is waiting for a reply, if there is one. */
export function findOpenClarification(messages: Message[]): Message | undefined {
    const lastMessage = messages.at(-1);
    return lastMessage?.role === 'clarify' && lastMessage.status === 'complete'
        ? lastMessage
        : undefined;
}
