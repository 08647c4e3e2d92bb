import '@expo/metro-runtime';

import React from 'react';
import { enableScreens } from 'react-native-screens';

import App from '@/src/App';
import { SignInFooterContext } from '@/src/features/auth/signInFooter';
import { startApp } from '@/src/startApp';

import { createDevServices } from './devServices';
import TestLogins from './TestLogins';

const DevApp: React.FC = () => (
    <SignInFooterContext value={<TestLogins />}>
        <App />
    </SignInFooterContext>
);

// On by default only on phones. Without it, the preview's inactive tabs stay focusable.
enableScreens();
startApp(createDevServices(), DevApp);
