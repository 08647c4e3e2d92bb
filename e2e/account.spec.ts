import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { requestSignInCode } from './support/account';
import { askInNewThread } from './support/asking';
import { openTab } from './support/navigation';

const getSignInForm = (page: Page) => page.getByRole('button', { name: 'Send me a code' });

const buyCreditPack = async (page: Page) => {
    await openTab(page, 'Account');
    await page.getByRole('button', { name: 'Buy credits' }).click();
    await page.getByRole('radio', { name: /^500 credits/ }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
};

test('signs in with an e-mail code after a wrong one', async ({ page, api }) => {
    await page.goto('/');
    const email = await requestSignInCode(page);
    const codeField = page.getByLabel('Code', { exact: true });
    await codeField.waitFor();
    const { code } = await (await api.get('/dev/mailbox', { params: { email } })).json();
    await codeField.fill(code === '000000' ? '111111' : '000000');
    await page.getByText('That code isn’t right').waitFor();

    await codeField.fill(code);

    await expect(page.getByText('Your library is empty')).toBeVisible();
});

test('stays signed in after a restart', async ({ page, signIn }) => {
    await signIn('empty');

    await page.reload();

    await expect(page.getByText('Your library is empty')).toBeVisible();
});

test('signs in with Google', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Continue with Google' }).click();

    await openTab(page, 'Account');
    await expect(page.getByText('google-user@example.org')).toBeVisible();
});

test('acceptance 9: with 0 credits a question opens the paywall and no message is sent', async ({
    page,
    api,
    signIn,
}) => {
    const question = 'Do naps improve recall?';
    await signIn('no_credits');

    await askInNewThread(page, question);

    const paywall = page.getByRole('dialog', { name: 'You’re out of credits' });
    await paywall.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('textbox', { name: 'Ask a question' })).toHaveValue(question);
    const { items: threads } = await (await api.get('/threads')).json();
    const messages = [];
    for (const { id } of threads) {
        messages.push(...(await (await api.get(`/threads/${id}/messages`)).json()).items);
    }
    expect(messages).toEqual([]);
});

test('acceptance 10: buying a 500-credit pack increases the balance by 500', async ({
    page,
    api,
    signIn,
}) => {
    const { user } = await signIn('empty');
    const expectedBalance = user.creditsBalance + 500;

    await buyCreditPack(page);

    await expect(page.getByText(`${expectedBalance} credits left`)).toBeVisible();
    expect(await (await api.get('/account')).json()).toMatchObject({
        creditsBalance: expectedBalance,
    });
});

test('credits a purchase whose request failed once the app starts again', async ({
    page,
    signIn,
}) => {
    await signIn('no_credits');
    await page.route('**/purchases', (route) => route.abort());
    await buyCreditPack(page);
    await expect(page.getByText('Your purchase is saved').first()).toBeVisible();

    await page.unroute('**/purchases');
    await page.reload();

    await openTab(page, 'Account');
    await expect(page.getByText('500 credits left')).toBeVisible();
});

test('exports the library as a ZIP archive', async ({ page, signIn }) => {
    await signIn('sample');
    await openTab(page, 'Account');
    await page.getByRole('button', { name: 'Export my library' }).click();

    const downloadPromise = page.waitForEvent('download');
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^Export/ })
        .click();

    const archive = await readFile(await (await downloadPromise).path(), 'latin1');
    expect(archive.slice(0, 2)).toBe('PK');
    expect(archive.includes('.bib')).toBe(true);
});

test('signing out revokes the session', async ({ page, api, signIn }) => {
    await signIn('empty');
    await openTab(page, 'Account');

    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: 'Sign out' }).last().click();

    await expect(getSignInForm(page)).toBeVisible();
    await expect.poll(async () => (await api.get('/account')).status()).toBe(401);
});

test('deleting the account signs out and ends the session', async ({ page, api, signIn }) => {
    await signIn('empty');
    await openTab(page, 'Account');

    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('checkbox', { name: /^I understand/ }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

    await expect(getSignInForm(page)).toBeVisible();
    expect((await api.get('/account')).status()).toBe(401);
});

test('a revoked session returns to sign-in', async ({ page, api, signIn }) => {
    await signIn('empty');
    await api.post('/auth/sign-out');

    await page.reload();

    await expect(page.getByText('Your session has ended')).toBeVisible();
});
