import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { DEFAULT: 5 },
    addNotificationResponseReceivedListener: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const DEEP_LINK = 'pincite://threads/1';
const RESPONSE = {
    notification: { request: { content: { data: { deepLink: DEEP_LINK } } } },
} as unknown as ExpoNotifications.NotificationResponse;

const mockPermission = (permission: { granted: boolean; canAskAgain: boolean }) =>
    library.getPermissionsAsync.mockResolvedValue(
        permission as ExpoNotifications.NotificationPermissionsStatus,
    );

beforeEach(() => jest.clearAllMocks());

test('prompts for an undecided permission', async () => {
    mockPermission({ granted: false, canAskAgain: true });

    expect(await notifications.requestPermission()).toBe(true);
});

test('does not prompt after a refusal', async () => {
    mockPermission({ granted: false, canAskAgain: false });

    expect(await notifications.requestPermission()).toBe(false);
});

test('shows a notification at once, with its deep link', async () => {
    await notifications.show({ id: 'a', title: 'Ready', body: 'Naps', deepLink: DEEP_LINK });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
        identifier: 'a',
        content: { title: 'Ready', body: 'Naps', data: { deepLink: DEEP_LINK } },
        trigger: Platform.OS === 'android' ? { channelId: 'answers' } : null,
    });
});

test('returns the link of the notification that launched the app, and clears it', () => {
    library.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    expect(notifications.takeLaunchDeepLink()).toBe(DEEP_LINK);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('delivers the link of a notification tapped while the app runs', () => {
    const listener = jest.fn();
    notifications.subscribeToDeepLinks(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall![0](RESPONSE);

    expect(listener.mock.calls).toEqual([[DEEP_LINK]]);
});
