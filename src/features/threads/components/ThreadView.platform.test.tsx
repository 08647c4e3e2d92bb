import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import React from 'react';
import { Dimensions } from 'react-native';

import { setAccount } from '@/src/stores/useAccountStore';
import { syncEverything } from '@/src/sync/engine';
import {
    buildCitation,
    buildCollection,
    buildDocument,
    installInMemoryApi,
    restartApp,
    type InMemoryApi,
} from '@/src/testing/inMemoryApi';
import { AnswerStreams } from '@/src/testing/inMemoryApi/AnswerStreams';
import { getMessageTable, getThreadTable } from '@/src/testing/inMemoryApi/routes/threads';
import { pressButton, runAndFlush } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import ThreadView from './ThreadView';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(),
}));

const CITATION = buildCitation({ documentId: 'nap', contextBefore: 'The groups were alike.' });
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

let api: InMemoryApi;
let streams: AnswerStreams;
let view: ReturnType<typeof renderWithProviders>;
const onClose = jest.fn();

const getServerThread = () => getThreadTable(api.account).getAll()[0];

const selectOption = (role: string, name: string | RegExp) =>
    runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));

async function submitQuestion(question = 'Do naps help?') {
    fireEvent.changeText(screen.getByLabelText(/^Ask a/), question);
    await pressButton('Send');
}

async function receiveAnswer() {
    await submitQuestion();
    await runAndFlush(() => {
        streams.cite(CITATION);
        streams.write('Naps help [^1].');
        streams.finish({ creditsUsed: 3 });
    });
}

async function receiveClarification() {
    await submitQuestion('Summarize it');
    await runAndFlush(() =>
        streams.finish({ role: 'clarify', content: 'Which paper?', options: ['Naps', 'Spindles'] }),
    );
}

beforeEach(async () => {
    Dimensions.set({ window: PHONE, screen: PHONE });
    ({ api } = await installInMemoryApi());
    streams = new AnswerStreams(api);
    api.account.documents.save(buildDocument({ id: 'nap', title: 'Naps' }));
    api.account.documents.save(
        buildDocument({ id: 'spindle', title: 'Spindles', authors: ['Eva Müller'] }),
    );
    api.account.collections.save(buildCollection({ id: 'thesis' }));
    await syncEverything();
    view = renderWithProviders(<ThreadView onClose={onClose} />);
});

afterEach(restartApp);

describe('an answer', () => {
    it('shows its text while it streams', async () => {
        await submitQuestion();

        await runAndFlush(() => streams.write('Naps help'));

        expect(screen.getByText('Naps help')).toBeOnTheScreen();
    });

    it('shows its cost when it is complete', async () => {
        await receiveAnswer();

        expect(screen.getByText('3 credits')).toBeOnTheScreen();
    });

    it('opens the reader at the quote of a chip', async () => {
        await receiveAnswer();

        await pressButton('Source 1, page 2');

        const params = { documentId: 'nap', page: 2, bbox: CITATION.bbox };
        expect(view.getCurrentRoute()).toMatchObject({ name: 'Reader', params });
    });

    it('previews a quote in its context from a source card', async () => {
        await receiveAnswer();

        await pressButton(/Okafor 2024/);

        expect(screen.getByText(/The groups were alike\. Of the 84 students/)).toBeOnTheScreen();
    });

    it('is copied with its references', async () => {
        await receiveAnswer();

        await pressButton('Copy answer');

        expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(
            'Naps help [1].\n\nReferences\n[1] Okafor 2024, A short nap improves recall, p. 2',
        );
    });

    it('is offered to a draft with its citations', async () => {
        const params = { markdown: 'Naps help [^1].', citations: [CITATION] };
        await receiveAnswer();

        await pressButton('Add to draft');

        expect(view.getCurrentRoute()).toEqual({ name: 'AddToDraft', params });
    });

    it('is labelled when it has no citation', async () => {
        await submitQuestion();

        await runAndFlush(() => streams.finish({ content: 'No supporting source found' }));

        expect(screen.getAllByText('No supporting source found')).toHaveLength(1);
    });

    it('keeps its text and gives haptic feedback on Stop', async () => {
        await submitQuestion();
        await runAndFlush(() => streams.write('Naps help'));

        await pressButton('Stop');

        expect(screen.getByText('Naps help')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
        expect(Haptics.impactAsync).toHaveBeenCalled();
    });

    it('continues from "Connection lost – Resume"', async () => {
        await submitQuestion();
        api.isOffline = true;
        await runAndFlush(() => streams.cut());
        streams.write('Naps help');
        api.isOffline = false;

        await pressButton('Connection lost – Resume');

        expect(screen.getByText('Naps help')).toBeOnTheScreen();
    });

    it('runs again on Retry after a failure', async () => {
        await submitQuestion();
        await runAndFlush(() =>
            streams.finish({ status: 'error', errorCode: 'model_timeout', creditsUsed: 0 }),
        );

        await pressButton('Retry');

        expect(streams.answer.status).toBe('streaming');
    });
});

describe('a question', () => {
    it('opens the paywall and stays in the composer without credits', async () => {
        api.account.user = { ...api.account.user, creditsBalance: 0 };
        await runAndFlush(() => setAccount(api.account.user));

        await submitQuestion();

        expect(view.getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'credits' } });
        expect(screen.getByDisplayValue('Do naps help?')).toBeOnTheScreen();
        expect(getMessageTable(api.account).getAll()).toEqual([]);
    });

    it('is sent on Retry after a network failure', async () => {
        api.failNext('post', '/threads', 'network');
        await submitQuestion();

        await pressButton('Retry');

        expect(getServerThread().title).toBe('Do naps help?');
        expect(screen.queryByDisplayValue('Do naps help?')).toBeNull();
    });

    it('is still in the composer after leaving the screen', () => {
        fireEvent.changeText(screen.getByLabelText('Ask a question'), 'Half a thought');

        view.rerender(<ThreadView key="reopened" onClose={onClose} />);

        expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
    });

    it('is scoped to the paper that a suggestion names', async () => {
        await pressButton('Summarize Okafor 2024');

        expect(getServerThread().scope.documentIds).toEqual(['nap']);
    });
});

describe('the scope', () => {
    it('takes a paper found by its author', async () => {
        await pressButton(/^Whole library/);
        await pressButton('Choose papers');
        fireEvent.changeText(screen.getByLabelText('Search titles and authors'), 'muller');
        await selectOption('checkbox', /./);
        await pressButton('Done');

        await submitQuestion();

        expect(getServerThread().scope.documentIds).toEqual(['spindle']);
    });

    it('takes a collection and the web', async () => {
        await pressButton(/^Whole library/);
        await pressButton('Collection');
        await selectOption('radio', /^Thesis/);
        await selectOption('switch', 'Also search the web');
        await pressButton('Done');

        await submitQuestion();

        expect(getServerThread().scope).toMatchObject({ collectionId: 'thesis', web: true });
    });

    it('says when one of its papers is not ready', async () => {
        api.account.documents.update('nap', { processing: 'indexing' });

        await runAndFlush(syncEverything);

        expect(screen.getByText(/1 paper isn’t ready yet/)).toBeOnTheScreen();
    });
});

describe('a clarify card', () => {
    const getReply = () =>
        getMessageTable(api.account)
            .getAll()
            .find(({ position }) => position === 2);

    it('sends a chosen option as its reply', async () => {
        await receiveClarification();
        const cardId = streams.answer.id;

        await pressButton('Spindles');

        expect(getReply()).toMatchObject({ content: 'Spindles', replyTo: cardId });
    });

    it('sends free text as its reply', async () => {
        await receiveClarification();

        fireEvent.changeText(screen.getByLabelText('Something else…'), 'The newest one');
        await pressButton('Send reply');

        expect(getReply()?.content).toBe('The newest one');
    });

    it('is cancelled by Stop', async () => {
        await receiveClarification();

        await pressButton('Stop');

        expect(screen.getByText('Cancelled')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Spindles' })).toBeNull();
    });
});

describe('the thread menu', () => {
    it('renames the thread', async () => {
        await receiveAnswer();
        await pressButton('More');
        await pressButton('Rename');

        fireEvent.changeText(screen.getByLabelText('Title'), 'Naps and recall');
        await pressButton('Save');

        expect(screen.getByRole('heading', { name: 'Naps and recall' })).toBeOnTheScreen();
    });

    it('deletes the thread after a confirmation, and closes', async () => {
        await receiveAnswer();
        await pressButton('More');
        await pressButton('Delete');

        await pressButton('Delete');

        expect(getServerThread().deletedAt).not.toBeNull();
        expect(onClose).toHaveBeenCalled();
    });
});
