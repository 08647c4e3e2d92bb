const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const USER_INTERFACE = ['features', 'components', 'navigation', 'hooks'];

const forbidImports = (layer, forbiddenLayers) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `./src/${forbiddenLayer}`),
    message: 'Dependencies point one way: screens → stores → sync and api → services.',
});

module.exports = defineConfig([
    globalIgnores([
        '**/dist/',
        '**/.expo/',
        'server/',
        'ios/',
        'android/',
        'assets/',
        'playwright-report/',
        'src/api/schema.ts',
    ]),
    expoConfig,
    {
        rules: {
            'max-lines': ['error', 300],
            // Both rules parse every imported package; tsc already checks default imports.
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/namespace': 'off',
        },
    },
    {
        files: ['**/*.js'],
        languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['index.ts', 'src/**/*.{ts,tsx}'],
        ignores: ['**/*.test.{ts,tsx}', 'src/testing/**'],
        rules: {
            'no-console': 'error',
            'no-restricted-globals': ['error', '__DEV__'],
            'no-restricted-imports': [
                'error',
                {
                    name: 'react-native',
                    importNames: ['StyleSheet', 'Alert'],
                    message: 'Use NativeWind classes and components/alert/dialogs.',
                },
            ],
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        {
                            target: ['./src', './index.ts'],
                            from: ['./dev', './e2e', './src/testing'],
                            message: 'Production code must not import development code.',
                        },
                        forbidImports('components', ['features']),
                        forbidImports('stores', USER_INTERFACE),
                        forbidImports('sync', [...USER_INTERFACE, 'stores']),
                        forbidImports('api', [...USER_INTERFACE, 'stores', 'sync']),
                        forbidImports('services', [...USER_INTERFACE, 'stores', 'sync', 'api']),
                    ],
                },
            ],
        },
    },
]);
