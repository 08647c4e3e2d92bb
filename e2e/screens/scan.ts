import { expect, type Page } from '@playwright/test';

import { chooseAddAction, scanPages } from '../support/adding';
import { getButton } from '../support/library';
import type { Scenario } from '../support/scenarios';

const HEADINGS = ['Seminar handout', 'Torpor', 'Hibernation', 'Discussion', 'Further reading'];

const defineReviewScenario = (name: string, act: (page: Page) => Promise<unknown>): Scenario => ({
    name,
    account: 'empty',
    prepare: async ({ page }) => {
        await scanPages(page, HEADINGS);
        await act(page);
    },
});

export const scenarios: Scenario[] = [
    {
        name: 'denied',
        account: 'empty',
        prepare: async ({ page }) => {
            await chooseAddAction(page, 'Scan pages');
            await expect(getButton(page, 'Open Settings')).toBeVisible();
        },
    },
    {
        name: 'empty',
        account: 'empty',
        prepare: async ({ page }) => {
            await scanPages(page, ['Seminar handout']);
            await getButton(page, 'Delete page 1').click();
            await getButton(page, 'Delete').click();
            await expect(page.getByText('No pages yet')).toBeVisible();
        },
    },
    defineReviewScenario('review', (page) =>
        page.getByRole('textbox', { name: 'Name' }).fill('Seminar handout, week 3'),
    ),
    defineReviewScenario('preview', (page) => getButton(page, 'Page 1, preview').click()),
    defineReviewScenario('move', (page) => getButton(page, 'Move page 3').click()),
    defineReviewScenario('restored', async (page) => {
        await page.reload();
        await chooseAddAction(page, 'Scan pages');
        await expect(page.getByText('unfinished scan')).toBeVisible();
    }),
];
