import { fetch } from 'expo/fetch';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { Scope } from '@/src/api/threadTypes';
import { syncEverything } from '@/src/sync/engine';
import { flushPromises } from '@/src/testing/flushPromises';
import {
    buildCitation,
    installInMemoryApi,
    restartApp,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { AnswerStreams } from '@/src/testing/inMemoryApi/AnswerStreams';
import {
    getMessageTable,
    getThreadTable,
    touchThread,
} from '@/src/testing/inMemoryApi/routes/threads';

import {
    askQuestion,
    attachToUnfinishedAnswers,
    refreshThread,
    resumeAnswer,
    stopAnswer,
} from './answerActions';
import { setAccount } from './useAccountStore';
import { getAnswerRun, markConnectionLost } from './useAnswerRunsStore';
import { cacheMessages, getThreadMessages, MAX_CACHED_THREAD_COUNT } from './useMessagesStore';
import { signOut, useSessionStore } from './useSessionStore';
import { prepareThread } from './useThreadsStore';

const threadId = 'thread-1';
const scope: Scope = { wholeLibrary: true, documentIds: [], web: false };
const QUESTION = { threadId, scope, content: 'Do naps help?' };

let api: InMemoryApi;
let streams: AnswerStreams;

const getAnswer = () => getAnswerRun(threadId)?.answer ?? getThreadMessages(threadId)[1];

async function askAndReceive(text: string) {
    await askQuestion(QUESTION);
    streams.write(text);
    await flushPromises();
}

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    streams = new AnswerStreams(api);
});

afterEach(async () => {
    jest.useRealTimers();
    await restartApp();
});

it('receives multi-byte text intact when it arrives one byte at a time', async () => {
    streams.chunkSize = 1;

    await askAndReceive('5 µg, 日本語');

    expect(getAnswer()).toMatchObject({ content: '5 µg, 日本語', status: 'streaming' });
});

it('stores the finished answer and ends its run', async () => {
    await askAndReceive('Yes.');

    streams.finish({ creditsUsed: 3 });
    await flushPromises();

    expect(getAnswerRun(threadId)).toBeUndefined();
    expect(getAnswer()).toMatchObject({ content: 'Yes.', status: 'complete', creditsUsed: 3 });
});

it.each([0, 1, 2, 3])(
    'has the same text when the stream is cut before event %d',
    async (cutIndex) => {
        const steps = [
            () => streams.write('Naps '),
            () => streams.cite(buildCitation()),
            () => streams.write('help '),
            () => streams.write('[^1].'),
        ];
        await askQuestion(QUESTION);

        steps.forEach((step, index) => {
            if (index === cutIndex) streams.cut();
            step();
        });
        await flushPromises();

        expect(getAnswer()).toMatchObject({
            content: 'Naps help [^1].',
            citations: [buildCitation()],
        });
    },
);

it('reconnects from the last event that it applied', async () => {
    await askAndReceive('Naps ');

    streams.cut();
    await flushPromises();

    expect(jest.mocked(fetch).mock.lastCall?.[1]?.headers).toMatchObject({ 'Last-Event-ID': '1' });
});

it('marks the connection as lost when it cannot reconnect', async () => {
    await askAndReceive('Naps ');

    api.isOffline = true;
    streams.cut();
    await flushPromises();

    expect(getAnswerRun(threadId)).toMatchObject({
        isConnectionLost: true,
        answer: { content: 'Naps ' },
    });
});

it('gives up on a silent connection after the timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
    await askAndReceive('Naps ');

    api.isOffline = true;
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await flushPromises();

    expect(getAnswerRun(threadId)?.isConnectionLost).toBe(true);
});

it('shows the whole answer when a refresh finds that it finished while disconnected', async () => {
    await askAndReceive('Naps ');
    markConnectionLost(threadId);
    streams.write('help.');
    streams.finish();

    await refreshThread(threadId);

    expect(getAnswer()).toMatchObject({ content: 'Naps help.', status: 'complete' });
});

it('does not cancel a Resume request when the thread is refreshed before its response', async () => {
    await askAndReceive('Naps ');
    await stopAnswer(getAnswer());
    const respond = jest.mocked(fetch).getMockImplementation()!;
    jest.mocked(fetch).mockImplementationOnce(async (url, init) => {
        const response = await respond(url, init);
        await refreshThread(threadId);
        return response;
    });

    await expect(resumeAnswer(getAnswer())).resolves.toBeUndefined();
});

it('picks up the same answer after a restart', async () => {
    await askAndReceive('Naps ');
    await restartApp();
    streams.write('help.');

    await attachToUnfinishedAnswers();
    await flushPromises();

    expect(getAnswer()).toMatchObject({ id: streams.answer.id, content: 'Naps help.' });
});

it('keeps a finished thread for reading offline after a restart', async () => {
    await askAndReceive('Yes.');
    streams.finish();
    await flushPromises();

    api.isOffline = true;
    await restartApp();

    expect(getThreadMessages(threadId).map(({ content }) => content)).toEqual([
        'Do naps help?',
        'Yes.',
    ]);
});

it('appends to a stopped answer on Resume', async () => {
    await askAndReceive('Naps ');
    await stopAnswer(getAnswer());

    await resumeAnswer(getAnswer());
    streams.write('help.');
    await flushPromises();

    expect(getAnswer()).toMatchObject({ content: 'Naps help.', status: 'streaming' });
});

it('does not ask twice when a question is retried after a lost response', async () => {
    api.failNext('post', '/threads/{thread_id}/messages', 'lostResponse');
    await expect(askQuestion(QUESTION)).rejects.toMatchObject({ code: 'network' });

    await askQuestion(QUESTION);

    expect(getMessageTable(api.account).getAll()).toHaveLength(2);
});

it('stores nothing when the server refuses a question for lack of credits', async () => {
    api.account.user = { ...api.account.user, creditsBalance: 0 };

    await expect(askQuestion(QUESTION)).rejects.toMatchObject({
        code: 'out_of_credits',
        status: 402,
    });

    expect(getThreadMessages(threadId)).toEqual([]);
});

it('asks when a stored balance of 0 is out of date', async () => {
    await setAccount({ ...api.account.user, creditsBalance: 0 });

    await askQuestion(QUESTION);

    expect(getThreadMessages(threadId)).toHaveLength(2);
});

it('gives the thread a changed scope before the next question', async () => {
    await prepareThread(threadId, scope, 'question');

    await askQuestion({ ...QUESTION, scope: { ...scope, web: true } });

    expect(getThreadTable(api.account).get(threadId).scope.web).toBe(true);
});

it('returns to sign-in when a stream gets a 401', async () => {
    await askAndReceive('Naps ');

    api.account.isSessionValid = false;
    streams.cut();
    await flushPromises();

    expect(useSessionStore.getState().status).toBe('signedOut');
});

it('ends its runs on sign-out', async () => {
    await askAndReceive('Naps ');

    await signOut();
    await flushPromises();

    expect(getAnswerRun(threadId)).toBeUndefined();
});

it('removes the messages of a thread that another device deleted', async () => {
    await askAndReceive('Yes.');
    streams.finish();
    await flushPromises();

    touchThread(api.account, threadId, { deletedAt: api.account.getTimestamp() });
    await syncEverything();

    expect(getThreadMessages(threadId)).toEqual([]);
});

it('evicts the least recently used thread beyond the limit', async () => {
    await askAndReceive('Yes.');
    jest.useFakeTimers({ now: Date.now() + 1000, doNotFake: ['setImmediate', 'nextTick'] });

    for (let index = 0; index < MAX_CACHED_THREAD_COUNT; index += 1) {
        await prepareThread(`other-${index}`, scope, 'question');
        await cacheMessages(`other-${index}`, []);
    }

    expect(getThreadMessages(threadId)).toEqual([]);
});
