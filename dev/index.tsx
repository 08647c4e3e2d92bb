import '@expo/metro-runtime';

import React from 'react';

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

startApp(createDevServices(), DevApp);
