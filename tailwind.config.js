const defaultTheme = require('tailwindcss/defaultTheme');

const palettes = require('./colors.json');
const fontFamilies = require('./src/theme/fontFamilies.json');

const colorRoles = Object.keys(palettes.light);

const mapValues = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));
const convertRemToPixels = (length) =>
    length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length;
const defineFontSize = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/{*,!(dist)/**/*}.tsx'] },
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    // AppText selects its colour class at run time.
    safelist: colorRoles.map((role) => `text-${role}`),
    theme: {
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(
                colorRoles.map((role) => [role, `rgb(var(--${role}) / <alpha-value>)`]),
            ),
        },
        // Only font sizes are in rem, so the root font size scales text as the system setting does.
        spacing: mapValues(defaultTheme.spacing, convertRemToPixels),
        fontSize: {
            caption: defineFontSize(11.5, 16),
            secondary: defineFontSize(13, 18),
            body: defineFontSize(15, 21),
            control: defineFontSize(16, 22),
            header: defineFontSize(17, 22),
            'paper-title': defineFontSize(16.5, 21),
            reading: defineFontSize(17, 26),
            subtitle: defineFontSize(19, 26),
            title: defineFontSize(24, 30),
            display: defineFontSize(32, 40),
        },
        extend: {
            // In `extend`, or NativeWind's preset replaces `sans` and `serif` with system fonts.
            fontFamily: fontFamilies,
            borderRadius: { chip: '6px', control: '10px', card: '12px', sheet: '20px' },
            boxShadow: { float: `0 4px 16px ${palettes.light.scrim}33` },
            maxWidth: { column: '680px', dialog: '400px' },
        },
    },
};
