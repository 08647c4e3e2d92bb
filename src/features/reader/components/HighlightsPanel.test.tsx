import { screen } from '@testing-library/react-native';

import type { Highlight } from '@/src/api/types';
import { emitViewerEvent, pressButton, setUpReader } from '@/src/testing/renderReader';

const openList = async (highlights: Partial<Highlight>[]) => {
    const reader = await setUpReader({ highlights });
    const view = await reader.openReader();
    await pressButton('Highlights');
    return { ...reader, view };
};

it('says how to make the first highlight', async () => {
    await openList([]);

    expect(screen.getByRole('button', { name: 'Highlight a sentence' })).toBeOnTheScreen();
});

it('lists highlights in the viewer’s reading order', async () => {
    await openList([
        { id: 'right', text: 'Right column' },
        { id: 'left', text: 'Left column' },
    ]);

    await emitViewerEvent({ type: 'highlightsSorted', highlightIds: ['left', 'right'] });

    const texts = screen.getAllByText(/column$/).map(({ props }) => props.children);
    expect(texts).toEqual(['Left column', 'Right column']);
});

it('jumps to a highlight', async () => {
    const { getLastCommand } = await openList([{ text: 'Naps help.', page: 4 }]);

    await pressButton('Naps help., Yellow highlight, Page 4');

    expect(getLastCommand('goTo')).toMatchObject({ destination: { kind: 'quote', page: 4 } });
});

it('exports a Markdown file with page numbers', async () => {
    const { services } = await openList([{ text: 'Naps help.', page: 4 }]);

    await pressButton('Export as Markdown');

    expect(services.shareSheet.shareTextFile).toHaveBeenCalledWith(
        'Okafor 2024 highlights.md',
        expect.stringContaining('> “Naps help.” — Page 4'),
        'text/markdown',
    );
});

it('adds a highlight to a draft as a cited quote', async () => {
    const { view } = await openList([{ text: 'Naps help.', page: 4 }]);

    await pressButton('Add to draft');

    expect(view.getCurrentRoute()).toMatchObject({
        name: 'AddToDraft',
        params: { markdown: '> “Naps help.” [^1]', citations: [{ n: 1, page: 4 }] },
    });
});

it('marks a highlight that a replaced file does not contain', async () => {
    await openList([{ quads: [] }]);

    expect(screen.getByText('Not found in this file')).toBeOnTheScreen();
});

it('does not draw a highlight of another file version', async () => {
    const { getLastCommand } = await openList([{ fileVersion: 2 }]);

    expect(getLastCommand('setHighlights')).toMatchObject({ highlights: [] });
});
