import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
    name: 'Pincite',
    slug: 'pincite',
    scheme: 'pincite',
    version: '0.1.0',
    userInterfaceStyle: 'automatic',
};

export default config;
