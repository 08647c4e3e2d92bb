import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { enterScenario, loadScenarios, waitForLayout } from './support/scenarios';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Contrast is measured on the final frame of each animation.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const scenario of loadScenarios()) {
    test(`accessibility: ${scenario.name}`, async ({ page, api, signIn }) => {
        await enterScenario(scenario, { page, api }, signIn);
        await waitForLayout(page);

        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();

        const failures = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
        );
        expect(failures).toEqual([]);
    });
}
