import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: jest.fn(),
}));

const runAsSystem = (task: () => Promise<void>) => {
    backgroundTask.register(task);
    const executor = jest.mocked(defineTask).mock.lastCall![1] as () => Promise<unknown>;
    return executor();
};

test('registers the task that it defines', () => {
    backgroundTask.register(jest.fn());

    const [taskName] = jest.mocked(defineTask).mock.lastCall!;
    expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test('reports a finished task as a success', async () => {
    expect(await runAsSystem(() => Promise.resolve())).toBe(BackgroundTaskResult.Success);
});

test('reports a rejected task as a failure', async () => {
    expect(await runAsSystem(() => Promise.reject(new Error()))).toBe(BackgroundTaskResult.Failed);
});
