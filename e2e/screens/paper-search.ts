import { expect, type Page, type Route } from '@playwright/test';

import { chooseAddAction, searchPapers, submitLink } from '../support/adding';
import { API_URL } from '../support/addresses';
import { getButton } from '../support/library';
import type { Scenario } from '../support/scenarios';

const defineScenario = (
    name: string,
    addAction: string,
    act: (page: Page) => Promise<unknown>,
    expectedText: string,
): Scenario => ({
    name,
    account: 'empty',
    prepare: async ({ page }) => {
        await chooseAddAction(page, addAction);
        await act(page);
        await expect(page.getByText(expectedText).last()).toBeVisible();
    },
});

const searchWithRoute = (handleRoute: (route: Route) => unknown) => async (page: Page) => {
    await page.route(`${API_URL}/papers/search`, handleRoute);
    await searchPapers(page, 'music');
};

const waitForSearchField = (page: Page) => page.getByRole('searchbox').waitFor();

export const scenarios: Scenario[] = [
    defineScenario('link', 'Add link', (page) => getButton(page, 'Paste').waitFor(), 'PubMed ID'),
    defineScenario(
        'link-invalid-offline',
        'Add link',
        async (page) => {
            await page.context().setOffline(true);
            await submitLink(page, 'the nap paper');
        },
        'This isn’t a web address',
    ),
    defineScenario('find', 'Find paper', waitForSearchField, 'Thank you to arXiv'),
    defineScenario(
        'results',
        'Find paper',
        async (page) => {
            await searchPapers(page, 'sleep');
            await page
                .getByRole('button', { name: /^Add, / })
                .first()
                .click();
        },
        'In your library',
    ),
    defineScenario(
        'failed-indexes',
        'Find paper',
        searchWithRoute(async (route) => {
            const response = await route.fetch();
            const json = { ...(await response.json()), failedIndexes: ['arXiv', 'OpenAlex'] };
            await route.fulfill({ response, json });
        }),
        'No answer from',
    ),
    defineScenario(
        'loading',
        'Find paper',
        searchWithRoute(() => undefined),
        'Find paper',
    ),
    defineScenario(
        'error',
        'Find paper',
        searchWithRoute(async (route) => {
            const json = { code: 'paper_search_unavailable' };
            await route.fulfill({ response: await route.fetch(), status: 503, json });
        }),
        'Couldn’t search',
    ),
    defineScenario(
        'empty',
        'Find paper',
        (page) => searchPapers(page, 'zeolite'),
        'No papers found',
    ),
    defineScenario(
        'offline',
        'Find paper',
        (page) => page.context().setOffline(true),
        'Search needs a connection',
    ),
];
