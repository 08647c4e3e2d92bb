import { PALETTES, parseHexColor, type ColorRole } from './colors';

const GROUNDS: ColorRole[] = ['background', 'surface', 'surface-variant'];
const TEXT_ON_GROUNDS: ColorRole[] = ['on-surface', 'on-surface-variant', 'primary', 'error'];

const TEXT_PAIRS: ColorRole[][] = [
    ...TEXT_ON_GROUNDS.flatMap((text) => GROUNDS.map((ground) => [text, ground])),
    ['on-primary', 'primary'],
    ['on-primary-container', 'primary-container'],
    ['on-secondary-container', 'secondary-container'],
    ['success', 'success-container'],
    ['success', 'surface'],
    ['on-error', 'error'],
    ['on-error-container', 'error-container'],
    ['on-highlight', 'highlight-yellow'],
    ['on-highlight', 'highlight-green'],
    ['on-highlight', 'highlight-blue'],
    ['on-highlight', 'highlight-pink'],
];

function computeLuminance(hexColor: string) {
    const [red, green, blue] = parseHexColor(hexColor)
        .map((channel) => channel / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]) {
    const luminances = hexColors.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
    it.each(TEXT_PAIRS)('%s on %s has a contrast of 4.5', (text, ground) => {
        expect(computeContrast(palette[text], palette[ground])).toBeGreaterThanOrEqual(4.5);
    });

    it.each(['background', 'surface'] as const)('outline on %s has a contrast of 3', (ground) => {
        expect(computeContrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(3);
    });
});
