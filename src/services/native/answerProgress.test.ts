import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { answerActivity } from './answerActivity';
import { createAnswerProgress } from './answerProgress';

let mockIsRunning = false;
const mockActivity = { update: jest.fn(), end: jest.fn() };

jest.mock('./answerActivity', () => ({
    answerActivity: { start: jest.fn(() => mockActivity), getInstances: () => [mockActivity] },
}));
jest.mock('react-native-background-actions', () => ({
    on: jest.fn(),
    isRunning: () => mockIsRunning,
    start: jest.fn(async () => (mockIsRunning = true)),
    stop: jest.fn(async () => (mockIsRunning = false)),
    updateNotification: jest.fn(),
}));

const CONTENT = { title: 'Naps', status: 'Searching', deepLink: 'pincite://threads/1' };

beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'ios');
    mockIsRunning = false;
});

test('starts one Live Activity per answer and then updates it', async () => {
    const progress = createAnswerProgress();

    await progress.show('a', CONTENT);
    await progress.show('a', { ...CONTENT, status: 'Writing' });

    expect(jest.mocked(answerActivity.start).mock.calls).toEqual([
        [expect.objectContaining({ status: 'Searching' }), CONTENT.deepLink, expect.any(Date)],
    ]);
    expect(mockActivity.update).toHaveBeenCalledWith(
        expect.objectContaining({ status: 'Writing' }),
        expect.any(Date),
    );
});

test('requests background time even if Live Activities are disabled', async () => {
    jest.mocked(answerActivity.start).mockImplementationOnce(() => {
        throw new Error('Live Activities are not supported');
    });

    await createAnswerProgress().show('a', CONTENT);

    expect(mockIsRunning).toBe(true);
});

describe('on Android', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        jest.useFakeTimers();
    });
    afterEach(() => jest.useRealTimers());

    test('shows an ongoing notification and no Live Activity', async () => {
        void createAnswerProgress().show('a', CONTENT);
        await jest.runAllTimersAsync();

        expect(answerActivity.start).not.toHaveBeenCalled();
        expect(BackgroundService.start).toHaveBeenCalledWith(
            expect.any(Function),
            expect.objectContaining({
                linkingURI: CONTENT.deepLink,
                foregroundServiceType: ['shortService'],
            }),
        );
    });

    test('does not stop a service that is still starting', async () => {
        const progress = createAnswerProgress();
        void progress.show('a', CONTENT);
        await jest.advanceTimersByTimeAsync(10);

        void progress.end('a');
        await jest.advanceTimersByTimeAsync(10);

        expect(mockIsRunning).toBe(true);
    });

    test('restarts a service that the system has timed out', async () => {
        const progress = createAnswerProgress();
        void progress.show('a', CONTENT);
        await jest.advanceTimersByTimeAsync(180_000);

        void progress.show('a', CONTENT);
        await jest.runAllTimersAsync();

        expect(BackgroundService.start).toHaveBeenCalledTimes(2);
    });
});

test('keeps background time until the last answer ends', async () => {
    const progress = createAnswerProgress();
    await progress.show('a', CONTENT);
    await progress.show('b', CONTENT);

    await progress.end('a');
    expect(mockIsRunning).toBe(true);

    await progress.end('b');
    expect(mockIsRunning).toBe(false);
});

test('leaves nothing running when an answer ends before its start has finished', async () => {
    const progress = createAnswerProgress();

    await Promise.all([progress.show('a', CONTENT), progress.end('a')]);

    expect(mockActivity.end).toHaveBeenCalledWith('immediate');
    expect(mockIsRunning).toBe(false);
});

test('requests background time again after it expired', async () => {
    const progress = createAnswerProgress();
    await progress.show('a', CONTENT);

    await jest.mocked(BackgroundService.on).mock.lastCall![1]();
    await progress.show('a', CONTENT);

    expect(BackgroundService.start).toHaveBeenCalledTimes(2);
});

test('ends the Live Activities of a terminated process', async () => {
    await createAnswerProgress().endAll();

    expect(mockActivity.end).toHaveBeenCalledWith('immediate');
});
