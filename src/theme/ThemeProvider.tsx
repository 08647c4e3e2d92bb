import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import React, { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from './colors';
import ThemeScope from './ThemeScope';
import { ColorSchemeContext } from './useThemeColors';
import { useThemeStore } from './useThemeStore';

const ThemeProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const preference = useThemeStore((state) => state.preference);
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const scheme = preference === 'system' ? systemScheme : preference;

    // Applies the preference to system surfaces too: the keyboard, pickers and the share sheet.
    useEffect(() => colorScheme.set(preference), [preference]);

    useEffect(() => {
        void SystemUI.setBackgroundColorAsync(PALETTES[scheme].background);
    }, [scheme]);

    return (
        <ColorSchemeContext value={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ThemeScope>{children}</ThemeScope>
        </ColorSchemeContext>
    );
};

export default ThemeProvider;
