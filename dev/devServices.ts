import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type {
    AppServices,
    CrashReporter,
    PlatformCapabilities,
    PlatformSignIn,
} from '@/src/services/types';

import { fakeBilling } from './fakeBilling';

const DEFAULT_API_PORT = '8000';

/** The dev server accepts `dev-<email>` as an ID token. */
const fakePlatformSignIn: PlatformSignIn = {
    providers: ['apple', 'google'],
    authorize: async (provider) => ({ idToken: `dev-${provider}-user@example.org` }),
};

const consoleCrashReporter: CrashReporter = {
    reportError: (error) => console.error(error),
    recordFailedRequest: ({ method, routeTemplate, status }) =>
        console.info(`Request failed: ${method} ${routeTemplate} status=${status}`),
};

/** The API runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL is set. */
const getApiUrl = (): string => {
    const hostname =
        Platform.OS === 'web'
            ? window.location.hostname
            : Constants.expoConfig?.hostUri?.split(':')[0];
    const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
    return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${port}`;
};

/* eslint-disable @typescript-eslint/no-require-imports -- each module fails at import on the other platform */
const createCapabilities = (apiUrl: string): PlatformCapabilities => {
    if (Platform.OS === 'web') {
        const browser: typeof import('./standIns/browserCapabilities') = require('./standIns/browserCapabilities');
        return browser.createBrowserCapabilities();
    }
    const native: typeof import('@/src/services/nativeCapabilities') = require('@/src/services/nativeCapabilities');
    return native.createNativeCapabilities(apiUrl);
};
/* eslint-enable @typescript-eslint/no-require-imports */

export const createDevServices = (): AppServices => {
    const apiUrl = getApiUrl();
    return {
        ...createCapabilities(apiUrl),
        apiUrl,
        billing: fakeBilling,
        platformSignIn: fakePlatformSignIn,
        crashReporter: consoleCrashReporter,
    };
};
