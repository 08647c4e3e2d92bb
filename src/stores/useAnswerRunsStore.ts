import { create } from 'zustand';

import { streamAnswer, type AnswerRequest, type IdentifiedEvent } from '@/src/api/answerStream';
import { toApiError } from '@/src/api/ApiError';
import type { AnswerStage, Message } from '@/src/api/threadTypes';
import { requestSync } from '@/src/sync/engine';
import { onUserClosed } from '@/src/sync/lifecycle';
import { reportUnexpectedError } from '@/src/sync/worker';

import { refreshAccount } from './useAccountStore';
import { cacheMessages, messageTable } from './useMessagesStore';

/** An answer that the server is still writing, as far as this device has received it. */
export interface AnswerRun {
    answer: Message;
    stage: AnswerStage;
    isConnectionLost: boolean;
    /** The last event that `answer` includes. Without it, the server starts with a snapshot. */
    lastEventId?: string;
}

/** Runs by thread id. They change on every delta, so they are kept apart from stored messages. */
export const useAnswerRunsStore = create<{ runs: ReadonlyMap<string, AnswerRun> }>(() => ({
    runs: new Map(),
}));

const connections = new Map<string, AbortController>();

export const getAnswerRun = (threadId: string): AnswerRun | undefined =>
    useAnswerRunsStore.getState().runs.get(threadId);

/** Returns whether a stream of the thread is open or being opened. */
export const hasAnswerConnection = (threadId: string): boolean => connections.has(threadId);

function setRun(threadId: string, run: AnswerRun | null): void {
    const runs = new Map(useAnswerRunsStore.getState().runs);
    if (run) {
        runs.set(threadId, run);
    } else {
        runs.delete(threadId);
    }
    useAnswerRunsStore.setState({ runs });
}

function disconnect(threadId: string): void {
    connections.get(threadId)?.abort();
    connections.delete(threadId);
}

onUserClosed(() => {
    [...connections.keys()].forEach(disconnect);
    useAnswerRunsStore.setState({ runs: new Map() });
});

function applyEvent(run: AnswerRun, event: IdentifiedEvent): AnswerRun {
    const { answer } = run;
    const nextRun = { ...run, lastEventId: event.id ?? run.lastEventId };
    switch (event.event) {
        case 'progress': {
            const { stage, search } = event.data;
            return { ...nextRun, stage, answer: { ...answer, search: search ?? answer.search } };
        }
        case 'delta':
            return { ...nextRun, answer: { ...answer, content: answer.content + event.data.text } };
        case 'citation':
            return {
                ...nextRun,
                answer: { ...answer, citations: [...answer.citations, event.data] },
            };
        default:
            return { ...nextRun, answer: event.data };
    }
}

/** Stores the final state of an answer and ends its run. */
export function finishAnswer(answer: Message): void {
    void cacheMessages(answer.threadId, [answer]);
    if (getAnswerRun(answer.threadId)?.answer.id === answer.id) {
        disconnect(answer.threadId);
        setRun(answer.threadId, null);
    }
    refreshAccount().catch(reportUnexpectedError);
    requestSync();
}

/** Closes the run's connection, and stores its text so far for reading offline. */
export function markConnectionLost(threadId: string): void {
    const run = getAnswerRun(threadId);
    if (run) {
        disconnect(threadId);
        void cacheMessages(threadId, [run.answer]);
        setRun(threadId, { ...run, isConnectionLost: true });
    }
}

/**
 * Sends `request` and follows its stream. Resolves when the server has accepted it, at which point
 * `getAnswer` supplies the message that the events apply to. Rejects with `ApiError` before that.
 */
export function startRun(
    threadId: string,
    request: AnswerRequest,
    getAnswer: (answerId: string) => Message,
): Promise<void> {
    disconnect(threadId);
    const connection = new AbortController();
    connections.set(threadId, connection);
    let run: AnswerRun | null = null;

    return new Promise((resolve, reject) => {
        const handleEvents = (events: IdentifiedEvent[]) => {
            const [firstEvent] = events;
            if (!run && firstEvent.event === 'progress') {
                const answer = getAnswer(firstEvent.data.messageId);
                run = { answer, stage: firstEvent.data.stage, isConnectionLost: false };
                void cacheMessages(threadId, [answer]);
                resolve();
            }
            if (run) {
                run = events.reduce(applyEvent, run);
                setRun(threadId, run);
            }
        };

        const handleEnd = (error: unknown) => {
            const isCurrent = connections.get(threadId) === connection;
            if (isCurrent) {
                connections.delete(threadId);
            }
            if (!run) {
                reject(toApiError(error));
            } else if (!isCurrent) {
                return;
            } else if (!error) {
                finishAnswer(run.answer);
            } else if (run.lastEventId === request.lastEventId) {
                markConnectionLost(threadId);
            } else {
                // The connection delivered something new, so another one is likely to work.
                void attachToAnswer(run.answer);
            }
        };

        streamAnswer(request, connection, handleEvents).then(handleEnd, handleEnd);
    });
}

/** Follows an answer that is already running, from where this device left off. Never rejects. */
export async function attachToAnswer(storedAnswer: Message): Promise<void> {
    const { id, threadId } = storedAnswer;
    const run: AnswerRun = getAnswerRun(threadId) ?? {
        answer: storedAnswer,
        stage: storedAnswer.content ? 'writing' : 'queued',
        isConnectionLost: false,
    };
    if (run.answer.id !== id) {
        return;
    }
    setRun(threadId, { ...run, isConnectionLost: false });
    const request: AnswerRequest = {
        method: 'get',
        route: '/messages/{message_id}/events',
        path: { message_id: id },
        lastEventId: run.lastEventId,
    };
    try {
        await startRun(threadId, request, () => run.answer);
    } catch (error) {
        const { code } = toApiError(error);
        if (code === 'not_found') {
            messageTable.remove(id).catch(reportUnexpectedError);
            setRun(threadId, null);
        } else if (code !== 'cancelled') {
            markConnectionLost(threadId);
        }
    }
}
