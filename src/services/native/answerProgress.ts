import type { LiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';

import colors from '@/colors.json';

import type { AnswerProgress, AnswerProgressContent } from '../types';
import { answerActivity, type AnswerActivityProps } from './answerActivity';
import {
    runBackgroundService,
    stopBackgroundService,
    subscribeToExpiration,
} from './backgroundService';

/** iOS marks a Live Activity as outdated when the suspended app has not updated it for this long. */
const STALE_AFTER_MS = 2 * 60 * 1000;

export const createAnswerProgress = (): AnswerProgress => {
    const contentByAnswerId = new Map<string, AnswerProgressContent>();
    const activityByAnswerId = new Map<string, LiveActivity<AnswerActivityProps>>();
    let lastOperation = Promise.resolve();

    /**
     * Runs operations in order, so that an end never overtakes its start. Failures are dropped:
     * the system refuses when the user has disabled Live Activities, and the answer continues.
     */
    const enqueueOperation = (operation: () => Promise<unknown>): Promise<void> => {
        lastOperation = lastOperation.then(operation).then(
            () => undefined,
            () => undefined,
        );
        return lastOperation;
    };

    const refreshService = () =>
        enqueueOperation(() => {
            const latestContent = [...contentByAnswerId.values()].at(-1);
            return latestContent ? runBackgroundService(latestContent) : stopBackgroundService();
        });

    const showActivity = async (
        answerId: string,
        { title, status, deepLink }: AnswerProgressContent,
    ) => {
        const props = { title, status, tintColor: colors.dark.primary };
        const staleDate = new Date(Date.now() + STALE_AFTER_MS);
        const activity = activityByAnswerId.get(answerId);
        if (activity) {
            await activity.update(props, staleDate);
        } else if (Platform.OS === 'ios') {
            activityByAnswerId.set(answerId, answerActivity.start(props, deepLink, staleDate));
        }
    };

    // After iOS ends the background time, the next `show` has to request it again.
    subscribeToExpiration(() => enqueueOperation(stopBackgroundService));

    return {
        show: (answerId, content) => {
            contentByAnswerId.set(answerId, content);
            void enqueueOperation(() => showActivity(answerId, content));
            return refreshService();
        },
        end: (answerId) => {
            contentByAnswerId.delete(answerId);
            void enqueueOperation(async () => {
                const activity = activityByAnswerId.get(answerId);
                activityByAnswerId.delete(answerId);
                await activity?.end('immediate');
            });
            return refreshService();
        },
        endAll: () => {
            contentByAnswerId.clear();
            void enqueueOperation(() => {
                activityByAnswerId.clear();
                return Promise.all(
                    answerActivity.getInstances().map((activity) => activity.end('immediate')),
                );
            });
            return refreshService();
        },
    };
};
