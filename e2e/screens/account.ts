import type { Page } from '@playwright/test';

import type { User } from '@/src/api/types';

import { setStoreMode } from '../support/account';
import { askInNewThread } from '../support/asking';
import { fetchSamplePaper, uploadFiles } from '../support/library';
import { openTab } from '../support/navigation';
import type { Scenario } from '../support/scenarios';

const GIGABYTE = 1024 ** 3;

const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).first().waitFor();
const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

const openFromAccount = async (page: Page, buttonName: string) => {
    await openTab(page, 'Account');
    await clickButton(page, buttonName);
};

const overrideAccount = (changes: Partial<User>) => (page: Page) =>
    page.route('**/account', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
    });

const defineScenario = (
    name: string,
    buttonName: string,
    visibleText: string,
    intercept?: Scenario['intercept'],
): Scenario => ({
    name,
    account: 'empty',
    intercept,
    prepare: async ({ page }) => {
        await openFromAccount(page, buttonName);
        await waitForText(page, visibleText);
    },
});

const definePurchaseScenario = (mode: 'slow' | 'refusing', visibleText: string): Scenario => ({
    name: `paywall-${mode}`,
    account: 'empty',
    prepare: async ({ page }) => {
        await setStoreMode(page, mode);
        await openFromAccount(page, 'Buy credits');
        await clickButton(page, 'Continue');
        await waitForText(page, visibleText);
    },
});

export const scenarios: Scenario[] = [
    {
        name: 'free',
        account: 'empty',
        intercept: overrideAccount({
            displayName: 'Ada Okafor',
            email: 'ada@example.org',
            creditsBalance: 64,
            monthlyCredits: 64,
            storageBytes: 0.207 * GIGABYTE,
        }),
        prepare: async ({ page }) => {
            await openTab(page, 'Account');
            await waitForText(page, 'Ada Okafor');
        },
    },
    {
        name: 'pro-long-address-storage-full',
        account: 'empty',
        intercept: overrideAccount({
            displayName: null,
            email: 'maximiliane.featherstonehaugh@neuroscience.postgraduate.example.org',
            plan: 'pro',
            planExpiresAt: '2030-02-03T12:00:00Z',
            creditsBalance: 3840,
            monthlyCredits: 1840,
            packCredits: 2000,
            monthlyCreditAllowance: 2000,
            storageBytes: 20 * GIGABYTE,
            storageLimitBytes: 20 * GIGABYTE,
        }),
        prepare: async ({ page }) => {
            await openTab(page, 'Account');
            await waitForText(page, 'Your storage is full');
        },
    },
    {
        name: 'offline-pending-purchase',
        account: 'no_credits',
        prepare: async ({ page }) => {
            await openFromAccount(page, 'Buy credits');
            await page.context().setOffline(true);
            await clickButton(page, 'Continue');
            await page.getByRole('button', { name: 'Retry' }).last().waitFor();
        },
    },
    definePurchaseScenario('slow', 'Waiting for the store'),
    definePurchaseScenario('refusing', 'declined'),
    {
        name: 'paywall-unavailable',
        account: 'empty',
        prepare: async ({ page }) => {
            await setStoreMode(page, 'unavailable');
            await openFromAccount(page, 'Upgrade');
            await waitForText(page, 'Purchases are not available yet');
        },
    },
    {
        name: 'history',
        account: 'empty',
        prepare: async ({ page, api }) => {
            await api.post('/purchases', {
                data: {
                    productId: 'credits_500',
                    storeTransactionId: `dev-${crypto.randomUUID()}`,
                },
            });
            await openFromAccount(page, 'Credit history');
            await waitForText(page, '+500');
        },
    },
    defineScenario('history-empty', 'Credit history', 'No credit use yet', (page) =>
        page.route('**/credit-entries', (route) => route.fulfill({ json: { items: [] } })),
    ),
    defineScenario('history-error', 'Credit history', 'Retry', (page) =>
        page.route('**/credit-entries', (route) => route.abort()),
    ),
    {
        name: 'downloads',
        account: 'empty',
        prepare: async ({ page, api }) => {
            // An uploaded file stays on the device as the paper's offline copy.
            await uploadFiles(page, [await fetchSamplePaper(api, 'nap-recall')]);
            await openFromAccount(page, 'Downloaded files');
            await waitForText(page, /^1 paper/);
        },
    },
    {
        name: 'paywall-out-of-credits',
        account: 'no_credits',
        prepare: async ({ page }) => {
            await askInNewThread(page, 'Do naps improve recall?');
            await waitForText(page, '$12');
        },
    },
    defineScenario('downloads-empty', 'Downloaded files', 'No downloaded papers'),
    defineScenario('appearance', 'Appearance', 'Dark'),
    defineScenario('export', 'Export my library', 'Every PDF'),
    defineScenario('sign-out', 'Sign out', 'Sign out?'),
    defineScenario('delete', 'Delete account', 'Delete your account?'),
];
