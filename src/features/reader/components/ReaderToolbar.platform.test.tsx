import { fireEvent, screen } from '@testing-library/react-native';

import { emitViewerEvent, pressButton, setUpReader } from '@/src/testing/renderReader';

const POSITION = { page: 2, left: 0, top: 0.4, zoom: 2 };

it('shows the printed label beside the physical page', async () => {
    const { openReader } = await setUpReader({ pageLabels: ['1246', '1247'] });
    await openReader();

    await emitViewerEvent({ type: 'positionChanged', position: POSITION });

    expect(screen.getByRole('button', { name: '2 of 12, p. 1247, go to page' })).toBeOnTheScreen();
});

it('goes to a page by its printed label', async () => {
    const { openReader, getLastCommand } = await setUpReader({ pageLabels: ['i', 'ii', 'S3'] });
    await openReader();
    await pressButton(/go to page$/);

    fireEvent.changeText(screen.getByLabelText('Page'), 'S3');
    await pressButton('Go');

    expect(getLastCommand('goTo')).toMatchObject({ destination: { kind: 'page', page: 3 } });
});

it('explains a page that does not exist', async () => {
    const { openReader } = await setUpReader();
    await openReader();
    await pressButton(/go to page$/);

    fireEvent.changeText(screen.getByLabelText('Page'), '99');
    await pressButton('Go');

    expect(screen.getByText('This paper has no page 99. It has pages 1 to 12.')).toBeOnTheScreen();
});

it('goes to a section of the contents', async () => {
    const { openReader, getLastCommand } = await setUpReader();
    await openReader();
    await pressButton('Contents');
    const entries = [{ title: 'Results', depth: 0, page: 4, left: 0.5, top: 0.3 }];
    await emitViewerEvent({ type: 'outlineLoaded', entries });

    await pressButton('Results, page 4');

    expect(getLastCommand('goTo')).toMatchObject({ destination: { page: 4, left: 0.5, top: 0.3 } });
});

it('returns from an internal link', async () => {
    const { openReader, getLastCommand } = await setUpReader();
    await openReader();
    await emitViewerEvent({ type: 'internalLinkFollowed', origin: POSITION });

    await pressButton('Back to page 2');

    expect(getLastCommand('goTo')).toMatchObject({ destination: { position: POSITION } });
});

it.each([
    ['https://journal.example/article', 'WebSource'],
    ['tel:5550100', 'Test'],
])('is on the route for %s: %s', async (url, routeName) => {
    const { openReader } = await setUpReader();
    const view = await openReader();

    await emitViewerEvent({ type: 'externalLinkPressed', url });

    expect(view.getCurrentRoute().name).toBe(routeName);
});

it('asks about this paper alone', async () => {
    const { document, openReader } = await setUpReader();
    const view = await openReader();

    await pressButton('Ask about this paper');

    expect(view.getCurrentRoute()).toMatchObject({
        name: 'Thread',
        params: { scope: { documentIds: [document.id], wholeLibrary: false } },
    });
});

describe('search', () => {
    const startSearch = async () => {
        const reader = await setUpReader();
        await reader.openReader();
        await pressButton('Search');
        fireEvent.changeText(screen.getByLabelText('Search this paper'), 'nap');
        const result = { matchNumber: 3, matchCount: 14, isPending: false };
        await emitViewerEvent({ type: 'searchUpdated', result });
        return reader;
    };

    it('shows the match count', async () => {
        await startSearch();

        expect(screen.getByText('3 of 14 matches')).toBeOnTheScreen();
    });

    it('steps to the previous match', async () => {
        const { getLastCommand } = await startSearch();

        await pressButton('Previous match');

        expect(getLastCommand('selectMatch')).toMatchObject({ direction: 'previous' });
    });

    it('clears the matches when it ends', async () => {
        const { getLastCommand } = await startSearch();

        await pressButton('Done');

        expect(getLastCommand('search')).toMatchObject({ query: '' });
    });
});
