import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { Message } from '@/src/api/threadTypes';

import { API_URL } from '../support/addresses';
import {
    askInNewThread,
    choosePapers,
    getButton,
    getChips,
    openNewThread,
    waitForCost,
} from '../support/asking';
import { openTab } from '../support/navigation';
import type { Scenario } from '../support/scenarios';

const QUESTION = 'How does a nap change the recall of word pairs?';
const LONG_QUESTION =
    'Which of these studies measured electroencephalographically confirmed slow-wave sleep, and how did they score it?';
const MESSAGES_URL = `${API_URL}/threads/*/messages`;
const WEB_URL = `${API_URL}/health`;

const MODEL_CONTENT = `Yes, in both trials. A 40-minute nap raised next-day recall by **21%** [^1], and the gain was smaller in older adults [^2]. It lasted a month [^?].

| Study | Sample | Recall gain | Follow-up |
|---|---|---|---|
| Okafor 2024 | 84 students | 21% [^1] | One week |
| Lindqvist 2022 | 61 over 65 | 9% [^2] | Not reported |

Both report the effect as $d = \\frac{\\mu_1 - \\mu_2}{\\sigma}$, where:

$$\\sigma = \\sqrt{\\frac{\\sigma_1^2 + \\sigma_2^2}{2}}$$`;

/** Asks through the API and waits for the whole answer. */
async function createThread(api: APIRequestContext, content: string, web = false): Promise<void> {
    const id = randomUUID();
    await api.post('/threads', {
        data: { id, scope: { wholeLibrary: true, documentIds: [], web } },
    });
    await api.post(`/threads/${id}/messages`, { data: { id: randomUUID(), content } });
}

async function openThreadList(page: Page): Promise<void> {
    await page.reload();
    await openTab(page, 'Ask');
    await page.getByText('Today').waitFor();
}

async function openFirstThread(page: Page): Promise<void> {
    await openThreadList(page);
    await page
        .getByRole('button', { name: /Whole library/ })
        .first()
        .click();
}

/** Opens a thread whose real answer is changed by `rewrite` on its way to the app. */
const openRewrittenAnswer =
    (
        rewrite: (answer: Message) => Partial<Message>,
        next: (page: Page) => Promise<unknown>,
    ): Scenario['prepare'] =>
    async ({ page, api }) => {
        await createThread(api, QUESTION);
        await page.route(MESSAGES_URL, async (route) => {
            const response = await route.fetch();
            const [question, answer]: Message[] = (await response.json()).items;
            await route.fulfill({
                response,
                json: { items: [question, { ...answer, ...rewrite(answer) }] },
            });
        });
        await openFirstThread(page);
        await next(page);
    };

const toModelAnswer = ({ citations: [citation], search }: Message): Partial<Message> => ({
    content: MODEL_CONTENT,
    creditsUsed: 3,
    search: search && {
        ...search,
        engine: 'model',
        webPageCount: 1,
        failedSources: ['Europe PMC'],
    },
    citations: [
        citation,
        {
            ...citation,
            n: 2,
            kind: 'web',
            documentId: null,
            page: null,
            url: WEB_URL,
            sourceLabel: 'Lindqvist 2022',
        },
    ],
});

const waitForText = (text: string | RegExp) => (page: Page) =>
    page.getByText(text).first().waitFor();

const defineScenario = (
    name: string,
    prepare: Scenario['prepare'],
    account: Scenario['account'] = 'sample',
): Scenario => ({ name, account, prepare });

const defineListFailure = (
    name: string,
    handler: Parameters<Page['route']>[1],
    wait: (page: Page) => Promise<unknown>,
): Scenario => ({
    name,
    account: 'empty',
    intercept: (page) => page.route(`${API_URL}/sync`, handler),
    prepare: async ({ page }) => {
        await openTab(page, 'Ask');
        await wait(page);
    },
});

const defineThreadFailure = (
    name: string,
    handler: Parameters<Page['route']>[1],
    wait: (page: Page) => Promise<unknown>,
) =>
    defineScenario(
        name,
        async ({ page, api }) => {
            await createThread(api, 'What is a quasar?');
            await page.route(MESSAGES_URL, handler);
            await openFirstThread(page);
            await wait(page);
        },
        'empty',
    );

const waitForSkeleton = (page: Page) =>
    page.getByRole('progressbar', { name: 'Loading' }).waitFor();
const waitForRetry = (page: Page) => getButton(page, 'Retry').waitFor();

export const scenarios: Scenario[] = [
    defineListFailure('list-loading', () => undefined, waitForSkeleton),
    defineListFailure('list-error', (route) => route.fulfill({ status: 500 }), waitForRetry),
    defineListFailure('list-empty', (route) => route.continue(), waitForText('Ask your papers')),
    defineScenario('list-offline', async ({ page, api }) => {
        await Promise.all(
            [QUESTION, LONG_QUESTION, 'Do naps improve recall?'].map((question, index) =>
                createThread(api, question, index === 1),
            ),
        );
        await openThreadList(page);
        await page.context().setOffline(true);
        await page.getByText('still readable').waitFor();
    }),
    defineScenario('new', ({ page }) => openNewThread(page)),
    defineScenario('new-empty-library', ({ page }) => openNewThread(page), 'empty'),
    defineScenario('new-no-credits', ({ page }) => openNewThread(page), 'no_credits'),
    defineScenario('scope-picker', async ({ page }) => {
        await openNewThread(page);
        await choosePapers(page, 2);
    }),
    defineScenario('send-error', async ({ page }) => {
        await page.route(MESSAGES_URL, (route) => route.abort());
        await askInNewThread(page, LONG_QUESTION);
        await waitForRetry(page);
    }),
    defineScenario('answer-quoted', async ({ page }) => {
        await askInNewThread(page, QUESTION, 2);
        await waitForCost(page);
    }),
    defineScenario('answer-comparison', async ({ page }) => {
        await askInNewThread(page, 'Compare the results of these papers', 2);
        await waitForCost(page);
    }),
    defineScenario('answer-no-source', async ({ page }) => {
        await askInNewThread(page, 'What is the mass of the Higgs boson?');
        await page.getByText('No supporting source found').waitFor();
    }),
    defineScenario('clarify', async ({ page }) => {
        await askInNewThread(page, 'Summarize it');
        await getButton(page, 'Stop').waitFor();
        await page.getByText('One quick question').waitFor();
    }),
    defineScenario('answer-model', openRewrittenAnswer(toModelAnswer, waitForCost)),
    defineScenario(
        'answer-stopped',
        openRewrittenAnswer(
            ({ content }) => ({ status: 'stopped', content: content.slice(0, 90) }),
            waitForText('Stopped'),
        ),
    ),
    defineScenario(
        'answer-failed',
        openRewrittenAnswer(
            () => ({
                status: 'error',
                errorCode: 'model_timeout',
                content: '',
                citations: [],
                creditsUsed: 0,
            }),
            waitForRetry,
        ),
    ),
    defineScenario('answer-streaming', async (context) => {
        await context.page.route('**/events', () => undefined);
        await openRewrittenAnswer(
            () => ({ status: 'streaming' }),
            waitForText('Writing…'),
        )(context);
    }),
    defineScenario('answer-connection-lost', async (context) => {
        await context.page.route('**/events', (route) => route.abort());
        await openRewrittenAnswer(
            () => ({ status: 'streaming' }),
            waitForText('Connection lost'),
        )(context);
    }),
    defineScenario(
        'citation-preview',
        openRewrittenAnswer(toModelAnswer, async (page) => {
            await getChips(page).first().click({ delay: 900 });
            await getButton(page, 'Copy quote').waitFor();
        }),
    ),
    defineScenario(
        'cited-page',
        openRewrittenAnswer(toModelAnswer, async (page) => {
            await getChips(page).first().click();
            await page
                .frameLocator('iframe[title^="Pages of"]')
                .locator('.flash-box')
                .first()
                .waitFor();
        }),
    ),
    defineScenario(
        'web-source-offline',
        openRewrittenAnswer(toModelAnswer, async (page) => {
            await waitForCost(page);
            await page.context().setOffline(true);
            await getButton(page, 'Source 2, web page').first().click();
            await getButton(page, 'Add to library').waitFor();
        }),
    ),
    defineScenario(
        'rename',
        openRewrittenAnswer(toModelAnswer, async (page) => {
            await getButton(page, 'More').click();
            await getButton(page, 'Rename').click();
        }),
    ),
    defineThreadFailure('thread-loading', () => undefined, waitForSkeleton),
    defineThreadFailure('thread-offline', (route) => route.abort(), waitForRetry),
];
