const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/**
 * Android 14 requires a type on the foreground service that keeps an answer streaming.
 * `shortService` allows three minutes and needs no further permission or Play declaration.
 */
module.exports = (config) =>
    withAndroidManifest(config, (mod) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
        application.service = [
            ...(application.service ?? []).filter(
                (service) => service.$['android:name'] !== SERVICE_NAME,
            ),
            {
                $: {
                    'android:name': SERVICE_NAME,
                    'android:foregroundServiceType': 'shortService',
                },
            },
        ];
        return mod;
    });
