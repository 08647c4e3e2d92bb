import type { Document } from '@/src/api/types';

import { expect } from './fixtures';
import {
    askInNewThread,
    fetchLastMessage,
    getButton,
    getChips,
    waitForCost,
} from './support/asking';
import { openTab } from './support/navigation';
import { test } from './support/privateServer';

const METHOD_QUESTION = 'What method does this paper use?';

test('acceptance 3: an answer streams, and each chip shows a page of the paper', async ({
    page,
    api,
    signIn,
}) => {
    await signIn('sample');

    await askInNewThread(page, METHOD_QUESTION, 1);
    await getButton(page, 'Stop').waitFor();
    await waitForCost(page);

    const { citations } = await fetchLastMessage(api);
    const paper: Document = await (await api.get(`/documents/${citations[0].documentId}`)).json();
    const pages = (await getChips(page).allInnerTexts()).map((text) =>
        Number(text.split('p. ')[1]),
    );
    expect(pages).toEqual(citations.map((citation) => citation.page));
    expect(Math.min(...pages)).toBeGreaterThanOrEqual(1);
    expect(Math.max(...pages)).toBeLessThanOrEqual(paper.pageCount);
});

test('acceptance 4: a chip opens the reader at page 2 with the quote flashed', async ({
    page,
    signIn,
}) => {
    await signIn('sample');
    await askInNewThread(page, 'Summarize this paper', 1);

    await page
        .getByRole('button', { name: /^Source \d+, page 2$/ })
        .first()
        .click();

    const viewer = page.frameLocator('iframe[title^="Pages of"]');
    await expect(viewer.locator('.page[data-page-number="2"] .flash-box').first()).toBeInViewport();
    await expect(page.getByRole('button', { name: /^2 of \d+/ })).toBeVisible();
});

for (const engine of ['built-in', 'model'] as const) {
    test(`acceptance 8: Stop keeps the text and Resume completes it, with the ${engine} engine`, async ({
        page,
        api,
        signIn,
        startEngineServer,
    }) => {
        test.slow();
        const origin = await startEngineServer(engine);
        await signIn('sample');
        await askInNewThread(page, 'Summarize this paper', 1);
        await getChips(page).first().waitFor();

        await getButton(page, 'Stop').click();
        await getButton(page, 'Resume').waitFor();
        const stopped = await fetchLastMessage(api, origin);
        await expect(getChips(page).first()).toBeVisible();
        await getButton(page, 'Resume').click();
        await expect
            .poll(async () => (await fetchLastMessage(api, origin)).status)
            .toBe('complete');

        const completed = await fetchLastMessage(api, origin);
        expect(stopped.status).toBe('stopped');
        expect(completed.content.slice(0, stopped.content.length)).toBe(stopped.content);
        expect(completed.content.length).toBeGreaterThan(stopped.content.length);
        await expect(getChips(page)).toHaveCount(
            completed.content.match(/\[\^\d+\]/g)?.length ?? 0,
        );
        await expect(getButton(page, 'Resume')).toBeHidden();
    });
}

test('acceptance 11: a vague question gets a clarify card, and an option gets the answer', async ({
    page,
    api,
    signIn,
}) => {
    await signIn('sample');
    await askInNewThread(page, 'summarize it');
    await page.getByText('One quick question').waitFor();
    const [option] = (await fetchLastMessage(api)).options ?? [];

    await getButton(page, option).click();
    await waitForCost(page);

    const { citations } = await fetchLastMessage(api);
    await expect(getChips(page).first()).toBeVisible();
    expect(citations[0].title).toBe(option);
});

test('returns from the reader to the same scroll position in the answer', async ({
    page,
    signIn,
}) => {
    await signIn('sample');
    await page.setViewportSize({ width: 390, height: 600 });
    await askInNewThread(page, 'Summarize this paper', 1);
    await waitForCost(page);
    const chip = getChips(page).last();
    await chip.scrollIntoViewIfNeeded();
    const position = await chip.boundingBox();

    await chip.click();
    await page.getByRole('button', { name: /^\d+ of \d+/ }).waitFor();
    await getButton(page, 'Back').click();

    await expect.poll(() => chip.boundingBox()).toEqual(position);
});

test('picks up the same answer after a restart', async ({ page, api, signIn }) => {
    await signIn('sample');
    await askInNewThread(page, 'Summarize this paper', 1);
    await getChips(page).first().waitFor();

    await page.reload();
    await openTab(page, 'Ask');
    await page.getByRole('button', { name: /^Summar/ }).click();
    await waitForCost(page);

    await expect(getChips(page)).toHaveCount((await fetchLastMessage(api)).citations.length);
});

test('shows an answer beside its cited page on a tablet', async ({ page, signIn }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await signIn('sample');
    await askInNewThread(page, METHOD_QUESTION, 1);

    await getChips(page).first().click();

    await expect(page.locator('iframe[title^="Pages of"]')).toBeInViewport();
    await expect(getChips(page).first()).toBeInViewport();
});
