import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect, type Frame, type Page } from '@playwright/test';

import { convertBoxToQuad } from '@/pdf-viewer/geometry';
import type { Highlight } from '@/src/api/types';

import { fetchDocuments, getPaperButton, NAP_TITLE } from '../support/library';

export const pressButton = (page: Page, name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();

export const pressPaper = (page: Page) => getPaperButton(page, NAP_TITLE).click();

/** Opens the sample paper from the library, and returns the viewer's frame once a page is drawn. */
export async function openPaper(page: Page): Promise<Frame> {
    await pressPaper(page);
    await page.getByRole('button', { name: /go to page$/ }).waitFor();
    const iframe = await page.locator('iframe[title^="Pages of"]').elementHandle();
    return (await iframe.contentFrame())!;
}

/** Highlights `text` in the sample paper, as another device would. */
export async function highlightText(
    api: APIRequestContext,
    values: Pick<Highlight, 'text' | 'color'> & { note?: string },
): Promise<void> {
    const documents = await fetchDocuments(api);
    const documentId = documents.find(({ title }) => title === NAP_TITLE)!.id;
    const location = await api.post(`/documents/${documentId}/locate`, {
        data: { text: values.text, page: 1 },
    });
    const { page, bbox } = await location.json();
    const quads = bbox.map(convertBoxToQuad);
    const updatedAt = new Date().toISOString();
    const item = { id: randomUUID(), documentId, page, quads, updatedAt, ...values };
    await expect(await api.put('/highlights', { data: { items: [item] } })).toBeOK();
}
