import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, type Frame, type Page } from '@playwright/test';

import { convertBoxToQuad } from '@/pdf-viewer/geometry';
import type { Document, Highlight } from '@/src/api/types';

export const SAMPLE_TITLE = 'A 60-Minute Nap Improves Recall of Word Pairs One Week Later';

export const pressButton = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();

export const pressPaper = (page: Page, title = SAMPLE_TITLE) =>
    page.getByRole('button', { name: new RegExp(`^${title}`) }).click();

/** Opens a paper from the library, and returns the viewer's frame once a page is drawn. */
export async function openPaper(page: Page, title = SAMPLE_TITLE): Promise<Frame> {
    await pressPaper(page, title);
    await page.getByRole('button', { name: /go to page$/ }).waitFor();
    const iframe = await page.locator('iframe[title^="Pages of"]').elementHandle();
    return (await iframe.contentFrame())!;
}

export async function listRecords<T>(api: APIRequestContext, path: string): Promise<T[]> {
    return ((await (await api.get(path)).json()) as { items: T[] }).items;
}

/** Highlights `text` in the sample paper, as another device would. */
export async function addHighlight(
    api: APIRequestContext,
    values: Pick<Highlight, 'text' | 'color'> & { note?: string },
): Promise<void> {
    const documents = await listRecords<Document>(api, '/documents');
    const documentId = documents.find(({ title }) => title === SAMPLE_TITLE)!.id;
    const location = await api.post(`/documents/${documentId}/locate`, {
        data: { text: values.text, page: 1 },
    });
    const { page, bbox } = await location.json();
    const quads = bbox.map(convertBoxToQuad);
    const updatedAt = new Date().toISOString();
    const item = { id: randomUUID(), documentId, page, quads, updatedAt, ...values };
    await expect(await api.put('/highlights', { data: { items: [item] } })).toBeOK();
}
