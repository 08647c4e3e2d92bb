import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import React, { createContext, useContext } from 'react';

import AppProviders from '@/src/AppProviders';
import { useDialogStore } from '@/src/components/alert/useDialogStore';
import { dismissToast } from '@/src/components/toast/showToast';

interface VisitedRoute {
    name: string;
    params?: object;
}

const TEST_ROUTE_NAME = 'Test';
const Stack = createStackNavigator();
const ContentContext = createContext<React.ReactNode>(null);

const TestScreen: React.FC = () => useContext(ContentContext);

/**
 * Renders `element` as the only screen of a navigator. The element stays mounted when it
 * navigates, and `getCurrentRoute` returns the route that it asked for.
 */
export function renderWithProviders(element: React.ReactElement) {
    let currentRoute: VisitedRoute = { name: TEST_ROUTE_NAME };
    useDialogStore.setState({ request: null });
    dismissToast();

    const handleUnhandledAction = ({ payload }: { payload?: Partial<VisitedRoute> }) => {
        if (payload?.name) {
            currentRoute = { name: payload.name, params: payload.params };
        }
    };

    const Wrapper: React.FC<React.PropsWithChildren> = ({ children }) => (
        <AppProviders>
            <ContentContext value={children}>
                <NavigationContainer onUnhandledAction={handleUnhandledAction}>
                    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
                        <Stack.Screen name={TEST_ROUTE_NAME} component={TestScreen} />
                    </Stack.Navigator>
                </NavigationContainer>
            </ContentContext>
        </AppProviders>
    );

    return { ...render(element, { wrapper: Wrapper }), getCurrentRoute: () => currentRoute };
}
