import type { Page } from '@playwright/test';

import type { Draft } from '@/src/api/draftTypes';

import { expect, test } from './fixtures';
import { askInNewThread, getButton, getChips, waitForCost } from './support/asking';
import {
    chooseMenuAction,
    findPassages,
    getBodyInput,
    openDraft,
    openNewDraft,
    requestPassage,
    saveDraft,
    showPreview,
} from './support/drafts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyDraft(page: Page, action: RegExp, mimeType: string): Promise<string> {
    await getButton(page, 'Copy or share').click();
    await getButton(page, action).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    return page.evaluate(async (type) => {
        const [item] = await navigator.clipboard.read();
        return (await item.getType(type)).text();
    }, mimeType);
}

test('a draft gets a cited passage, opens its page and is copied with references', async ({
    page,
    api,
    signIn,
}) => {
    await signIn('sample');
    await openNewDraft(page);
    await page.getByRole('textbox', { name: 'Title' }).fill('Background');
    await getBodyInput(page).pressSequentially('Sleep helps R&D.');
    await requestPassage(page, 'How a nap affects recall of word pairs');
    await getButton(page, 'Insert').click();
    await expect(getBodyInput(page)).toHaveValue(/^Sleep helps R&D\.\n\n.*“.+” \[\^1\]/);
    await expect(page.getByText(/^Saved · /)).toBeVisible();
    const [draft]: Draft[] = (await (await api.get('/drafts')).json()).items;
    const [citation] = draft.citations;

    await showPreview(page);
    await getChips(page).first().click();
    const citedPage = page
        .frameLocator('iframe[title^="Pages of"]')
        .locator(`.page[data-page-number="${citation.page}"]`);
    await expect(citedPage.locator('.flash-box').first()).toBeInViewport();
    await getButton(page, /^Back/).last().click();

    const text = await copyDraft(page, /^Copy as plain text/, 'text/plain');
    expect(text).toContain('Background\n\nSleep helps R&D.');
    expect(text).toContain(`“${citation.quote}” (${citation.sourceLabel.split(' ')[0]}`);
    expect(text).toContain(`, p. ${citation.pageLabel})`);
    expect(text.split('References')[1]).toContain(citation.title);
    const html = await copyDraft(page, /^Copy for Word/, 'text/html');
    expect(html).toMatch(/<h1.*Background<\/h1>[^]*R&amp;D[^]*References<\/h2>/);
});

test('a draft is edited and copied offline, with formatted references', async ({
    page,
    context,
    api,
    signIn,
}) => {
    await signIn('sample');
    const citations = await findPassages(api, 'nap recall', 1);
    await saveDraft(api, { title: 'Naps', body: 'Naps help [^1].', citations });
    const referencesResponse = page.waitForResponse('**/drafts/references');
    await openDraft(page, 'Naps');
    await (await referencesResponse).finished();
    await context.setOffline(true);

    await getBodyInput(page).fill('Naps help a lot [^1].');
    await expect(page.getByText(/^Saved on this device/)).toBeVisible();
    const text = await copyDraft(page, /^Copy as plain text/, 'text/plain');

    expect(text).toMatch(/Naps help a lot \(.+, p\. \d+\)\.\n\nReferences\n\n\S+, [A-Z]\./);
});

test('a draft keeps its sources when a cited paragraph is cut and pasted', async ({
    page,
    api,
    signIn,
}) => {
    await signIn('sample');
    const citations = await findPassages(api, 'nap recall', 2);
    await saveDraft(api, { title: 'Naps', body: 'The one [^1].\nThe two [^2].\n', citations });
    await openDraft(page, 'Naps');

    for (const key of [
        'Control+Home',
        'Shift+ArrowDown',
        'Control+x',
        'Control+End',
        'Control+v',
    ]) {
        await getBodyInput(page).press(key);
    }

    await expect(getBodyInput(page)).toHaveValue('The two [^1].\nThe one [^2].\n');
    await expect
        .poll(async () => (await (await api.get('/drafts')).json()).items[0].citations)
        .toMatchObject([{ quote: citations[1].quote }, { quote: citations[0].quote }]);
});

test('a draft sentence gets a source, whose check reports a wrong number', async ({
    page,
    signIn,
}) => {
    await signIn('sample');
    await openNewDraft(page);
    await getBodyInput(page).fill('A nap raised recall of word pairs by 987%.');

    await getButton(page, 'Find a source').click();
    await getButton(page, /^Attach /)
        .first()
        .click();
    await chooseMenuAction(page, 'Check citations');

    await expect(page.getByText('Not in the cited quote: 987')).toBeVisible();
});

test('a draft is started from an answer, with each quotation attributed', async ({
    page,
    signIn,
}) => {
    await signIn('sample');
    await askInNewThread(page, 'How many people took part?', 1);
    await waitForCost(page);

    await getButton(page, 'Add to draft').click();
    await getButton(page, 'New draft').click();
    await getButton(page, 'Open').click();

    await expect(getBodyInput(page)).toHaveValue(/^> “.+” \(\S+ \d{4}\) \[\^1\]/);
});

test('a draft edited on two devices offers the other text', async ({ page, api, signIn }) => {
    await signIn('empty');
    const id = await saveDraft(api, { title: 'Naps', body: 'First text', citations: [] });
    await openDraft(page, 'Naps');
    await saveDraft(api, { id, title: 'Naps', body: 'Tablet text', citations: [] });

    await getBodyInput(page).fill('Phone text');
    await expect(page.getByText(/^Saved · /)).toBeVisible();
    await getButton(page, 'View').click();
    await getButton(page, 'Restore').first().click();

    await expect(getBodyInput(page)).toHaveValue('Tablet text');
});
