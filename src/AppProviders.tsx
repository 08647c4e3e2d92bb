import React from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import OverlayHost from '@/src/components/layout/OverlayHost';
import '@/src/i18n';
import ThemeProvider from '@/src/theme/ThemeProvider';

const AppProviders: React.FC<React.PropsWithChildren> = ({ children }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
                <ThemeProvider>
                    <OverlayHost>{children}</OverlayHost>
                </ThemeProvider>
            </KeyboardProvider>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export default AppProviders;
