import { fireEvent, screen } from '@testing-library/react-native';

import { useSyncStore } from '@/src/sync/useSyncStore';
import {
    buildCitation,
    buildDocument,
    buildHighlight,
    defineRoute,
    installInMemoryApi,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { getListedTitles, pressButton, renderLibrary } from '@/src/testing/libraryScreen';

import { buildSnippet } from './snippets';

let api: InMemoryApi;

const typeQuery = (query: string) =>
    fireEvent.changeText(screen.getByLabelText('Search your library'), query);

beforeEach(async () => {
    ({ api } = await installInMemoryApi());
    api.account.documents.save(
        buildDocument({ id: 'naps', title: 'Naps', authors: ['Jörg Müller'] }),
    );
    api.account.documents.save(buildDocument({ id: 'spindles', title: 'Spindles' }));
    api.account.highlights.save(
        buildHighlight({ documentId: 'naps', page: 4, note: 'Cite in thesis' }),
    );
    const passage = buildCitation({ documentId: 'spindles', quote: 'Actigraphy confirmed it.' });
    api.use(
        defineRoute('post', '/search/passages', ({ body }) => ({
            items: body.query === 'actigraphy' ? [passage] : [],
        })),
    );
});

test('finds an author whatever the case and accents', async () => {
    await renderLibrary();

    typeQuery('MULLER');

    expect(getListedTitles()).toEqual(['Naps']);
});

test('a note hit opens its page with the highlight’s boxes', async () => {
    const { getCurrentRoute } = await renderLibrary();

    typeQuery('thesis');
    fireEvent.press(screen.getByText(/Cite in thesis/));

    expect(getCurrentRoute()).toMatchObject({
        name: 'Reader',
        params: { documentId: 'naps', page: 4, bbox: [[0.1, 0.2, 0.5, 0.22]] },
    });
});

test('does not find the highlights of a deleted paper', async () => {
    api.account.documents.update('naps', { deletedAt: api.account.getTimestamp() });
    await renderLibrary();

    typeQuery('thesis');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a passage hit opens its page', async () => {
    const { getCurrentRoute } = await renderLibrary();

    typeQuery('actigraphy');
    fireEvent.press(await screen.findByText(/Actigraphy confirmed it/));

    expect(getCurrentRoute().params).toMatchObject({ documentId: 'spindles', page: 2 });
});

test('Retry repeats a failed passage search', async () => {
    api.failNext('post', '/search/passages', 'timeout');
    await renderLibrary();
    typeQuery('actigraphy');

    await pressButton('Retry');

    expect(await screen.findByText(/confirmed it/)).toBeOnTheScreen();
});

test('offline, says that passages need a connection', async () => {
    useSyncStore.setState({ isOnline: false });
    await renderLibrary();

    typeQuery('actigraphy');

    expect(screen.getByText('Connect to search inside your papers.')).toBeOnTheScreen();
});

test('a snippet starts shortly before its first match', () => {
    const text = `${'word '.repeat(30)}Résumé ends`;

    expect(buildSnippet(text, ['resume'])).toEqual([
        { text: `… ${'word '.repeat(8)}`, isMatch: false },
        { text: 'Résumé ', isMatch: true },
        { text: 'ends', isMatch: false },
    ]);
});
