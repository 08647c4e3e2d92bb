import { expect, type Page } from '@playwright/test';

import { BIBTEX_FILE, chooseAddAction, importFile } from '../support/adding';
import { API_URL } from '../support/addresses';
import { getButton } from '../support/library';
import type { Scenario } from '../support/scenarios';

const REPORT_URL = `${API_URL}/imports/*`;

const defineImportScenario = (
    name: string,
    expectedText: string,
    intercept?: Scenario['intercept'],
    file = BIBTEX_FILE,
): Scenario => ({
    name,
    account: 'empty',
    intercept,
    prepare: async ({ page }) => {
        await importFile(page, file);
        await expect(page.getByText(expectedText)).toBeVisible();
    },
});

const overrideCounts = (counts: Record<string, number>) => (page: Page) =>
    page.route(REPORT_URL, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...counts } });
    });

export const scenarios: Scenario[] = [
    {
        name: 'offline',
        account: 'empty',
        prepare: async ({ page }) => {
            await chooseAddAction(page, 'Import from Zotero');
            await page.context().setOffline(true);
            await expect(page.getByText('Importing needs a connection')).toBeVisible();
        },
    },
    {
        name: 'recent',
        account: 'empty',
        prepare: async ({ page }) => {
            await importFile(page, BIBTEX_FILE);
            await getButton(page, 'Attach PDFs').waitFor();
            await getButton(page, 'Back').last().click();
            await expect(page.getByText('Recent imports')).toBeVisible();
        },
    },
    defineImportScenario('sending', 'Sending My Library.bib', (page) =>
        page.route(`${API_URL}/imports`, () => undefined),
    ),
    defineImportScenario('invalid-file', 'no BibTeX or RIS entries', undefined, {
        ...BIBTEX_FILE,
        buffer: Buffer.from('Shopping list'),
    }),
    defineImportScenario(
        'progress',
        'Looking for open PDFs',
        overrideCounts({
            importedCount: 1248,
            pendingCount: 740,
            fullTextCount: 311,
            abstractOnlyCount: 194,
            failedCount: 3,
        }),
    ),
    defineImportScenario('finished', 'Import finished'),
    defineImportScenario('report-error', 'Couldn’t load this import', (page) =>
        page.route(REPORT_URL, (route) => route.abort()),
    ),
];
