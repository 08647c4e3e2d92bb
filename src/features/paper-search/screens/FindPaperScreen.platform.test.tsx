import { act, fireEvent, screen } from '@testing-library/react-native';

import { syncEverything } from '@/src/sync/engine';
import {
    buildDocument,
    defineRoute,
    HttpError,
    installInMemoryApi,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import type { PaperResult } from '../usePaperSearch';
import FindPaperScreen from './FindPaperScreen';

const PAPER: PaperResult = {
    url: 'https://doi.org/10.5555/naps',
    title: 'Naps and recall',
    authors: ['Adaeze Okafor', 'Mei Tanaka'],
    authorCount: 2,
    year: 2024,
    venue: null,
    abstractSnippet: 'We randomized 84 students.',
    hasOpenPdf: true,
    isRetracted: false,
    documentId: null,
};

let api: InMemoryApi;

const setResults = (items: PaperResult[], failedIndexes: string[] = []) =>
    api.use(defineRoute('post', '/papers/search', () => ({ items, failedIndexes })));

const submitQuery = async () => {
    const field = screen.getByLabelText('Title, author or topic');
    fireEvent.changeText(field, 'naps');
    fireEvent(field, 'submitEditing');
    await flushUpdates();
};

const renderSearch = async () => {
    const view = renderWithProviders(<FindPaperScreen />);
    await submitQuery();
    return view;
};

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    setResults([PAPER]);
});

test('lists title, authors, year, snippet and the open PDF', async () => {
    await renderSearch();

    for (const text of [PAPER.title, 'Okafor, Tanaka · 2024', /84 students/, 'Open PDF']) {
        expect(screen.getByText(text)).toBeTruthy();
    }
});

test('Add creates the document and marks the result', async () => {
    await renderSearch();

    await pressButton('Add, Naps and recall');
    await act(syncEverything);

    expect(api.account.documents.getAll()).toMatchObject([{ source: 'search', url: PAPER.url }]);
    expect(screen.getByText('In your library')).toBeTruthy();
});

test('a refused Add shows the reason on its result', async () => {
    api.failNext('post', '/documents/link', new HttpError(413, 'storage_limit_exceeded'));
    await renderSearch();

    await pressButton('Add, Naps and recall');

    expect(await screen.findByText(/Your storage is full/)).toBeTruthy();
});

test('a result that is in the library opens in the reader', async () => {
    const { id } = api.account.documents.save(buildDocument());
    await syncEverything();
    setResults([{ ...PAPER, documentId: id }]);
    const { getCurrentRoute } = await renderSearch();

    await pressButton('In your library, Naps and recall');

    expect(getCurrentRoute()).toEqual({ name: 'Reader', params: { documentId: id } });
});

test('names the indexes that failed', async () => {
    setResults([PAPER], ['arXiv']);

    await renderSearch();

    expect(screen.getByText(/^No answer from arXiv/)).toBeTruthy();
});

test('needs a connection', async () => {
    api.isOffline = true;

    await renderSearch();

    expect(screen.getByText('Search needs a connection')).toBeTruthy();
});

test('Retry repeats a failed search', async () => {
    api.failNext('post', '/papers/search', new HttpError(503, 'paper_search_unavailable'));
    await renderSearch();

    await pressButton('Retry');

    expect(screen.getByText(PAPER.title)).toBeTruthy();
});

test('a slow response does not replace the results of a later search', async () => {
    let sendResponse = () => {};
    api.use(
        defineRoute('post', '/papers/search', async () => {
            await new Promise<void>((resolve) => (sendResponse = resolve));
            return { items: [], failedIndexes: [] };
        }),
    );
    await renderSearch();
    setResults([PAPER]);
    await submitQuery();

    await act(async () => sendResponse());

    expect(screen.getByText(PAPER.title)).toBeTruthy();
});
