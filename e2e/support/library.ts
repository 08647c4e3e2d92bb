import { expect, type APIRequestContext, type Locator, type Page } from '@playwright/test';

import type { Document } from '@/src/api/types';

import { API_URL } from './addresses';

export const NAP_TITLE = 'A 60-Minute Nap Improves Recall of Word Pairs One Week Later';
export const SPINDLE_TITLE = 'Sleep Spindles Predict Overnight Gains in Motor Sequence Learning';

export const DOCUMENT_LIST_URL = `${API_URL}/documents?*`;

export interface PickedFile {
    name: string;
    mimeType: string;
    buffer: Buffer;
}

export const getButton = (page: Page, name: string): Locator =>
    page.getByRole('button', { name, exact: true });

export const getPaperButton = (page: Page, title: string): Locator =>
    page.getByRole('button', { name: new RegExp(`^${title}, `) });

export async function fetchSamplePaper(api: APIRequestContext, name: string): Promise<PickedFile> {
    const response = await api.get(`/dev/sample-papers/${name}.pdf`);
    return { name: `${name}.pdf`, mimeType: 'application/pdf', buffer: await response.body() };
}

export async function fetchDocuments(api: APIRequestContext): Promise<Document[]> {
    return (await (await api.get('/documents')).json()).items;
}

/** Picks `files`, or the file at a path, through the header's + button. */
export async function uploadFiles(page: Page, files: PickedFile[] | string): Promise<void> {
    await getButton(page, 'Add to library').click();
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('dialog').getByRole('button', { name: 'Upload file' }).click();
    await (await chooser).setFiles(files);
}

export async function chooseMenuAction(page: Page, title: string, action: string): Promise<void> {
    await getButton(page, `More, ${title}`).click();
    await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

export async function submitCollectionName(page: Page, name: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('textbox', { name: 'Name' }).press('Enter');
}

/** Creates a collection that holds the paper `title`. */
export async function fileInNewCollection(page: Page, title: string, name: string): Promise<void> {
    await chooseMenuAction(page, title, 'Add to collection');
    await page.getByRole('dialog').getByRole('button', { name: 'New collection' }).click();
    await submitCollectionName(page, name);
    await expect(page.getByRole('checkbox', { name })).toBeChecked();
    await getButton(page, 'Done').click();
}

export async function searchLibrary(page: Page, query: string): Promise<void> {
    await page.getByRole('searchbox', { name: 'Search your library' }).fill(query);
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error('The swipe target has no bounding box');
    const y = box.y + box.height / 2;
    await page.mouse.move(box.x + box.width - 20, y);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width - 220, y, { steps: 12 });
    await page.mouse.up();
}

export async function addHighlight(
    api: APIRequestContext,
    title: string,
    values: { text: string; note?: string },
): Promise<void> {
    const documentId = (await fetchDocuments(api)).find((item) => item.title === title)?.id;
    const highlight = {
        id: crypto.randomUUID(),
        documentId,
        page: 2,
        quads: [[0.1, 0.2, 0.45, 0.2, 0.45, 0.22, 0.1, 0.22]],
        color: 'yellow',
        updatedAt: new Date().toISOString(),
        ...values,
    };
    await api.put('/highlights', { data: { items: [highlight] } });
}
