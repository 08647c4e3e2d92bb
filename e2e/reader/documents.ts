import { randomUUID } from 'node:crypto';

import { type APIRequestContext, expect } from '@playwright/test';

import type { Document } from '@/src/api/types';

/** Uploads `pdf` and resolves once the server has indexed it. */
export async function uploadPdf(
    api: APIRequestContext,
    title: string,
    pdf: Buffer,
): Promise<Document> {
    const id = randomUUID();
    const file = { name: 'paper.pdf', mimeType: 'application/pdf', buffer: pdf };
    await api.post('/documents', { multipart: { id, source: 'upload', title, file } });
    const fetchDocument = async () =>
        (await (await api.get(`/documents/${id}`)).json()) as Document;
    await expect.poll(async () => (await fetchDocument()).processing).toBe('ready');
    return fetchDocument();
}
