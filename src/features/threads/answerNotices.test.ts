import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { askQuestion } from '@/src/stores/answerActions';
import { getAnswerRun } from '@/src/stores/useAnswerRunsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import type { FakeServices } from '@/src/testing/fakeServices';
import { flushPromises } from '@/src/testing/flushPromises';
import { buildCitation, installInMemoryApi, restartApp } from '@/src/testing/inMemoryApi';
import { AnswerStreams } from '@/src/testing/inMemoryApi/AnswerStreams';

import { notifyOfFinishedAnswers } from './answerNotices';
import { WHOLE_LIBRARY } from './scope';
import { useThreadsEffects } from './useThreadsEffects';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `pincite://${path}` }));

const threadId = 'thread-1';
const NOTIFICATION = { title: 'Do naps help?', deepLink: 'pincite://threads/thread-1' };

let services: FakeServices;
let streams: AnswerStreams;
let effects: ReturnType<typeof renderHook>;

async function finishAnswer() {
    streams.finish({ citations: [buildCitation()] });
    await flushPromises();
}

beforeEach(async () => {
    jest.clearAllMocks();
    AppState.currentState = 'active';
    const installation = await installInMemoryApi();
    services = installation.services;
    streams = new AnswerStreams(installation.api);
    effects = renderHook(useThreadsEffects);
    await askQuestion({ threadId, scope: WHOLE_LIBRARY, content: 'Do naps help?' });
});

afterEach(restartApp);

it('shows the stage of a running answer to the system, and none of its deltas', async () => {
    streams.write('Naps ');
    streams.write('help.');
    await flushPromises();

    expect(jest.mocked(services.answerProgress.show).mock.calls).toEqual([
        [streams.answer.id, { ...NOTIFICATION, status: 'Starting…' }],
    ]);
});

it('ends the progress entry when the answer ends', async () => {
    await finishAnswer();

    expect(services.answerProgress.end).toHaveBeenCalledWith(streams.answer.id);
});

it('announces only the finished answer in the foreground', async () => {
    streams.write('Naps help.');

    await finishAnswer();

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
        ['Answer ready, with 1 source.'],
    ]);
    expect(services.notifications.show).not.toHaveBeenCalled();
});

it('posts a notification when the answer finishes in the background', async () => {
    AppState.currentState = 'background';

    await finishAnswer();

    expect(services.notifications.show).toHaveBeenCalledWith(expect.objectContaining(NOTIFICATION));
});

it('posts a notification from the background task after the app was terminated', async () => {
    effects.unmount();
    await restartApp();
    AppState.currentState = 'background';
    await finishAnswer();

    await notifyOfFinishedAnswers();

    expect(services.notifications.show).toHaveBeenCalledWith(expect.objectContaining(NOTIFICATION));
});

it('reconnects by itself when the network returns', async () => {
    useSyncStore.setState({ isOnline: false });
    streams.write('Naps help.');

    useSyncStore.setState({ isOnline: true });
    await flushPromises();

    expect(getAnswerRun(threadId)).toMatchObject({
        isConnectionLost: false,
        answer: { content: 'Naps help.' },
    });
});
