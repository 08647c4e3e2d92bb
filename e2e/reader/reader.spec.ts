import { expect, test } from '../fixtures';
import { openPaper, pressButton, pressPaper } from './readerActions';
import { selectText } from './viewerActions';

test.beforeEach(({ signIn }) => signIn('sample'));

test('acceptance 5: a highlight made offline in a downloaded paper syncs after reconnecting', async ({
    page,
    context,
    api,
}) => {
    const listHighlights = async () => (await (await api.get('/highlights')).json()).items;
    await openPaper(page);
    await pressButton(page, 'More');
    await pressButton(page, 'Download for offline');
    await pressButton(page, 'Back');
    await page.getByLabel('Downloaded', { exact: true }).waitFor();

    await context.setOffline(true);
    const viewer = await openPaper(page);
    await selectText(viewer, 'New memories are fragile.');
    await pressButton(page, 'Green highlight');
    await expect(viewer.locator('.highlight-box')).toBeVisible();
    await pressButton(page, 'Highlights');
    const pendingBadge = page.getByRole('dialog').getByText('Waiting to sync');
    await expect(pendingBadge).toBeVisible();
    expect(await listHighlights()).toEqual([]);

    await context.setOffline(false);
    await expect(pendingBadge).toBeHidden();
    expect(await listHighlights()).toMatchObject([
        { text: 'New memories are fragile.', color: 'green', page: 1 },
    ]);
});

test('a paper that is not downloaded asks for a download when offline', async ({
    page,
    context,
}) => {
    await page.getByText('Okafor').first().waitFor();
    await context.setOffline(true);

    await pressPaper(page);

    await expect(page.getByText('Download this paper to read offline')).toBeVisible();
});

test('a paper reopens at the last page that was read', async ({ page }) => {
    await openPaper(page);
    await pressButton(page, /go to page$/);
    await page.getByRole('textbox', { name: 'Page' }).fill('3');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: /^3 of/ }).waitFor();
    await pressButton(page, 'Back');

    await openPaper(page);

    await expect(page.getByRole('button', { name: /^3 of/ })).toBeVisible();
});

test('pressing a highlight on the page opens it for editing', async ({ page }) => {
    const viewer = await openPaper(page);
    await selectText(viewer, 'New memories are fragile.');
    await pressButton(page, 'Blue highlight');

    await viewer.locator('.highlight-box').click({ force: true });

    await expect(page.getByRole('radio', { name: 'Blue' })).toBeChecked();
});
