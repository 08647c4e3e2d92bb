import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import React from 'react';

import { accountRoutes } from '@/src/features/account/routes';
import SignInScreen from '@/src/features/auth/screens/SignInScreen';
import { draftsRoutes } from '@/src/features/drafts/routes';
import { importRoutes } from '@/src/features/import/routes';
import { libraryRoutes } from '@/src/features/library/routes';
import { paperSearchRoutes } from '@/src/features/paper-search/routes';
import { readerRoutes } from '@/src/features/reader/routes';
import { scanRoutes } from '@/src/features/scan/routes';
import { shareRoutes } from '@/src/features/share/routes';
import { threadsRoutes } from '@/src/features/threads/routes';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import i18n from '@/src/i18n';
import { useColorSchemeName, useThemeColors } from '@/src/theme/useThemeColors';

import { linking } from './linking';
import TabNavigator from './TabNavigator';
import type { Presentation, RootParamList } from './types';

const SIGNED_IN_ROUTES = [
    ...accountRoutes,
    ...draftsRoutes,
    ...importRoutes,
    ...libraryRoutes,
    ...paperSearchRoutes,
    ...readerRoutes,
    ...scanRoutes,
    ...shareRoutes,
    ...threadsRoutes,
];

const PRESENTATION_OPTIONS: Record<Presentation, StackNavigationOptions> = {
    card: {},
    // Full screen and without a dismiss gesture, so that a form cannot be discarded by accident.
    modal: { animation: 'slide_from_bottom', gestureEnabled: false },
    sheet: { presentation: 'transparentModal', animation: 'fade', gestureEnabled: false },
};

const Stack = createStackNavigator<RootParamList>();

interface RootNavigatorProps {
    isSignedIn: boolean;
}

const RootNavigator: React.FC<RootNavigatorProps> = ({ isSignedIn }) => {
    const colors = useThemeColors();
    const baseTheme = useColorSchemeName() === 'dark' ? DarkTheme : DefaultTheme;
    const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
    const motionOptions: StackNavigationOptions = useReducedMotion() ? { animation: 'none' } : {};

    return (
        <NavigationContainer
            theme={theme}
            linking={linking}
            documentTitle={{ formatter: () => i18n.t('appName') }}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
                {isSignedIn ? (
                    <>
                        <Stack.Screen
                            name="Tabs"
                            component={TabNavigator}
                            options={{ animation: 'none' }}
                        />
                        {SIGNED_IN_ROUTES.map(({ name, component, presentation = 'card' }) => (
                            <Stack.Screen
                                key={name}
                                name={name}
                                // AppRoute has checked that the component matches its name.
                                component={component as React.ComponentType}
                                options={{
                                    ...PRESENTATION_OPTIONS[presentation],
                                    ...motionOptions,
                                }}
                            />
                        ))}
                    </>
                ) : (
                    <Stack.Screen
                        name="SignIn"
                        component={SignInScreen}
                        options={{ animation: 'none' }}
                    />
                )}
            </Stack.Navigator>
        </NavigationContainer>
    );
};

export default RootNavigator;
