import { expect, type Page } from '@playwright/test';

import type { Document } from '@/src/api/types';

import { API_URL } from '../support/addresses';
import {
    addHighlight,
    chooseMenuAction,
    DOCUMENT_LIST_URL,
    fetchSamplePaper,
    fileInNewCollection,
    getButton,
    getPaperButton,
    NAP_TITLE,
    searchLibrary,
    SPINDLE_TITLE,
    submitCollectionName,
    swipeLeft,
    uploadFiles,
} from '../support/library';
import type { Scenario } from '../support/scenarios';

const LONG_TITLE =
    'Polysomnographically verified slow-oscillation–spindle coupling as a predictor of overnight ' +
    'declarative memory consolidation in community-dwelling octogenarians: a replication';

/** Overrides fields of the listed documents, by their index in the library. */
const overrideDocuments = (overrides: Partial<Document>[]) => (page: Page) =>
    page.route(DOCUMENT_LIST_URL, async (route) => {
        const response = await route.fetch();
        const json = (await response.json()) as { items: Document[] };
        json.items.sort((a, b) => b.addedAt.localeCompare(a.addedAt));
        json.items = json.items.map((document, index) => ({ ...document, ...overrides[index] }));
        await route.fulfill({ response, json });
    });

const waitForText = (page: Page, text: string) =>
    expect(page.getByText(text).first()).toBeVisible();

const defineSampleScenario = (
    name: string,
    prepare: Scenario['prepare'],
    intercept?: Scenario['intercept'],
): Scenario => ({ name, account: 'sample', prepare, intercept });

export const scenarios: Scenario[] = [
    {
        name: 'empty',
        account: 'empty',
        prepare: ({ page }) => waitForText(page, 'Your library is empty'),
    },
    {
        name: 'loading',
        account: 'empty',
        intercept: (page) => page.route(`${API_URL}/sync`, () => undefined),
        prepare: ({ page }) => expect(page.getByRole('progressbar')).toBeVisible(),
    },
    {
        name: 'error',
        account: 'empty',
        intercept: (page) => page.route(`${API_URL}/sync`, (route) => route.abort()),
        prepare: ({ page }) => waitForText(page, 'Couldn’t load your library'),
    },
    {
        name: 'uploads',
        account: 'empty',
        prepare: async ({ page, api }) => {
            const invalidFile = { name: 'Seminar handout.pdf', mimeType: 'application/pdf' };
            await uploadFiles(page, [{ ...invalidFile, buffer: Buffer.from('Not a PDF') }]);
            await waitForText(page, 'Upload failed');
            await page.route(`${API_URL}/documents`, () => undefined);
            const names = ['nap-recall', 'spindle-motor'];
            await uploadFiles(
                page,
                await Promise.all(names.map((name) => fetchSamplePaper(api, name))),
            );
            await waitForText(page, 'Waiting to upload');
        },
    },
    defineSampleScenario('full', async ({ page, api }) => {
        await addHighlight(api, NAP_TITLE, { text: 'The nap group recalled more pairs.' });
        await fileInNewCollection(page, NAP_TITLE, 'Thesis');
        await fileInNewCollection(page, SPINDLE_TITLE, 'Sleep and memory');
        await chooseMenuAction(page, NAP_TITLE, 'Download');
        await expect(page.getByRole('img', { name: 'Downloaded' })).toBeVisible();
        await waitForText(page, '1 highlight');
    }),
    defineSampleScenario(
        'statuses',
        ({ page }) => waitForText(page, 'Retracted'),
        overrideDocuments([
            { processing: 'indexing', source: 'scan', authors: [], year: null, progress: 0.4 },
            { title: LONG_TITLE, isRetracted: true },
            { isAbstractOnly: true, source: 'search' },
            { processing: 'failed', failureCode: 'ocr_failed' },
            { source: 'link', authors: [], url: 'https://sleep-methods.example/scoring' },
        ]),
    ),
    defineSampleScenario('offline', async ({ page }) => {
        await waitForText(page, NAP_TITLE);
        await page.context().setOffline(true);
        await fileInNewCollection(page, NAP_TITLE, 'Thesis');
        await chooseMenuAction(page, SPINDLE_TITLE, 'Download');
        await waitForText(page, 'Waiting to sync');
    }),
    defineSampleScenario('swipe', ({ page }) =>
        swipeLeft(page, getPaperButton(page, SPINDLE_TITLE)),
    ),
    defineSampleScenario('add-menu', ({ page }) => getButton(page, 'Add to library').click()),
    defineSampleScenario('paper-menu', ({ page }) => getButton(page, `More, ${NAP_TITLE}`).click()),
    defineSampleScenario('delete', ({ page }) => chooseMenuAction(page, NAP_TITLE, 'Delete')),
    defineSampleScenario('selection', async ({ page }) => {
        await chooseMenuAction(page, NAP_TITLE, 'Select');
        await page.getByRole('checkbox', { name: SPINDLE_TITLE }).click();
    }),
    defineSampleScenario('search', async ({ page, api }) => {
        await addHighlight(api, NAP_TITLE, {
            text: 'Spindle density in the nap correlated with recall one week later.',
            note: 'Compare with the motor spindle study',
        });
        await page.reload();
        await searchLibrary(page, 'spindle');
        await waitForText(page, 'Highlights and notes');
        await expect(page.getByText('Searching inside your papers')).toBeHidden();
    }),
    defineSampleScenario('search-empty', async ({ page }) => {
        await searchLibrary(page, 'zeolite');
        await waitForText(page, 'No matches');
    }),
    defineSampleScenario('collection', async ({ page }) => {
        await fileInNewCollection(page, NAP_TITLE, 'Thesis');
        await getButton(page, 'Thesis').click();
    }),
    defineSampleScenario('collection-empty', async ({ page }) => {
        await getButton(page, 'New collection').click();
        await submitCollectionName(page, 'To read');
        await getButton(page, 'To read').click();
    }),
    defineSampleScenario('collections-empty', ({ page }) => getButton(page, 'Collections').click()),
    defineSampleScenario('collections', async ({ page }) => {
        await fileInNewCollection(page, NAP_TITLE, 'Thesis');
        await fileInNewCollection(
            page,
            NAP_TITLE,
            'Chapter 2: consolidation across the adult lifespan',
        );
        await getButton(page, 'Collections').click();
    }),
    defineSampleScenario('add-to-collection', async ({ page }) => {
        await fileInNewCollection(page, NAP_TITLE, 'Thesis');
        await fileInNewCollection(page, SPINDLE_TITLE, 'To read');
        await chooseMenuAction(page, NAP_TITLE, 'Add to collection');
    }),
    defineSampleScenario('details', ({ page }) => chooseMenuAction(page, NAP_TITLE, 'Details')),
    defineSampleScenario(
        'details-errors',
        async ({ page }) => {
            await chooseMenuAction(page, NAP_TITLE, 'Details');
            await page.getByRole('textbox', { name: 'Year' }).fill('24');
            await getButton(page, 'Save').click();
        },
        overrideDocuments([{ isRetracted: true, isAbstractOnly: true }]),
    ),
    defineSampleScenario('open-paper', async ({ page }) => {
        await getPaperButton(page, NAP_TITLE).click();
        await expect(page.getByRole('button', { name: /go to page/ })).toBeVisible();
    }),
];
