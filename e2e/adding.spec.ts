import type { APIRequestContext } from '@playwright/test';

import { expect, test } from './fixtures';
import {
    ARTICLE_TITLE,
    ARTICLE_URL,
    BIBTEX_FILE,
    chooseAddAction,
    importFile,
    pickFiles,
    scanPages,
    searchPapers,
    shareToApp,
    submitLink,
} from './support/adding';
import { askInNewThread, getChips } from './support/asking';
import {
    fetchDocuments,
    fetchSamplePaper,
    getButton,
    getPaperButton,
    NAP_TITLE,
    searchLibrary,
    submitCollectionName,
} from './support/library';

const PROCESSING_TIMEOUT = { timeout: 90_000 };

/** The page count appears before OCR has finished, so it does not show that a scan is searchable. */
const waitUntilReady = (api: APIRequestContext): Promise<void> =>
    expect
        .poll(async () => (await fetchDocuments(api))[0]?.processing, PROCESSING_TIMEOUT)
        .toBe('ready');

test('acceptance 6: Scan explains a denied camera permission and offers Settings', async ({
    page,
    signIn,
}) => {
    await signIn('empty');

    // Playwright denies every permission that a test has not granted.
    await chooseAddAction(page, 'Scan pages');

    await expect(page.getByText('Pincite needs the camera')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('acceptance 7: a URL shared while offline becomes a link document after reconnecting', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('empty');
    await expect(page.getByText('Your library is empty')).toBeVisible();
    await page.context().setOffline(true);
    await shareToApp(page, `Worth a read: ${ARTICLE_URL}`);
    await getButton(page, 'Save').click();
    await expect(page.getByText('Waiting to upload')).toBeVisible();

    await page.context().setOffline(false);

    await expect(getPaperButton(page, ARTICLE_TITLE)).toBeVisible(PROCESSING_TIMEOUT);
    expect(await fetchDocuments(api)).toMatchObject([{ source: 'link', url: ARTICLE_URL }]);
});

test('a PDF shared while signed out is saved after a restart and sign-in', async ({
    page,
    api,
}) => {
    await page.goto('/');
    await getButton(page, 'Empty account').waitFor();
    await shareToApp(page, await fetchSamplePaper(api, 'nap-recall'));
    await expect(page.getByText('Sign in to save what you shared.')).toBeVisible();
    await page.reload();
    await getButton(page, 'Empty account').click();

    await page.getByRole('textbox', { name: 'Title' }).fill('Nap study');
    await getButton(page, 'Save').click();

    await expect(getPaperButton(page, 'Nap study')).toBeVisible(PROCESSING_TIMEOUT);
});

test('a scan that was interrupted by a restart becomes a searchable document', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('empty');
    await scanPages(page, ['Torpor in small birds']);
    await page.getByRole('textbox', { name: 'Name' }).fill('Seminar handout');
    await page.reload();

    await chooseAddAction(page, 'Scan pages');
    await getButton(page, 'Save').click();

    await expect(getPaperButton(page, 'Seminar handout')).toBeVisible(PROCESSING_TIMEOUT);
    await expect(page.getByText('1 page', { exact: true })).toBeVisible(PROCESSING_TIMEOUT);
    await waitUntilReady(api);
    await searchLibrary(page, 'hummingbirds');
    await expect(page.getByText('Hummingbirds enter torpor').first()).toBeVisible();
});

test('a citation of a skewed photograph flashes on the quoted line', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('empty');
    await scanPages(page, ['Torpor in small birds']);
    await getButton(page, 'Save').click();
    await waitUntilReady(api);
    await askInNewThread(page, 'Why do hummingbirds enter torpor?');

    await getChips(page).first().click();

    const viewer = page.frameLocator('iframe[title^="Pages of"]');
    const word = viewer.locator('.textLayer span', { hasText: 'Hummingbirds' }).first();
    const flash = viewer.locator('.flash-box').first();
    await expect(flash).toBeInViewport();
    const measureLineOffset = async () => {
        const [wordBox, flashBox] = await Promise.all([word.boundingBox(), flash.boundingBox()]);
        return Math.abs(wordBox!.y - flashBox!.y) / flashBox!.height;
    };
    await expect.poll(measureLineOffset).toBeLessThan(0.5);
});

test('dragging a scanned page changes its position', async ({ page, signIn }) => {
    await signIn('empty');
    await scanPages(page, ['First', 'Second', 'Third']);
    const readImage = (pageNumber: number) =>
        getButton(page, `Page ${pageNumber}, preview`)
            .locator('img')
            .evaluate(async ({ src }: HTMLImageElement) => (await (await fetch(src)).blob()).size);
    const firstImageSize = await readImage(1);

    const target = await getButton(page, 'Move page 3').boundingBox();
    await getButton(page, 'Move page 1').hover();
    await page.mouse.down();
    await page.getByTestId('dragged-page').waitFor();
    await page.mouse.move(target!.x + 20, target!.y + 30, { steps: 12 });
    await page.mouse.up();

    await expect.poll(() => readImage(3).catch(() => null)).toBe(firstImageSize);
});

test('a pasted DOI becomes a document in the chosen collection', async ({ page, signIn, api }) => {
    await signIn('empty');
    await page.evaluate(() => navigator.clipboard.writeText('doi:10.5555/jsc.2024.0117.'));
    await chooseAddAction(page, 'Add link');
    await getButton(page, 'New collection').click();
    await submitCollectionName(page, 'Thesis');

    await getButton(page, 'Paste').click();
    await getButton(page, 'Add to library').last().click();

    await expect(getPaperButton(page, NAP_TITLE)).toBeVisible(PROCESSING_TIMEOUT);
    await expect.poll(async () => (await fetchDocuments(api))[0].collectionIds).toHaveLength(1);
});

test('a paywalled link is kept as an abstract', async ({ page, signIn }) => {
    await signIn('empty');
    await chooseAddAction(page, 'Add link');

    await submitLink(page, 'journals.example.com/articles/caffeine-timing');

    await expect(page.getByText('Abstract only')).toBeVisible(PROCESSING_TIMEOUT);
});

test('a found paper is added with its open PDF', async ({ page, signIn, api }) => {
    await signIn('empty');
    await chooseAddAction(page, 'Find paper');
    await searchPapers(page, 'nap');

    await getButton(page, `Add, ${NAP_TITLE}`).click();

    await expect(getButton(page, `In your library, ${NAP_TITLE}`)).toBeEnabled();
    await expect
        .poll(() => fetchDocuments(api), PROCESSING_TIMEOUT)
        .toMatchObject([{ source: 'search', processing: 'ready', isAbstractOnly: false }]);
});

test('an import reports its skipped entries, and a PDF picked afterwards joins its entry', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('empty');
    await importFile(page, BIBTEX_FILE);
    await expect(page.getByText('Import finished')).toBeVisible(PROCESSING_TIMEOUT);
    await expect(page.getByText('Appears twice in the file')).toBeVisible();
    await expect(page.getByText('Has no title')).toBeVisible();

    await pickFiles(page, getButton(page, 'Attach PDFs'), [
        await fetchSamplePaper(api, 'nap-recall'),
    ]);

    await expect
        .poll(() => fetchDocuments(api), PROCESSING_TIMEOUT)
        .toContainEqual(expect.objectContaining({ citationKey: 'okafor2024', pageCount: 3 }));
});
