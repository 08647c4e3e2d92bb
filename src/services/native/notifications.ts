import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import i18n from '@/src/i18n';

import type { Notifications } from '../types';

const CHANNEL_ID = 'answers';

/** Android 13 shows its permission prompt only once a channel exists. */
const createAndroidChannel = async (): Promise<void> => {
    if (Platform.OS === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
            name: i18n.t('notificationChannel', { ns: 'account' }),
            importance: ExpoNotifications.AndroidImportance.DEFAULT,
        });
    }
};

/** Clears the stored response, so that a later launch does not open the same link again. */
const takeDeepLink = (response: ExpoNotifications.NotificationResponse | null): string | null => {
    ExpoNotifications.clearLastNotificationResponse();
    const deepLink = response?.notification.request.content.data?.deepLink;
    return typeof deepLink === 'string' ? deepLink : null;
};

export const notifications: Notifications = {
    requestPermission: async () => {
        await createAndroidChannel();
        const permission = await ExpoNotifications.getPermissionsAsync();
        // Android reports `denied` before the first prompt too, so `canAskAgain` decides.
        if (permission.granted || !permission.canAskAgain) {
            return permission.granted;
        }
        return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    show: async ({ id, title, body, deepLink }) => {
        await createAndroidChannel();
        await ExpoNotifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, data: { deepLink } },
            trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
        });
    },
    dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
    takeLaunchDeepLink: () => takeDeepLink(ExpoNotifications.getLastNotificationResponse()),
    subscribeToDeepLinks: (listener) => {
        const subscription = ExpoNotifications.addNotificationResponseReceivedListener(
            (response) => {
                const deepLink = takeDeepLink(response);
                if (deepLink) {
                    listener(deepLink);
                }
            },
        );
        return () => subscription.remove();
    },
};
