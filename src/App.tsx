import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import React, { useEffect } from 'react';

import AppProviders from '@/src/AppProviders';
import ErrorBoundary from '@/src/components/layout/ErrorBoundary';
import { useShareInbox } from '@/src/features/share/useShareInbox';
import RootNavigator from '@/src/navigation/RootNavigator';
import { restoreSession, useSessionStore } from '@/src/stores/useSessionStore';
import { startAutoSync } from '@/src/sync/autoSync';
import { BUNDLED_FONTS } from '@/src/theme/fonts';
import '@/src/theme/global.css';

const App: React.FC = () => {
    const [hasFonts, fontError] = useFonts(BUNDLED_FONTS);
    const sessionStatus = useSessionStore((state) => state.status);
    const isReady = (hasFonts || fontError !== null) && sessionStatus !== 'restoring';
    useShareInbox();

    useEffect(() => {
        void restoreSession();
        return startAutoSync();
    }, []);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    return (
        <AppProviders>
            <ErrorBoundary>
                {isReady && <RootNavigator isSignedIn={sessionStatus === 'signedIn'} />}
            </ErrorBoundary>
        </AppProviders>
    );
};

export default App;
