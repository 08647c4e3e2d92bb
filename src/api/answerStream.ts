import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { ApiError, parseErrorResponse } from './ApiError';
import { getApiUrl, getAuthHeaders, REQUEST_TIMEOUT_MS, runRequest } from './client';
import type { AnswerEvent } from './threadTypes';
import type { Schemas } from './types';

const EVENT_NAMES = ['progress', 'delta', 'citation', 'clarify', 'snapshot', 'done'];

export type AnswerRequest = { lastEventId?: string } & (
    | {
          method: 'post';
          route: '/threads/{thread_id}/messages';
          path: { thread_id: string };
          body: Schemas['MessageCreate'];
      }
    | { method: 'post'; route: '/messages/{message_id}/continue'; path: { message_id: string } }
    | { method: 'get'; route: '/messages/{message_id}/events'; path: { message_id: string } }
);

export type IdentifiedEvent = AnswerEvent & { id?: string };

/**
 * Runs one network `step`. expo/fetch has no timeout, and the server pings every 5 s, so
 * REQUEST_TIMEOUT_MS of silence means that the connection is dead.
 */
async function runWithTimeout<Result>(
    step: () => Promise<Result>,
    connection: AbortController,
): Promise<Result> {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
        hasTimedOut = true;
        connection.abort();
    }, REQUEST_TIMEOUT_MS);
    try {
        return await step();
    } catch {
        const code = connection.signal.aborted ? 'cancelled' : 'network';
        throw new ApiError(hasTimedOut ? 'timeout' : code);
    } finally {
        clearTimeout(timer);
    }
}

async function openResponseBody(request: AnswerRequest, connection: AbortController) {
    const init = {
        method: request.method.toUpperCase(),
        headers: {
            ...getAuthHeaders(),
            Accept: 'text/event-stream',
            ...('body' in request && { 'Content-Type': 'application/json' }),
            ...(request.lastEventId && { 'Last-Event-ID': request.lastEventId }),
        },
        body: 'body' in request ? JSON.stringify(request.body) : undefined,
        signal: connection.signal,
    };
    const url = getApiUrl(request.route, request.path);
    const response = await runWithTimeout(() => fetch(url, init), connection);
    if (!response.ok || !response.body) {
        const errorBody = await runWithTimeout(() => response.text(), connection);
        throw parseErrorResponse(response.status, errorBody);
    }
    return response.body;
}

/**
 * Passes the events of each network chunk to `onEvents`, and resolves after `done`. Rejects with
 * `ApiError`: `network` when the stream ends early, `cancelled` after `connection.abort()`.
 */
export function streamAnswer(
    request: AnswerRequest,
    connection: AbortController,
    onEvents: (events: IdentifiedEvent[]) => void,
): Promise<void> {
    const pendingEvents: IdentifiedEvent[] = [];
    const decoder = new TextDecoder();
    const parser = createParser({
        onEvent: ({ id, event = '', data }) => {
            if (EVENT_NAMES.includes(event)) {
                pendingEvents.push({ id, event, data: JSON.parse(data) } as IdentifiedEvent);
            }
        },
    });

    return runRequest(request.method, request.route, async () => {
        const reader = (await openResponseBody(request, connection)).getReader();
        let isDone = false;
        while (!isDone) {
            const chunk = await runWithTimeout(() => reader.read(), connection);
            if (connection.signal.aborted || chunk.done) {
                throw new ApiError(connection.signal.aborted ? 'cancelled' : 'network');
            }
            parser.feed(decoder.decode(chunk.value, { stream: true }));
            isDone = pendingEvents.at(-1)?.event === 'done';
            if (pendingEvents.length > 0) {
                onEvents(pendingEvents.splice(0));
            }
        }
    });
}
