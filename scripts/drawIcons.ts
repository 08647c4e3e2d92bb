// Draws the app icon, the adaptive icon, the splash image and the notification icon into assets/.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import palettes from '../colors.json';
import { findChromium } from './findChromium';

const { primary, 'on-primary': onPrimary } = palettes.light;
const FONT_PATH =
    require.resolve('@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf');

/** `glyphScale` and `cornerScale` are fractions of `size`. Android crops an adaptive icon to 61%. */
const ICONS = [
    { name: 'icon', size: 1024, glyphScale: 0.54, cornerScale: 0, fill: primary },
    { name: 'splash-icon', size: 512, glyphScale: 0.54, cornerScale: 0.26, fill: primary },
    { name: 'adaptive-icon', size: 1024, glyphScale: 0.34, cornerScale: 0, fill: 'none' },
    {
        name: 'adaptive-icon-monochrome',
        size: 1024,
        glyphScale: 0.34,
        cornerScale: 0,
        fill: 'none',
    },
    { name: 'notification-icon', size: 96, glyphScale: 0.72, cornerScale: 0, fill: 'none' },
];

async function drawIcons(): Promise<void> {
    const font = readFileSync(FONT_PATH).toString('base64');
    const browser = await chromium.launch({ executablePath: findChromium() });
    const page = await browser.newPage();
    for (const { name, size, glyphScale, cornerScale, fill } of ICONS) {
        await page.setViewportSize({ width: size, height: size });
        await page.setContent(`
            <style>
                @font-face { font-family: Logo; src: url(data:font/ttf;base64,${font}) }
                body { margin: 0 }
            </style>
            <svg viewBox="0 0 100 100" style="display: block">
                <rect width="100" height="100" rx="${cornerScale * 100}" fill="${fill}" />
                <text x="50" y="${50 + glyphScale * 26}" text-anchor="middle" font-family="Logo"
                    font-size="${glyphScale * 100}" fill="${onPrimary}">[p]</text>
            </svg>`);
        await page.evaluate('document.fonts.ready');
        await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
    }
    await browser.close();
}

void drawIcons();
