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
    {
        name: 'plain-camera',
        account: 'empty',
        prepare: async ({ page }) => {
            await page.context().grantPermissions(['camera']);
            await page.evaluate(() => localStorage.setItem('scanner:mode', 'unavailable'));
            await page.evaluate(() => {
                navigator.mediaDevices.getUserMedia = async () => {
                    const canvas = document.createElement('canvas');
                    canvas.getContext('2d')?.fillRect(0, 0, canvas.width, canvas.height);
                    return canvas.captureStream();
                };
            });
            await chooseAddAction(page, 'Scan pages');
            await getButton(page, 'Take photo').click();
            await expect(page.getByRole('heading', { name: '1 page' })).toBeVisible();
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
