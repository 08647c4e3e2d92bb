// Writes screenshots/<feature>/<scenario>.<layout>.<theme>.png.
// Filters: `npm run screenshots -- -g library/empty`, LAYOUTS=390,large-text and THEMES=light.
import { test } from './fixtures';
import { enterScenario, loadScenarios, waitForLayout } from './support/scenarios';

const PHONE_LAYOUTS = [
    { name: '390', width: 390, height: 844, textScale: 1 },
    { name: '320', width: 320, height: 640, textScale: 1 },
    { name: 'large-text', width: 390, height: 844, textScale: 2 },
];
const TABLET_LAYOUTS = [{ name: '820', width: 820, height: 1180, textScale: 1 }];
const THEMES = ['light', 'dark'] as const;

const isSelected = (filter: string | undefined, name: string) =>
    filter === undefined || filter.split(',').includes(name);

test.use({ contextOptions: { reducedMotion: 'reduce' } });

// A tablet navigates differently, so each device enters the scenario by itself.
for (const [device, deviceLayouts] of Object.entries({
    phone: PHONE_LAYOUTS,
    tablet: TABLET_LAYOUTS,
})) {
    const layouts = deviceLayouts.filter(({ name }) => isSelected(process.env.LAYOUTS, name));
    const themes = THEMES.filter((theme) => isSelected(process.env.THEMES, theme));

    for (const scenario of layouts.length > 0 ? loadScenarios() : []) {
        test(`${scenario.name} on a ${device}`, async ({ page, api, signIn }) => {
            await page.setViewportSize(deviceLayouts[0]);
            await enterScenario(scenario, { page, api }, signIn);

            for (const { name, width, height, textScale } of layouts) {
                await page.setViewportSize({ width, height });
                await page.addStyleTag({ content: `html { font-size: ${textScale * 100}% }` });
                for (const theme of themes) {
                    await page.emulateMedia({ colorScheme: theme });
                    await waitForLayout(page);
                    await page.screenshot({
                        path: `screenshots/${scenario.name}.${name}.${theme}.png`,
                    });
                }
            }
        });
    }
}
