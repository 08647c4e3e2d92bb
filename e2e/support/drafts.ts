import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Locator, Page } from '@playwright/test';

import type { Draft, DraftContent } from '@/src/api/draftTypes';
import type { Citation } from '@/src/api/types';

import { getButton } from './asking';
import { openTab } from './navigation';

export const getBodyInput = (page: Page): Locator =>
    page.getByRole('textbox', { name: 'Draft text' });

export async function findPassages(
    api: APIRequestContext,
    query: string,
    limit: number,
): Promise<Citation[]> {
    return (await (await api.post('/search/passages', { data: { query, limit } })).json()).items;
}

/** Saves a draft as another device would, and returns its id. */
export async function saveDraft(
    api: APIRequestContext,
    fields: DraftContent & Partial<Draft>,
): Promise<string> {
    const item = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields };
    await api.put('/drafts', { data: { items: [item] }, failOnStatusCode: true });
    return item.id;
}

/** Reloads, so that the app syncs what `saveDraft` stored. */
export async function openDraftList(page: Page): Promise<void> {
    await page.reload();
    await openTab(page, 'Write');
    await page.getByPlaceholder('Search drafts').waitFor();
}

export async function openDraft(page: Page, title: string): Promise<void> {
    await openDraftList(page);
    await page.getByRole('button', { name: title }).click();
    await getBodyInput(page).waitFor();
}

export async function openNewDraft(page: Page): Promise<void> {
    await openTab(page, 'Write');
    await getButton(page, 'New draft').click();
    await getBodyInput(page).waitFor();
}

export async function requestPassage(page: Page, prompt: string): Promise<void> {
    await getButton(page, 'Insert cited passage').click();
    await page.getByRole('textbox', { name: 'What should it cover?' }).fill(prompt);
    await getButton(page, 'Send').click();
    await getButton(page, 'Discard').waitFor();
}

export async function chooseMenuAction(page: Page, label: string): Promise<void> {
    await getButton(page, 'More').last().click();
    await getButton(page, label).last().click();
}

export const showPreview = (page: Page): Promise<void> =>
    page.getByRole('tab', { name: 'Preview' }).click();
