import type { APIRequestContext, Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { askInNewThread, getButton, waitForCost } from '../support/asking';
import {
    chooseMenuAction,
    findPassages,
    getBodyInput,
    openDraft,
    openDraftList,
    openNewDraft,
    requestPassage,
    saveDraft,
    showPreview,
} from '../support/drafts';
import { openTab } from '../support/navigation';
import type { Scenario } from '../support/scenarios';

const TITLE = 'Background: sleep and learning';
const LONG_TITLE =
    'Electroencephalographically confirmed slow-wave sleep and the consolidation of declarative memory in older adults';
const BODY = `Even brief daytime sleep protects new memories. Students who napped after study recalled more the next day [^1], and part of that gain was still present later [^2].

The benefit shrinks with age [^3], which motivates the stimulation study in chapter 2.`;
const DRAFTS_URL = `${API_URL}/drafts?*`;

async function saveCitedDraft(api: APIRequestContext, body = BODY): Promise<string> {
    const napCitations = await findPassages(api, 'nap recalled more word pairs', 2);
    const [ageCitation] = await findPassages(api, 'slow waves in older adults', 1);
    const citations = [...napCitations, { ...ageCitation, n: 3 }];
    return saveDraft(api, { title: TITLE, body, citations });
}

const inCitedDraft = (name: string, next: (page: Page) => Promise<unknown>, body?: string) =>
    ({
        name,
        account: 'sample',
        prepare: async ({ page, api }) => {
            await saveCitedDraft(api, body);
            await openDraft(page, TITLE);
            await next(page);
        },
    }) satisfies Scenario;

const inEmptyList = (name: string, text: string, intercept?: Scenario['intercept']): Scenario => ({
    name,
    account: 'empty',
    intercept,
    prepare: async ({ page }) => {
        await openTab(page, 'Write');
        await page.getByText(text, { exact: true }).last().waitFor();
    },
});

export const scenarios: Scenario[] = [
    inEmptyList('list-empty', 'No drafts yet'),
    inEmptyList('list-loading', 'Write', (page) => page.route(`${API_URL}/sync`, () => {})),
    inEmptyList('list-error', 'Retry', (page) =>
        Promise.all(
            [`${API_URL}/sync`, DRAFTS_URL].map((url) => page.route(url, (r) => r.abort())),
        ),
    ),
    {
        name: 'list',
        account: 'sample',
        prepare: async ({ page, api }) => {
            const updatedAt = '2026-11-04T09:00:00Z';
            await saveDraft(api, { title: LONG_TITLE, body: BODY, citations: [], updatedAt });
            await saveDraft(api, { title: '', body: 'Ask about the replication.', citations: [] });
            await saveCitedDraft(api);
            await openDraftList(page);
        },
    },
    { name: 'editor-new', account: 'empty', prepare: ({ page }) => openNewDraft(page) },
    inCitedDraft('editor', (page) => page.getByText(/^Saved/).waitFor()),
    inCitedDraft('editor-offline', async (page) => {
        await page.context().setOffline(true);
        await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
        await page.getByText(/^Saved on this device/).waitFor();
    }),
    inCitedDraft('preview', async (page) => {
        await showPreview(page);
        await page.getByText('3 citations checked').waitFor();
        await page.getByText(/^Okafor, [A-Z]\./).waitFor();
    }),
    inCitedDraft('passage-prompt', async (page) => {
        await getButton(page, 'Insert cited passage').click();
        await getButton(page, 'Send').waitFor();
    }),
    inCitedDraft('passage', (page) => requestPassage(page, 'How naps affect recall')),
    inCitedDraft('find-source', async (page) => {
        await getButton(page, 'Find a source').click();
        await getButton(page, /^Attach /)
            .first()
            .waitFor();
    }),
    inCitedDraft('check-passed', async (page) => {
        await chooseMenuAction(page, 'Check citations');
        await page.getByText('3 citations checked').waitFor();
    }),
    inCitedDraft(
        'check-issues',
        async (page) => {
            await chooseMenuAction(page, 'Check citations');
            await page.getByText('2 things to review').waitFor();
        },
        'Napping raised recall by 87% [^1]. The gain lasted a year [^?].',
    ),
    inCitedDraft('check-offline', async (page) => {
        await page.context().setOffline(true);
        await chooseMenuAction(page, 'Check citations');
        await getButton(page, 'Retry').waitFor();
    }),
    inCitedDraft('export', async (page) => {
        await getButton(page, 'Copy or share').click();
        await getButton(page, /^Copy for Word/).waitFor();
    }),
    {
        name: 'versions',
        account: 'empty',
        prepare: async ({ page, api }) => {
            const content = { title: TITLE, citations: [] };
            const id = await saveDraft(api, { ...content, body: BODY });
            await saveDraft(api, { ...content, id, body: 'Sleep protects new memories.' });
            await openDraft(page, TITLE);
            await getBodyInput(page).waitFor();
            await getButton(page, 'View').click();
            await getButton(page, 'Restore').waitFor();
        },
    },
    {
        name: 'add-to-draft',
        account: 'sample',
        prepare: async ({ page, api }) => {
            await saveCitedDraft(api);
            await askInNewThread(page, 'How many people took part?', 1);
            await waitForCost(page);
            await getButton(page, 'Add to draft').click();
            await page.getByRole('button', { name: TITLE }).waitFor();
        },
    },
];
