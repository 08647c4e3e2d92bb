import { expect } from '@playwright/test';

import { ARTICLE_URL, shareToApp } from '../support/adding';
import { fetchSamplePaper, getButton } from '../support/library';
import type { Scenario } from '../support/scenarios';

const LONG_FILE_NAME = 'Okafor_Lindqvist_Tanaka_2024_nap_recall_accepted_manuscript_final_v3.pdf';

export const scenarios: Scenario[] = [
    {
        name: 'link-offline',
        account: 'empty',
        prepare: async ({ page }) => {
            await page.context().setOffline(true);
            await shareToApp(page, ARTICLE_URL);
            await expect(page.getByText('Save now')).toBeVisible();
        },
    },
    {
        name: 'several',
        account: 'empty',
        prepare: async ({ page, api }) => {
            const file = await fetchSamplePaper(api, 'nap-recall');
            await shareToApp(page, { ...file, name: LONG_FILE_NAME });
            await shareToApp(page, 'doi:10.5555/aml.2022.0482');
            await shareToApp(page, { ...file, name: 'Slides.key', buffer: Buffer.from('Slides') });
            await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(3);
        },
    },
    {
        name: 'no-link',
        account: 'empty',
        prepare: async ({ page }) => {
            await shareToApp(page, 'Remember to read the nap paper before Thursday');
            await expect(getButton(page, 'Close')).toBeVisible();
        },
    },
    {
        name: 'signed-out',
        account: null,
        prepare: async ({ page }) => {
            await getButton(page, 'Empty account').waitFor();
            await shareToApp(page, ARTICLE_URL);
            await expect(page.getByText('Sign in to save')).toBeVisible();
        },
    },
];
