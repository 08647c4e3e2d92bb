import type { APIRequestContext, Locator, Page } from '@playwright/test';

import type { Message, Thread } from '@/src/api/threadTypes';

import { openTab } from './navigation';

export const getChips = (page: Page): Locator =>
    page.getByRole('button', { name: /^Source \d+, page \d+/ });

export const getButton = (page: Page, name: string | RegExp): Locator =>
    page.getByRole('button', { name, exact: true });

export async function openNewThread(page: Page): Promise<void> {
    await openTab(page, 'Ask');
    await getButton(page, 'New question').click();
    await page.getByRole('textbox', { name: 'Ask a question' }).waitFor();
}

export async function choosePapers(page: Page, paperCount: number): Promise<void> {
    await getButton(page, /change what to ask about/).click();
    await getButton(page, 'Choose papers').click();
    for (let index = 0; index < paperCount; index += 1) {
        await page.getByRole('checkbox').nth(index).click();
    }
}

export async function sendQuestion(page: Page, question: string): Promise<void> {
    await page.getByRole('textbox', { name: /^Ask a/ }).fill(question);
    await getButton(page, 'Send').click();
}

/** Asks about the first `paperCount` papers in a new thread, or about the whole library. */
export async function askInNewThread(page: Page, question: string, paperCount = 0): Promise<void> {
    await openNewThread(page);
    if (paperCount > 0) {
        await choosePapers(page, paperCount);
        await getButton(page, 'Done').click();
    }
    await sendQuestion(page, question);
}

/** The cost appears when an answer has ended. */
export async function waitForCost(page: Page): Promise<void> {
    await page.getByText(/^\d+ credits?$/).waitFor();
}

/** Returns the last message of the account's only thread, as the server has it. */
export async function fetchLastMessage(api: APIRequestContext, origin = ''): Promise<Message> {
    const threads: { items: Thread[] } = await (await api.get(`${origin}/threads`)).json();
    const response = await api.get(`${origin}/threads/${threads.items[0].id}/messages`);
    const { items }: { items: Message[] } = await response.json();
    return items[items.length - 1];
}
