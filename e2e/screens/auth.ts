import type { Page } from '@playwright/test';

import { requestSignInCode } from '../support/account';
import type { Scenario } from '../support/scenarios';

const waitForText = (page: Page, text: string) => page.getByText(text).waitFor();

export const scenarios: Scenario[] = [
    {
        name: 'e-mail',
        account: null,
        prepare: ({ page }) => waitForText(page, 'Continue with Google'),
    },
    {
        name: 'e-mail-invalid',
        account: null,
        prepare: async ({ page }) => {
            await requestSignInCode(page, 'ada@example');
            await waitForText(page, 'Enter an e-mail address');
        },
    },
    {
        name: 'e-mail-unreachable',
        account: null,
        intercept: (page) => page.route('**/auth/code', (route) => route.abort()),
        prepare: async ({ page }) => {
            await requestSignInCode(page);
            await waitForText(page, 'Retry');
        },
    },
    {
        name: 'code-wrong',
        account: null,
        intercept: (page) =>
            page.route('**/auth/verify', (route) =>
                route.fulfill({ status: 401, json: { code: 'invalid_code' } }),
            ),
        prepare: async ({ page }) => {
            await requestSignInCode(page);
            await page.getByLabel('Code', { exact: true }).fill('204817');
            await waitForText(page, 'That code isn’t right');
        },
    },
];
