import type { LiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import colors from '@/colors.json';

import type { AnswerProgress, AnswerProgressContent } from '../types';
import { answerActivity, type AnswerActivityProps } from './answerActivity';

/** iOS marks a Live Activity as outdated when the suspended app has not updated it for this long. */
const STALE_AFTER_MS = 2 * 60 * 1000;

/** On Android this is a foreground service with an ongoing notification; on iOS, background time. */
const updateBackgroundService = async (
    content: AnswerProgressContent | undefined,
): Promise<void> => {
    if (!content) {
        return BackgroundService.isRunning() ? BackgroundService.stop() : undefined;
    }
    const notification = {
        taskTitle: content.status,
        taskDesc: content.title,
        linkingURI: content.deepLink,
    };
    if (BackgroundService.isRunning()) {
        return BackgroundService.updateNotification(notification);
    }
    // The task never settles: the answer streams elsewhere, and `stop()` ends the service.
    return BackgroundService.start(() => new Promise(() => {}), {
        ...notification,
        taskName: 'answer',
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        color: colors.light.primary,
        progressBar: { max: 1, value: 0, indeterminate: true },
        foregroundServiceType: ['shortService'],
    });
};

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
        enqueueOperation(() => updateBackgroundService([...contentByAnswerId.values()].at(-1)));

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
    BackgroundService.on('expiration', () => enqueueOperation(() => BackgroundService.stop()));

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
