const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB does not hold a large library's records. */
const DATABASE_SIZE_MB = 256;

module.exports = (config) =>
    withGradleProperties(config, (mod) => {
        mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_SIZE_MB),
        );
        return mod;
    });
