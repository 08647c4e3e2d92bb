import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import colors from '@/colors.json';

import type { AnswerProgressContent } from '../types';

/**
 * Android crashes an app that stops a foreground service before the service has shown its
 * notification, and the library resolves `start` before that.
 */
const ANDROID_STARTUP_MS = 1000;
/**
 * Android ends a `shortService` after three minutes without telling the library. An update after
 * that would post an ongoing notification that nothing removes.
 */
const ANDROID_LIFETIME_MS = 170_000;

let startedAtMs = 0;

const createNotification = ({ title, status, deepLink }: AnswerProgressContent) => ({
    taskTitle: status,
    taskDesc: title,
    linkingURI: deepLink,
});

const startBackgroundService = async (content: AnswerProgressContent): Promise<void> => {
    startedAtMs = Date.now();
    // The task never settles: the answer streams elsewhere, and `stop()` ends the service.
    await BackgroundService.start(() => new Promise(() => {}), {
        ...createNotification(content),
        taskName: 'answer',
        taskIcon: { name: 'notification_icon', type: 'drawable' },
        color: colors.light.primary,
        progressBar: { max: 1, value: 0, indeterminate: true },
        foregroundServiceType: ['shortService'],
    });
    if (Platform.OS === 'android') {
        await new Promise((resolve) => setTimeout(resolve, ANDROID_STARTUP_MS));
    }
};

export const stopBackgroundService = async (): Promise<void> => {
    if (BackgroundService.isRunning()) {
        await BackgroundService.stop();
    }
};

/**
 * Starts or updates a foreground service with an ongoing notification on Android, and requests
 * background time on iOS. Await it before the next call to this module.
 */
export const runBackgroundService = async (content: AnswerProgressContent): Promise<void> => {
    if (Platform.OS === 'android' && Date.now() - startedAtMs > ANDROID_LIFETIME_MS) {
        await stopBackgroundService();
    }
    return BackgroundService.isRunning()
        ? BackgroundService.updateNotification(createNotification(content))
        : startBackgroundService(content);
};

/** Calls `listener` when iOS ends the background time. */
export const subscribeToExpiration = (listener: () => void): void => {
    BackgroundService.on('expiration', listener);
};
