import type { ExpoConfig } from 'expo/config';

import colors from './colors.json';
import { version } from './package.json';

const VARIANTS = {
    development: { name: 'Pincite Dev', applicationId: 'app.pincite.dev', scheme: 'pincite-dev' },
    preview: {
        name: 'Pincite Preview',
        applicationId: 'app.pincite.preview',
        scheme: 'pincite-preview',
    },
    production: { name: 'Pincite', applicationId: 'app.pincite', scheme: 'pincite' },
};

const variantName = process.env.APP_VARIANT ?? 'production';
if (!Object.hasOwn(VARIANTS, variantName)) {
    throw new Error(`APP_VARIANT=${variantName} is not one of ${Object.keys(VARIANTS).join(', ')}`);
}
if (process.env.EAS_BUILD && variantName !== 'development' && !process.env.EXPO_PUBLIC_API_URL) {
    throw new Error(`EXPO_PUBLIC_API_URL is required to build APP_VARIANT=${variantName}`);
}

const { name, applicationId, scheme } = VARIANTS[variantName as keyof typeof VARIANTS];
const appGroup = `group.${applicationId}`;

/** Offers the share extension for PDFs, links and text. */
const SHARE_ACTIVATION_RULE =
    `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $attachment,
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf" OR
    ANY $attachment.registeredTypeIdentifiers UTI-EQUALS "public.url" OR
    ANY $attachment.registeredTypeIdentifiers UTI-CONFORMS-TO "public.plain-text"
).@count > 0).@count > 0`.replace(/\s+/g, ' ');

const config: ExpoConfig = {
    name,
    slug: 'pincite',
    version,
    platforms: ['ios', 'android'],
    // Google redirects to the application id, which iOS registers as a scheme by itself.
    scheme: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID ? [scheme, applicationId] : scheme,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
        bundleIdentifier: applicationId,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: applicationId,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon-monochrome.png',
            backgroundColor: colors.light.primary,
        },
        // React Native holds a wake lock while the answer service runs.
        permissions: ['android.permission.WAKE_LOCK'],
        // Expo's template and libraries declare these; the app uses none of them.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.RECORD_AUDIO',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'com.google.android.c2dm.permission.RECEIVE',
            'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        ],
    },
    plugins: [
        // Mods run in reverse order, so this one comes before the plugins whose output it edits.
        './plugins/withoutPushEntitlement',
        './plugins/withAsyncStorageSize',
        './plugins/withAnswerService',
        'expo-background-task',
        ['expo-dev-client', { addGeneratedScheme: variantName === 'development' }],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        [
            'expo-camera',
            {
                cameraPermission: 'Pincite uses the camera to scan paper pages into your library.',
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        [
            'expo-notifications',
            { icon: './assets/notification-icon.png', color: colors.light.primary },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 120,
                backgroundColor: colors.light.background,
                dark: { backgroundColor: colors.dark.background },
            },
        ],
        // Listed before expo-share-intent, or the app group is declared twice.
        [
            'expo-widgets',
            { bundleIdentifier: `${applicationId}.widgets`, groupIdentifier: appGroup },
        ],
        [
            'expo-share-intent',
            {
                iosAppGroupIdentifier: appGroup,
                iosShareExtensionName: `Save to ${name}`,
                iosActivationRules: SHARE_ACTIVATION_RULE,
                androidIntentFilters: ['text/plain', 'application/pdf'],
                androidMultiIntentFilters: ['application/pdf'],
            },
        ],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
