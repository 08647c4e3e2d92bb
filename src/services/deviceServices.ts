import { Platform } from 'react-native';

import { createCrashReporter } from './native/crashReporter';
import { createPlatformSignIn } from './native/platformSignIn';
import { createNativeCapabilities } from './nativeCapabilities';
import type { AppServices } from './types';
import { unavailableBilling } from './unavailableBilling';

/** Expo inlines the `EXPO_PUBLIC_` variables at build time; docs/phone-builds.md lists them. */
export const createDeviceServices = (): AppServices => {
    const crashReporter = createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);
    const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
    if (!apiUrl) {
        throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
    }
    return {
        ...createNativeCapabilities(apiUrl),
        apiUrl,
        billing: unavailableBilling,
        platformSignIn: createPlatformSignIn(apiUrl, {
            apple: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
            google: Platform.select({
                ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
                android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
            }),
        }),
        crashReporter,
    };
};
