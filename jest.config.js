const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    '@bugsnag',
    'nativewind',
];

const defineProject = (platform, testPattern) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/**/${testPattern}.ts?(x)`],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/package.json'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    moduleNameMapper: {
        '\\.(css|html)$': '<rootDir>/src/testing/assetMock.ts',
        '^@/(.*)$': '<rootDir>/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
});

module.exports = {
    projects: [defineProject('ios', '*.test'), defineProject('android', '*.platform.test')],
    testTimeout: 30_000,
};
