import { test as base, expect, type APIRequestContext } from '@playwright/test';

import type { User } from '@/src/api/types';

import { API_URL } from './support/addresses';

export { expect };

const LOGIN_LABELS = { empty: 'Empty account', sample: 'Sample library', no_credits: 'No credits' };

export type AccountKind = keyof typeof LOGIN_LABELS;

interface Session {
    token: string;
    user: User;
}

interface Fixtures {
    /** Opens the app and signs in to a new account through its test login. */
    signIn: (kind: AccountKind) => Promise<Session>;
    /** Calls the API by path, as the account of the latest `signIn`. */
    api: APIRequestContext;
    apiHeaders: Record<string, string>;
}

export const test = base.extend<Fixtures>({
    page: async ({ page }, provide) => {
        const uncaughtErrors: Error[] = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error));
        await provide(page);
        expect(uncaughtErrors).toEqual([]);
    },

    signIn: async ({ page, apiHeaders }, provide) => {
        await provide(async (kind) => {
            await page.goto('/');
            const [response] = await Promise.all([
                page.waitForResponse(
                    (candidate) =>
                        candidate.url().endsWith('/dev/logins') &&
                        candidate.request().method() === 'POST',
                    { timeout: 90_000 },
                ),
                page.getByRole('button', { name: LOGIN_LABELS[kind] }).click(),
            ]);
            const session = (await response.json()) as Session;
            apiHeaders.Authorization = `Bearer ${session.token}`;
            await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
            return session;
        });
    },

    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    apiHeaders: async ({}, provide) => provide({}),

    api: async ({ playwright, apiHeaders }, provide) => {
        const context = await playwright.request.newContext({ baseURL: API_URL });
        // get, post and the other methods all call fetch.
        const fetchAnonymously = context.fetch.bind(context);
        context.fetch = (url, options) =>
            fetchAnonymously(url, { ...options, headers: { ...apiHeaders, ...options?.headers } });
        await provide(context);
        await context.dispose();
    },
});
