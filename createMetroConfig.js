const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const IGNORED_DIRECTORIES = ['server', 'test-results', 'screenshots', 'dev/dist'];

/** Returns the Metro configuration for the Expo root at `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    const ignoredPaths = IGNORED_DIRECTORIES.map(
        (directory) => new RegExp(`^${path.join(__dirname, directory).replace(/\W/g, '\\$&')}\\b`),
    );
    // Exports inline the public variables, which are not part of Metro's own cache key.
    config.cacheVersion = JSON.stringify(
        Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
    );
    config.watchFolders = [__dirname];
    config.resolver.blockList = [config.resolver.blockList, ignoredPaths].flat();
    return withNativeWind(config, {
        input: path.join(__dirname, 'src/theme/global.css'),
        configPath: path.join(__dirname, 'tailwind.config.js'),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
};
