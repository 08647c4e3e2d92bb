import type { AnswerEvent, Message, Thread } from '@/src/api/threadTypes';
import type { Method, Route } from '@/src/api/types';

import type { Account } from '../Account';
import { defineRoute, HttpError, type RouteDefinition, type RouteRequest } from '../routing';

export const getThreadTable = (account: Account) => account.getTable<Thread>('threads');
export const getMessageTable = (account: Account) => account.getTable<Message>('messages');

/** Like the server, gives each change a later `updatedAt`. */
export function touchThread(
    account: Account,
    threadId: string,
    changes: Partial<Thread> = {},
): Thread {
    const previousMs = Date.parse(getThreadTable(account).get(threadId).updatedAt);
    const updatedAt = new Date(
        Math.max(Date.parse(account.getTimestamp()), previousMs + 1),
    ).toISOString();
    return getThreadTable(account).update(threadId, { ...changes, updatedAt });
}

function getLiveThread(account: Account, threadId: string): Thread {
    const thread = getThreadTable(account).get(threadId);
    if (thread.deletedAt) throw new HttpError(404, 'not_found');
    return thread;
}

const listMessages = (account: Account, threadId: string): Message[] =>
    getMessageTable(account)
        .getAll()
        .filter((message) => message.threadId === threadId)
        .sort((a, b) => a.position - b.position);

function appendMessage(
    account: Account,
    fields: Pick<Message, 'id' | 'threadId' | 'role' | 'status' | 'content' | 'replyTo'>,
): Message {
    return getMessageTable(account).save({
        position: listMessages(account, fields.threadId).length,
        citations: [],
        options: null,
        search: null,
        errorCode: null,
        creditsUsed: 0,
        createdAt: account.getTimestamp(),
        ...fields,
    });
}

/** A stream route replies with its first event. `AnswerStreams` sends the rest. */
const defineStreamRoute = <M extends Method, R extends Route<M>>(
    method: M,
    route: R,
    handle: (request: RouteRequest<M, R>) => AnswerEvent,
): RouteDefinition => ({ method, route, handle });

const createFirstEvent = ({ id }: Message): AnswerEvent => ({
    event: 'progress',
    data: { messageId: id, stage: 'queued', search: null },
});

export const threadRoutes: RouteDefinition[] = [
    defineRoute('get', '/threads', ({ account, query }) =>
        getThreadTable(account).listChanges(query.since),
    ),
    defineRoute(
        'post',
        '/threads',
        ({ account, body }) =>
            getThreadTable(account).find(body.id) ??
            getThreadTable(account).save({
                ...body,
                purpose: body.purpose ?? 'question',
                userId: account.user.id,
                title: '',
                messageCount: 0,
                lastMessageAt: null,
                createdAt: account.getTimestamp(),
                updatedAt: account.getTimestamp(),
                deletedAt: null,
            }),
    ),
    defineRoute('get', '/threads/{thread_id}', ({ account, path }) =>
        getLiveThread(account, path.thread_id),
    ),
    defineRoute('patch', '/threads/{thread_id}', ({ account, path, body }) => {
        const { id, title, scope } = getLiveThread(account, path.thread_id);
        return touchThread(account, id, { title: body.title ?? title, scope: body.scope ?? scope });
    }),
    defineRoute('delete', '/threads/{thread_id}', ({ account, path }) => {
        touchThread(account, path.thread_id, { deletedAt: account.getTimestamp() });
        return undefined;
    }),
    defineRoute('get', '/threads/{thread_id}/messages', ({ account, path }) => ({
        items: listMessages(account, getLiveThread(account, path.thread_id).id),
    })),
    defineStreamRoute('post', '/threads/{thread_id}/messages', ({ account, path, body }) => {
        const { id: threadId, title } = getLiveThread(account, path.thread_id);
        const { id, content, replyTo = null } = body;
        const answerId = `answer-to-${id}`;
        if (!getMessageTable(account).find(id)) {
            if (account.user.creditsBalance === 0) throw new HttpError(402, 'out_of_credits');
            appendMessage(account, {
                id,
                threadId,
                role: 'user',
                status: 'complete',
                content,
                replyTo,
            });
            appendMessage(account, {
                id: answerId,
                threadId,
                role: 'assistant',
                status: 'streaming',
                content: '',
                replyTo: id,
            });
            touchThread(account, threadId, {
                title: title || content,
                lastMessageAt: account.getTimestamp(),
            });
        }
        return createFirstEvent(getMessageTable(account).get(answerId));
    }),
    defineRoute('get', '/messages/{message_id}', ({ account, path }) =>
        getMessageTable(account).get(path.message_id),
    ),
    defineStreamRoute('get', '/messages/{message_id}/events', ({ account, path }) =>
        createFirstEvent(getMessageTable(account).get(path.message_id)),
    ),
    defineRoute('post', '/messages/{message_id}/stop', ({ account, path }) =>
        getMessageTable(account).update(path.message_id, { status: 'stopped' }),
    ),
    defineStreamRoute('post', '/messages/{message_id}/continue', ({ account, path }) =>
        createFirstEvent(
            getMessageTable(account).update(path.message_id, {
                status: 'streaming',
                errorCode: null,
            }),
        ),
    ),
];
