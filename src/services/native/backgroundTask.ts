import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '../types';

const TASK_NAME = 'background-sync';
/** The shortest interval that the system accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask = {
    register: (task) => {
        defineTask(TASK_NAME, () =>
            task().then(
                () => BackgroundTaskResult.Success,
                () => BackgroundTaskResult.Failed,
            ),
        );
        void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
};
