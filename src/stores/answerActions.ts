import { ApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import type { Message, Scope, Thread } from '@/src/api/threadTypes';
import { getTimestamp } from '@/src/sync/clock';
import { onUserClosed } from '@/src/sync/lifecycle';
import { reportUnexpectedError } from '@/src/sync/worker';
import { createId } from '@/src/utils/ids';

import { refreshAccount, useAccountStore } from './useAccountStore';
import {
    attachToAnswer,
    finishAnswer,
    getAnswerRun,
    hasAnswerConnection,
    startRun,
} from './useAnswerRunsStore';
import { cacheMessages, getThreadMessages, loadMessages, messageTable } from './useMessagesStore';
import { loadThread, prepareThread, threadTable } from './useThreadsStore';

export const MAX_QUESTION_LENGTH = 4000;

export interface Question {
    /** A new id starts a new thread. */
    threadId: string;
    scope: Scope;
    content: string;
    /** The id of the clarify card that `content` replies to. */
    replyTo?: string;
    purpose?: Thread['purpose'];
}

/** The ids of questions whose reply never arrived. A retry reuses one, so it is not charged twice. */
const unconfirmedQuestionIds = new Map<string, string>();
onUserClosed(() => unconfirmedQuestionIds.clear());

function createMessage(
    fields: Pick<Message, 'id' | 'threadId' | 'role'> & Partial<Message>,
): Message {
    return {
        position: (getThreadMessages(fields.threadId).at(-1)?.position ?? -1) + 1,
        content: '',
        status: 'complete',
        citations: [],
        options: null,
        replyTo: null,
        search: null,
        errorCode: null,
        creditsUsed: 0,
        createdAt: getTimestamp(),
        ...fields,
    };
}

async function requireCredits(): Promise<void> {
    const hasNoCredits = () => useAccountStore.getState().user?.creditsBalance === 0;
    if (hasNoCredits()) {
        // The stored balance may predate the monthly reset or a purchase on another device.
        await refreshAccount();
    }
    if (hasNoCredits()) {
        throw new ApiError('out_of_credits', 402);
    }
}

/** Resolves when the server has accepted the question; its answer then streams as an `AnswerRun`. */
export async function askQuestion(question: Question): Promise<void> {
    const { threadId, scope, content, replyTo = null, purpose = 'question' } = question;
    const retryKey = JSON.stringify([threadId, content]);
    const isRetry = unconfirmedQuestionIds.has(retryKey);
    if (!replyTo && !isRetry) {
        await requireCredits();
    }
    await prepareThread(threadId, scope, purpose);

    const id = unconfirmedQuestionIds.get(retryKey) ?? createId();
    unconfirmedQuestionIds.set(retryKey, id);
    await startRun(
        threadId,
        {
            method: 'post',
            route: '/threads/{thread_id}/messages',
            path: { thread_id: threadId },
            body: { id, content, replyTo },
        },
        (answerId) => {
            const sent =
                messageTable.get(id) ??
                createMessage({ id, threadId, role: 'user', content, replyTo });
            void cacheMessages(threadId, [sent]);
            return createMessage({
                id: answerId,
                threadId,
                position: sent.position + 1,
                role: 'assistant',
                status: 'streaming',
                replyTo: id,
            });
        },
    );
    unconfirmedQuestionIds.delete(retryKey);
    // The server names a thread after its first question.
    loadThread(threadId).catch(reportUnexpectedError);
}

/** Stops a streaming answer and keeps its text, or cancels a clarify card. */
export async function stopAnswer({ id }: Message): Promise<void> {
    finishAnswer(
        await requestApi('post', '/messages/{message_id}/stop', { path: { message_id: id } }),
    );
}

/** Continues a stopped or failed answer. */
export function resumeAnswer(answer: Message): Promise<void> {
    return startRun(
        answer.threadId,
        {
            method: 'post',
            route: '/messages/{message_id}/continue',
            path: { message_id: answer.id },
        },
        () => ({ ...answer, status: 'streaming', errorCode: null }),
    );
}

const isStreaming = ({ status }: Message): boolean => status === 'streaming';

/** Reconnects to each answer that was unfinished when this device last heard of it. */
export async function attachToUnfinishedAnswers(): Promise<void> {
    await Promise.all(messageTable.getAll().filter(isStreaming).map(attachToAnswer));
}

/** Fetches those answers once, without a stream, and returns the ones that have finished. */
export async function fetchFinishedAnswers(): Promise<Message[]> {
    const outcomes = await Promise.allSettled(
        messageTable
            .getAll()
            .filter(isStreaming)
            .map(({ id }) =>
                requestApi('get', '/messages/{message_id}', { path: { message_id: id } }),
            ),
    );
    const finishedAnswers = outcomes
        .flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []))
        .filter((answer) => !isStreaming(answer));
    finishedAnswers.forEach(finishAnswer);
    return finishedAnswers;
}

/**
 * Fetches a thread's messages, ends a disconnected run whose answer has finished, and follows an
 * answer that another device has started.
 */
export async function refreshThread(threadId: string): Promise<void> {
    if (!threadTable.get(threadId)) {
        await loadThread(threadId);
    }
    await loadMessages(threadId);
    // An open stream delivers the answer itself, and attaching would cancel its request.
    if (hasAnswerConnection(threadId)) {
        return;
    }
    const disconnectedRun = getAnswerRun(threadId);
    const fetchedAnswer = disconnectedRun && messageTable.get(disconnectedRun.answer.id);
    if (fetchedAnswer && !isStreaming(fetchedAnswer)) {
        finishAnswer(fetchedAnswer);
    }
    const unfinishedAnswer = getThreadMessages(threadId).find(isStreaming);
    if (unfinishedAnswer && !getAnswerRun(threadId)) {
        void attachToAnswer(unfinishedAnswer);
    }
}
