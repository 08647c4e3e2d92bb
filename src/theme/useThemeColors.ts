import { createContext, useContext } from 'react';

import { PALETTES, type ColorSchemeName, type Palette } from './colors';

export const ColorSchemeContext = createContext<ColorSchemeName>('light');

export function useColorSchemeName(): ColorSchemeName {
    return useContext(ColorSchemeContext);
}

/** Returns the active palette, for props that take a colour value instead of a class. */
export function useThemeColors(): Palette {
    return PALETTES[useColorSchemeName()];
}
