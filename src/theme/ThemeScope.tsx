import { vars } from 'nativewind';
import React from 'react';
import { View } from 'react-native';

import { PALETTES, parseHexColor, type Palette } from './colors';
import { useColorSchemeName } from './useThemeColors';

function createVariables(palette: Palette) {
    const entries = Object.entries(palette).map(([role, hexColor]) => [
        `--${role}`,
        parseHexColor(hexColor).join(' '),
    ]);
    return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) };

/** Defines the variables behind the colour classes. Each window (the root, a Modal) needs one. */
const ThemeScope: React.FC<React.PropsWithChildren> = ({ children }) => (
    <View className="flex-1" style={VARIABLES[useColorSchemeName()]}>
        {children}
    </View>
);

export default ThemeScope;
