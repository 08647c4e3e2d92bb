import palettes from '@/colors.json';

export type ColorSchemeName = keyof typeof palettes;
export type ColorRole = keyof typeof palettes.light;
export type Palette = Record<ColorRole, string>;

export const PALETTES: Record<ColorSchemeName, Palette> = palettes;

/** Converts `#RRGGBB` to its three channels, each from 0 to 255. */
export function parseHexColor(hexColor: string): number[] {
    return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}
