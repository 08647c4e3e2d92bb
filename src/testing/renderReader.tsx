import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';

import type { ViewerCommand, ViewerEvent } from '@/pdf-viewer/protocol';
import type { Document, Highlight } from '@/src/api/types';
import ReaderView from '@/src/features/reader/components/ReaderView';
import type { ReaderTarget } from '@/src/features/reader/hooks/useQuoteLocation';
import { syncEverything } from '@/src/sync/engine';

import { buildDocument, buildHighlight, defineRoute, installInMemoryApi } from './inMemoryApi';
import { renderWithProviders } from './renderWithProviders';

interface ReaderOptions {
    document?: Partial<Document>;
    highlights?: Partial<Highlight>[];
    pageLabels?: string[];
}

export const getWebView = () => screen.getByLabelText(/^Pages of/, { includeHiddenElements: true });

/** Sends `event` from the viewer page, and waits for the promises that it starts. */
export const emitViewerEvent = (event: ViewerEvent): Promise<void> =>
    act(async () => fireEvent(getWebView(), 'message', JSON.stringify(event)));

export const pressButton = (name: string | RegExp): Promise<void> =>
    act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Signs in to an account with one synced paper. The test plays the viewer page. */
export const setUpReader = async (options: ReaderOptions = {}) => {
    const { api, services } = await installInMemoryApi();
    const document = api.account.documents.save(buildDocument(options.document));
    options.highlights?.forEach((values) =>
        api.account.highlights.save(buildHighlight({ documentId: document.id, ...values })),
    );
    const pageLabels = options.pageLabels ?? null;
    api.use(defineRoute('get', '/documents/{document_id}/page-labels', () => ({ pageLabels })));
    await syncEverything();

    const renderReader = async (target: ReaderTarget = {}) => {
        const view = renderWithProviders(
            <ReaderView documentId={document.id} onClose={jest.fn()} {...target} />,
        );
        await act(async () => {});
        return view;
    };

    const openReader = async (target: ReaderTarget = {}) => {
        const view = await renderReader(target);
        await emitViewerEvent({ type: 'ready' });
        await emitViewerEvent({ type: 'opened', pageCount: document.pageCount, pageLabels: null });
        return view;
    };

    const getLastCommand = (type: ViewerCommand['type']): ViewerCommand | undefined =>
        services.postWebViewMessage.mock.calls
            .map(([message]) => JSON.parse(message) as ViewerCommand)
            .findLast((command) => command.type === type);

    return { api, services, document, renderReader, openReader, getLastCommand };
};
