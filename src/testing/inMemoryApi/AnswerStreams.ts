import { ReadableStream, type ReadableStreamDefaultController } from 'node:stream/web';

import { fetch } from 'expo/fetch';

import type { AnswerEvent, Message } from '@/src/api/threadTypes';
import type { Citation } from '@/src/api/types';

import type { InMemoryApi } from './InMemoryApi';
import { getMessageTable, touchThread } from './routes/threads';

type Connection = ReadableStreamDefaultController<Uint8Array>;

interface StreamInit {
    method: string;
    headers: Record<string, string>;
    body?: string;
    signal: AbortSignal;
}

/**
 * Serves `expo/fetch` from `api`, and lets a test play the worker that writes the latest answer of
 * `api.account`.
 */
export class AnswerStreams {
    /** The size of each network chunk, in bytes. */
    chunkSize = Infinity;
    private readonly connections = new Set<Connection>();
    /** An event's id is its 1-based index here. */
    private readonly log: AnswerEvent[] = [];

    constructor(private readonly api: InMemoryApi) {
        (fetch as jest.Mock).mockImplementation((url: string, init: StreamInit) =>
            this.respond(url, init),
        );
    }

    get answer(): Message {
        const answers = getMessageTable(this.api.account)
            .getAll()
            .filter(({ role }) => role !== 'user');
        return answers[answers.length - 1];
    }

    write(text: string): void {
        this.update({ content: this.answer.content + text });
        this.publish({ event: 'delta', data: { text } });
    }

    cite(citation: Citation): void {
        this.update({ citations: [...this.answer.citations, citation] });
        this.publish({ event: 'citation', data: citation });
    }

    finish(changes: Partial<Message> = {}): void {
        const data = this.update({ status: 'complete', creditsUsed: 1, ...changes });
        touchThread(this.api.account, data.threadId);
        this.connections.forEach((connection) => this.send(connection, { event: 'done', data }));
        this.cut();
    }

    /** Ends every open stream, as a dropped connection does. */
    cut(): void {
        this.connections.forEach((connection) => connection.close());
        this.connections.clear();
    }

    private update(changes: Partial<Message>): Message {
        return getMessageTable(this.api.account).update(this.answer.id, changes);
    }

    private publish(event: AnswerEvent): void {
        this.log.push(event);
        this.connections.forEach((connection) => this.send(connection, event));
    }

    private send(connection: Connection, { event, data }: AnswerEvent, id = this.log.length): void {
        const bytes = new TextEncoder().encode(
            `id: ${id}\r\nevent: ${event}\r\ndata: ${JSON.stringify(data)}\r\n\r\n`,
        );
        for (let offset = 0; offset < bytes.length; offset += this.chunkSize) {
            connection.enqueue(bytes.slice(offset, offset + this.chunkSize));
        }
    }

    private open(connection: Connection, firstEvent: AnswerEvent, lastEventId?: string): void {
        const startIndex = Number(lastEventId ?? this.log.length);
        this.send(connection, firstEvent, startIndex);
        if (lastEventId === undefined) {
            this.send(connection, { event: 'snapshot', data: this.answer });
        }
        this.log
            .slice(startIndex)
            .forEach((event, offset) => this.send(connection, event, startIndex + offset + 1));
        if (this.answer.status === 'streaming') {
            this.connections.add(connection);
        } else {
            this.send(connection, { event: 'done', data: this.answer });
            connection.close();
        }
    }

    private async respond(url: string, { method, headers, body, signal }: StreamInit) {
        const authorization = headers.Authorization;
        const outcome = await this.api.dispatch({
            method,
            url,
            authorization,
            body: body && JSON.parse(body),
        });
        if (typeof outcome === 'string') {
            throw new TypeError(`fetch failed: outcome=${outcome}`);
        }
        const { status, data } = outcome;
        if (status >= 400) {
            return { ok: false, status, text: async () => JSON.stringify(data) };
        }
        const stream = new ReadableStream<Uint8Array>({
            start: (connection) => {
                signal.addEventListener('abort', () => {
                    this.connections.delete(connection);
                    connection.error(new Error('The request was aborted'));
                });
                this.open(connection, data as AnswerEvent, headers['Last-Event-ID']);
            },
        });
        return { ok: true, status, body: stream };
    }
}
