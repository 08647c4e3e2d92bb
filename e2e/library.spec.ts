import { truncate, writeFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import {
    addHighlight,
    chooseMenuAction,
    fetchDocuments,
    fetchSamplePaper,
    fileInNewCollection,
    getButton,
    getPaperButton,
    NAP_TITLE,
    searchLibrary,
    SPINDLE_TITLE,
    swipeLeft,
    uploadFiles,
} from './support/library';

const VIEWER_FRAME = 'iframe[title^="Pages of"]';

test('acceptance 1: a new account’s library shows the four add actions', async ({
    page,
    signIn,
}) => {
    await signIn('empty');

    await expect(page.getByText('Your library is empty')).toBeVisible();
    for (const name of ['Upload file', 'Scan pages', 'Add link', 'Find paper']) {
        await expect(page.getByRole('button', { name })).toBeVisible();
    }
});

test('acceptance 2: an uploaded 3-page PDF passes through indexing to ready in the list', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('empty');

    await uploadFiles(page, [await fetchSamplePaper(api, 'nap-recall')]);

    await page.getByRole('progressbar', { name: 'Indexing' }).waitFor();
    await expect(getPaperButton(page, NAP_TITLE)).toBeVisible();
    await expect(page.getByText('3 pages')).toBeVisible();
    expect(await fetchDocuments(api)).toMatchObject([{ processing: 'ready', pageCount: 3 }]);
});

test('acceptance 12: a 150 MB file is rejected with the size message and creates no job', async ({
    page,
    signIn,
    api,
}, testInfo) => {
    const path = testInfo.outputPath('atlas.pdf');
    await writeFile(path, '%PDF-1.7');
    await truncate(path, 150 * 1024 * 1024);
    await signIn('empty');

    await uploadFiles(page, path);

    await expect(page.getByText('“atlas.pdf” is 150 MB. PDFs can be up to 100 MB.')).toBeVisible();
    await getButton(page, 'OK').click();
    await expect(page.getByText('Your library is empty')).toBeVisible();
    const storageKeys = await page.evaluate(() => Object.keys(localStorage));
    expect(storageKeys.filter((key) => key.includes('/uploads/'))).toEqual([]);
    expect(await fetchDocuments(api)).toEqual([]);
});

test('a file that is already in the library says so and opens', async ({ page, signIn, api }) => {
    await signIn('empty');
    const file = await fetchSamplePaper(api, 'nap-recall');
    await uploadFiles(page, [file]);
    await expect(page.getByText('3 pages')).toBeVisible();

    await uploadFiles(page, [file]);

    await expect(page.getByText('Already in your library')).toBeVisible();
    await expect(page.locator(VIEWER_FRAME)).toBeVisible();
});

test('files picked offline are uploaded after a reconnect', async ({ page, signIn, api }) => {
    await signIn('empty');
    const files = [
        await fetchSamplePaper(api, 'nap-recall'),
        await fetchSamplePaper(api, 'spindle-motor'),
    ];
    await page.context().setOffline(true);
    await uploadFiles(page, files);
    await expect(page.getByText('Waiting to upload')).toHaveCount(2);

    await page.context().setOffline(false);

    await expect(getPaperButton(page, NAP_TITLE)).toBeVisible();
    await expect(getPaperButton(page, SPINDLE_TITLE)).toBeVisible();
});

test('a swipe deletes a paper, and Undo restores it on the server', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('sample');
    const countDeleted = async () =>
        (await fetchDocuments(api)).filter((item) => item.deletedAt).length;

    await swipeLeft(page, getPaperButton(page, NAP_TITLE));
    await page.getByText('Delete', { exact: true }).click();
    await getButton(page, 'Delete').click();
    await expect.poll(countDeleted).toBe(1);
    await getButton(page, 'Undo').click();

    await expect(getPaperButton(page, NAP_TITLE)).toBeVisible();
    await expect.poll(countDeleted).toBe(0);
});

test('details edited offline reach the server after a reconnect', async ({ page, signIn, api }) => {
    await signIn('sample');
    await chooseMenuAction(page, NAP_TITLE, 'Details');
    await page.context().setOffline(true);
    await page.getByRole('textbox', { name: 'Title' }).fill('Naps and recall');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await expect(page.getByText('Waiting to sync')).toBeVisible();

    await page.context().setOffline(false);

    await expect(page.getByText('Waiting to sync')).toBeHidden();
    expect((await fetchDocuments(api)).map(({ title }) => title)).toContain('Naps and recall');
});

test('a collection created offline merges with the server’s of the same name', async ({
    page,
    signIn,
    api,
}) => {
    await signIn('sample');
    await expect(getPaperButton(page, NAP_TITLE)).toBeVisible();
    await page.context().setOffline(true);
    await fileInNewCollection(page, NAP_TITLE, 'thesis');
    const collection = {
        id: crypto.randomUUID(),
        name: 'Thesis',
        updatedAt: new Date().toISOString(),
    };
    await api.put('/collections', { data: { items: [collection] } });

    await page.context().setOffline(false);
    await getButton(page, 'Thesis').click();

    await expect(getPaperButton(page, NAP_TITLE)).toBeVisible();
    await expect(getPaperButton(page, SPINDLE_TITLE)).toBeHidden();
    await expect(getButton(page, 'thesis')).toBeHidden();
});

test('a passage hit opens its page with the flash', async ({ page, signIn }) => {
    await signIn('sample');

    await searchLibrary(page, 'polysomnography');
    await page
        .getByRole('button', { name: /polysomnograph.* · p\. \d/i })
        .first()
        .click();

    await expect(page.frameLocator(VIEWER_FRAME).locator('.flash-box').first()).toBeVisible();
});

test('a note hit opens its highlight with the flash', async ({ page, signIn, api }) => {
    await signIn('sample');
    await addHighlight(api, NAP_TITLE, { text: 'Recall was higher.', note: 'Cite in the résumé' });
    await page.reload();

    await searchLibrary(page, 'resume');
    await page.getByRole('button', { name: 'Cite in the résumé' }).click();

    const flash = page.frameLocator(VIEWER_FRAME).locator('.page[data-page-number="2"] .flash-box');
    await expect(flash).toBeVisible();
});

test('a tablet shows the paper beside the list', async ({ page, signIn }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await signIn('sample');

    await getPaperButton(page, NAP_TITLE).click();

    await expect(page.locator(VIEWER_FRAME)).toBeVisible();
    await expect(getPaperButton(page, SPINDLE_TITLE)).toBeVisible();
});
