import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions } from 'react-native';

import { buildEmptyDraft, draftTable, saveDraft } from '@/src/stores/useDraftsStore';
import { syncEverything } from '@/src/sync/engine';
import { flushPromises } from '@/src/testing/flushPromises';
import { buildCitation, installInMemoryApi, type InMemoryApi } from '@/src/testing/inMemoryApi';
import { AnswerStreams } from '@/src/testing/inMemoryApi/AnswerStreams';
import { getDraftTable } from '@/src/testing/inMemoryApi/routes/drafts';
import { pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import DraftView from './DraftView';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

let api: InMemoryApi;
let streams: AnswerStreams;

const renderDraft = (isNew = true) =>
    renderWithProviders(<DraftView draftId="draft" isNew={isNew} onClose={jest.fn()} />);
const getBodyInput = () => screen.getByLabelText('Draft text', { includeHiddenElements: true });
const waitForUpdates = () => act(flushPromises);

async function streamPassage(text: string) {
    await pressButton('Insert cited passage');
    fireEvent.changeText(screen.getByLabelText('What should it cover?'), 'Naps');
    await pressButton('Send');
    await waitForUpdates();
    streams.cite(buildCitation({ sourceLabel: 'Okafor 2024' }));
    streams.write(text);
    await waitForUpdates();
}

beforeEach(async () => {
    Dimensions.set({ window: PHONE, screen: PHONE });
    ({ api } = await installInMemoryApi());
    streams = new AnswerStreams(api);
});

it('labels every formatting control', () => {
    renderDraft();
    for (const name of ['Bold', 'Italic', 'Heading', 'List', 'Undo', 'Find a source']) {
        expect(screen.getByRole('button', { name })).toBeTruthy();
    }
});

it('saves the last keystrokes when it closes', async () => {
    const view = renderDraft();
    fireEvent.changeText(getBodyInput(), 'Naps help.');
    view.unmount();
    await syncEverything();
    expect(getDraftTable(api.account).get('draft').body).toBe('Naps help.');
});

it('leaves no draft behind if nothing was typed', () => {
    renderDraft().unmount();
    expect(draftTable.getAll()).toEqual([]);
});

it('opens the reader from the chip of the paragraph at the cursor', async () => {
    const citations = [buildCitation({ page: 4 })];
    await saveDraft(buildEmptyDraft('draft'), { title: '', body: 'Naps help [^1].', citations });
    const view = renderDraft(false);
    await pressButton('Source 1, page 4');
    expect(view.getCurrentRoute()).toMatchObject({ name: 'Reader', params: { page: 4 } });
});

it('inserts a stopped passage without its unfinished quotation', async () => {
    renderDraft();
    await streamPassage('“Naps help.” [^1] Also, “half a quo');
    await pressButton('Stop');
    await waitForUpdates();
    await pressButton('Insert');
    expect(getBodyInput().props.value).toBe('“Naps help.” (Okafor 2024) [^1]');
});

it('keeps the text unchanged when a passage is discarded', async () => {
    renderDraft();
    await streamPassage('“Naps help.” [^1]');
    streams.finish();
    await waitForUpdates();
    await pressButton('Discard');
    expect(getBodyInput().props.value).toBe('');
});

it('says so when the draft no longer exists', () => {
    renderDraft(false);
    expect(screen.getByText('This draft is gone')).toBeTruthy();
});
