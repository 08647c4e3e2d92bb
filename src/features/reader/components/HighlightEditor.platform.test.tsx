import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { useHighlightsStore } from '@/src/stores/useHighlightsStore';
import { syncEverything } from '@/src/sync/engine';
import { emitViewerEvent, pressButton, setUpReader } from '@/src/testing/renderReader';

jest.mock('expo-haptics');

const PASSAGE = {
    page: 1,
    text: 'Naps help.',
    quads: [[0.1, 0.2, 0.5, 0.2, 0.5, 0.22, 0.1, 0.22]],
};

const listHighlights = () => [...useHighlightsStore.getState().records.values()];

describe('a selection', () => {
    const selectPassages = async (passages = [PASSAGE]) => {
        const reader = await setUpReader();
        const view = await reader.openReader();
        const selection = { passages, top: 100, bottom: 120 };
        await emitViewerEvent({ type: 'selectionChanged', selection });
        return { ...reader, view };
    };

    it('is drawn in the chosen colour', async () => {
        const { getLastCommand } = await selectPassages();

        await pressButton('Green highlight');

        expect(getLastCommand('setHighlights')).toMatchObject({
            highlights: [{ page: 1, quads: PASSAGE.quads, color: 'green' }],
        });
    });

    it('gives haptic feedback when it is highlighted', async () => {
        await selectPassages();
        jest.mocked(Haptics.impactAsync).mockClear();

        await pressButton('Blue highlight');

        expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
    });

    it('across two pages becomes one highlight on each', async () => {
        await selectPassages([PASSAGE, { ...PASSAGE, page: 2 }]);

        await pressButton('Pink highlight');

        expect(listHighlights().map(({ page }) => page)).toEqual([1, 2]);
    });

    it('can be saved with a note', async () => {
        await selectPassages();
        await pressButton('Add note');

        fireEvent.changeText(screen.getByLabelText('Note'), 'Check the sample');
        await act(async () => fireEvent(screen.getByLabelText('Note'), 'blur'));

        expect(listHighlights()).toMatchObject([{ text: 'Naps help.', note: 'Check the sample' }]);
    });

    it('starts a question that quotes it', async () => {
        const { view } = await selectPassages();

        await pressButton('Ask about this passage');

        expect(view.getCurrentRoute().params).toMatchObject({
            question: 'Explain this passage: “Naps help.”',
        });
    });
});

it('highlights a sentence from a list, without a selection', async () => {
    const { openReader } = await setUpReader();
    await openReader();
    await pressButton('More');
    await pressButton('Highlight a sentence');
    await emitViewerEvent({ type: 'sentencesLoaded', page: 1, sentences: [PASSAGE] });

    await pressButton('Naps help.');

    expect(listHighlights()).toMatchObject([PASSAGE]);
});

describe('a pressed highlight', () => {
    const pressHighlight = async () => {
        const reader = await setUpReader({ highlights: [{ id: 'pressed' }] });
        const view = await reader.openReader();
        await emitViewerEvent({ type: 'highlightPressed', highlightId: 'pressed' });
        return { ...reader, view };
    };

    it('can be recoloured', async () => {
        await pressHighlight();

        await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Pink' })));

        expect(listHighlights()).toMatchObject([{ color: 'pink' }]);
    });

    it('can be deleted', async () => {
        await pressHighlight();

        await pressButton('Delete highlight');

        expect(listHighlights()).toEqual([]);
    });

    it('comes back with its typed note after Undo', async () => {
        await pressHighlight();
        fireEvent.changeText(screen.getByLabelText('Note'), 'Keep this');
        await pressButton('Delete highlight');

        await pressButton('Undo');

        expect(listHighlights()).toMatchObject([{ id: 'pressed', note: 'Keep this' }]);
    });

    it('keeps a note that is being typed when a sync changes it', async () => {
        const { api } = await pressHighlight();
        fireEvent.changeText(screen.getByLabelText('Note'), 'Typed here');

        api.account.highlights.update('pressed', { note: 'From the web' });
        await act(() => syncEverything());

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed here');
    });

    it('saves a typed note when the reader closes', async () => {
        const { view } = await pressHighlight();
        fireEvent.changeText(screen.getByLabelText('Note'), 'Last words');

        view.unmount();

        expect(listHighlights()).toMatchObject([{ note: 'Last words' }]);
    });
});
