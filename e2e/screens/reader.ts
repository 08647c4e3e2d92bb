import type { APIRequestContext, Page } from '@playwright/test';

import type { Document } from '@/src/api/types';

import { highlightText, openPaper, pressButton, pressPaper } from '../reader/readerActions';
import { selectText } from '../reader/viewerActions';
import { DOCUMENT_LIST_URL, fetchDocuments, NAP_TITLE } from '../support/library';
import type { Scenario } from '../support/scenarios';

const FILE_URL = '**/documents/*/file/ranges';

const openHighlightedPaper = async (page: Page, api: APIRequestContext) => {
    await highlightText(api, {
        text: 'One week later, the nap group recalled 21% more word pairs than the rest group.',
        color: 'yellow',
        note: 'The main effect. Compare with the replication, which found a smaller one.',
    });
    await highlightText(api, {
        text: 'A daytime nap avoids this confound, since both groups follow the same schedule.',
        color: 'green',
    });
    await page.reload();
    const viewer = await openPaper(page);
    await viewer.locator('.highlight-box').first().waitFor();
    return viewer;
};

/** Changes the sample paper in every sync reply. */
const overridePaper = (changes: Partial<Document>) => (page: Page) =>
    page.route(DOCUMENT_LIST_URL, async (route) => {
        const response = await route.fetch();
        const json = (await response.json()) as { items: Document[] };
        json.items = json.items.map((item) =>
            item.title === NAP_TITLE ? { ...item, ...changes } : item,
        );
        await route.fulfill({ response, json });
    });

const pressPaperUntil =
    (text: string) =>
    async ({ page }: { page: Page }) => {
        await pressPaper(page);
        await page.getByText(text).last().waitFor();
    };

const sampleScenarios: Omit<Scenario, 'account'>[] = [
    {
        name: 'selection',
        prepare: async ({ page, api }) => {
            await selectText(await openHighlightedPaper(page, api), 'New memories are fragile.');
            await page.getByRole('toolbar').waitFor();
        },
    },
    {
        name: 'flash',
        prepare: async ({ page, api }) => {
            const viewer = await openHighlightedPaper(page, api);
            await pressButton(page, 'Highlights');
            await pressButton(page, /^A daytime nap/);
            await viewer.locator('.flash-box').first().waitFor();
            await page.getByRole('dialog').waitFor({ state: 'detached' });
        },
    },
    {
        name: 'highlights',
        prepare: async ({ page, api }) => {
            await openHighlightedPaper(page, api);
            await pressButton(page, 'Highlights');
        },
    },
    {
        name: 'highlights-empty',
        prepare: async ({ page }) => {
            await openPaper(page);
            await pressButton(page, 'Highlights');
        },
    },
    {
        name: 'highlight-editor',
        prepare: async ({ page, api }) => {
            const viewer = await openHighlightedPaper(page, api);
            await viewer.locator('.highlight-box.has-note').click({ force: true });
            await page.getByRole('radiogroup').waitFor();
        },
    },
    {
        name: 'sentences',
        prepare: async ({ page }) => {
            await openPaper(page);
            await pressButton(page, 'More');
            await pressButton(page, 'Highlight a sentence');
            await page.getByText('Choose a sentence from page 1.').waitFor();
        },
    },
    {
        name: 'search',
        prepare: async ({ page }) => {
            await openPaper(page);
            await pressButton(page, 'Search');
            await page.getByRole('searchbox', { name: 'Search this paper' }).fill('slow-wave');
            await page.getByText(/1 of \d+ matches/).waitFor();
        },
    },
    {
        name: 'contents',
        prepare: async ({ page }) => {
            await openPaper(page);
            await pressButton(page, 'Contents');
            await page.getByRole('button', { name: /Methods, page/ }).waitFor();
        },
    },
    {
        name: 'go-to-page',
        prepare: async ({ page }) => {
            await openPaper(page);
            await pressButton(page, /go to page$/);
            await page.getByRole('textbox', { name: 'Page' }).fill('99');
            await pressButton(page, 'Go');
        },
    },
    {
        name: 'abstract-only',
        intercept: overridePaper({ isAbstractOnly: true, authors: [] }),
        prepare: ({ page }) => openPaper(page),
    },
    {
        name: 'processing',
        intercept: overridePaper({ fileVersion: 0, processing: 'queued' }),
        prepare: pressPaperUntil('Getting this paper'),
    },
    {
        name: 'failed',
        intercept: overridePaper({
            fileVersion: 0,
            processing: 'failed',
            failureCode: 'damaged_pdf',
        }),
        prepare: pressPaperUntil('Couldn’t get this paper'),
    },
    {
        name: 'removed',
        prepare: async ({ page, api }) => {
            await openPaper(page);
            const paper = (await fetchDocuments(api)).find(({ title }) => title === NAP_TITLE);
            await api.delete(`/documents/${paper?.id}`);
            // Reconnecting starts a sync.
            await page.context().setOffline(true);
            await page.context().setOffline(false);
            await page.getByText('Source removed').waitFor();
        },
    },
    {
        name: 'loading',
        intercept: (page) => page.route(FILE_URL, () => {}),
        prepare: async ({ page }) => {
            await pressPaper(page);
            await page.getByLabel('Opening paper').waitFor();
        },
    },
    {
        name: 'offline',
        intercept: (page) => page.route(FILE_URL, (route) => route.abort()),
        prepare: pressPaperUntil('Download this paper to read offline'),
    },
];

export const scenarios: Scenario[] = sampleScenarios.map((scenario) => ({
    ...scenario,
    account: 'sample',
}));
