import type { DraftContent } from '@/src/api/draftTypes';
import { buildEmptyDraft, draftTable, MAX_DRAFT_BODY_LENGTH } from '@/src/stores/useDraftsStore';
import { buildCitation, installInMemoryApi } from '@/src/testing/inMemoryApi';

import { createCursor } from './citedText';
import { DraftEditor } from './DraftEditor';
import { getSentenceRange } from './formatting';

const buildCitations = (...quotes: string[]) =>
    quotes.map((quote, index) => buildCitation({ n: index + 1, quote, sourceLabel: 'Liu 2020' }));

const openEditor = (body: string, ...quotes: string[]) =>
    new DraftEditor({ ...buildEmptyDraft('draft'), body, citations: buildCitations(...quotes) });

const summarize = ({ body, citations }: DraftContent) => [body, ...citations.map((c) => c.quote)];

beforeEach(() => installInMemoryApi());

describe('citation numbers', () => {
    it('close the gap that a deletion leaves', () => {
        const editor = openEditor('One [^1]. Two [^2].', 'a', 'b');
        editor.changeBody('Two [^2].');
        expect(summarize(editor.state.content)).toEqual(['Two [^1].', 'b']);
    });

    it('follow a sentence that is cut and pasted', () => {
        const editor = openEditor('The one [^1]. The two [^2]. ', 'a', 'b');
        editor.changeBody('The two [^2]. ');
        editor.changeBody('The two [^1]. The one [^1]. ');
        expect(summarize(editor.state.content)).toEqual(['The two [^1]. The one [^2]. ', 'b', 'a']);
    });

    it('follow a sentence that is pasted before one with the same first word', () => {
        const editor = openEditor('The one [^1]. The two [^2]. ', 'a', 'b');
        editor.changeBody('The one [^1]. ');
        editor.changeBody('The two [^2]. The one [^1]. ');
        expect(summarize(editor.state.content)).toEqual(['The two [^1]. The one [^2]. ', 'b', 'a']);
    });

    it('follow a marker that is cut and pasted alone', () => {
        const editor = openEditor('One [^1], two [^2], three ', 'a', 'b');
        editor.changeBody('One , two [^2], three ');
        editor.changeBody('One , two [^1], three [^1]');
        expect(summarize(editor.state.content)).toEqual(['One , two [^1], three [^2]', 'b', 'a']);
    });

    it('are not lent to text that is pasted from elsewhere', () => {
        const editor = openEditor('One [^1].', 'a');
        editor.changeBody('One [^1]. Foreign claim [^1].');
        expect(editor.state.content.body).toBe('One [^1]. Foreign claim [^?].');
    });

    it('are erased whole by Backspace', () => {
        const editor = openEditor('One [^1] two [^2]', 'a', 'b');
        editor.changeBody('One [^1 two [^2]');
        expect(summarize(editor.state.content)).toEqual(['One  two [^1]', 'b']);
    });

    it('start with a passage that is inserted above', () => {
        const editor = openEditor('Old [^1].', 'a');
        editor.trackSelection(createCursor(0));
        editor.insertPassage({ body: 'New [^1], old [^2].', citations: buildCitations('b', 'a') });
        expect(summarize(editor.state.content)).toEqual([
            'New [^1], old [^2].\n\nOld [^2].',
            'b',
            'a',
        ]);
    });

    it('ignore markers in code and escapes', () => {
        expect(openEditor('`[^5]` \\[^5] [^1]', 'a').state.content.body).toBe('`[^5]` \\[^5] [^1]');
    });
});

it('gives each inserted quotation its author, without the card heading', () => {
    const editor = openEditor('');
    const body = '#### Liu 2020 · Results\n\n> “Of **84 students**, 81 stayed.” [^1]';
    editor.insertPassage({ body, citations: buildCitations('a') });
    expect(editor.state.content.body).toBe('> “Of 84 students, 81 stayed.” (Liu 2020) [^1]');
});

it('attaches a source to the sentence at the cursor, in place of an unverified marker', () => {
    const editor = openEditor('First. Naps help [^?]. Last.');
    const range = getSentenceRange(editor.state.content.body, createCursor(9));
    editor.attachCitation(range, buildCitation());
    expect(editor.state.content.body).toBe('First. Naps help [^1]. Last.');
});

it('refuses a passage that would exceed the length limit', () => {
    const editor = openEditor('a'.repeat(MAX_DRAFT_BODY_LENGTH));
    expect(() => editor.insertPassage({ body: 'More', citations: [] })).toThrow();
});

it.each([
    ['bold', '**Naps** help'],
    ['italic', '*Naps* help'],
    ['heading', '## Naps help'],
    ['list', '- Naps help'],
] as const)('toggles %s', (format, expected) => {
    const editor = openEditor('Naps help');
    editor.trackSelection({ start: 0, end: 5 });
    editor.toggleFormat(format);
    const formattedBody = editor.state.content.body;
    editor.toggleFormat(format);
    expect([formattedBody, editor.state.content.body]).toEqual([expected, 'Naps help']);
});

it('undoes a run of keystrokes as one step, and redoes it', () => {
    const editor = openEditor('');
    ['N', 'Na', 'Nap'].forEach((body) => editor.changeBody(body));
    editor.undo();
    const undoneBody = editor.state.content.body;
    editor.redo();
    expect([undoneBody, editor.state.content.body]).toEqual(['', 'Nap']);
});

it('restores a deleted citation with undo', () => {
    const editor = openEditor('One [^1].', 'a');
    editor.changeBody('');
    editor.undo();
    expect(summarize(editor.state.content)).toEqual(['One [^1].', 'a']);
});

describe('an edit from another device', () => {
    const receiveRemoteEdit = (editor: DraftEditor) => {
        const draft = { ...buildEmptyDraft('draft'), body: 'Remote', deviceId: 'tablet' };
        editor.receiveDraft(draft);
        return draft;
    };

    it('becomes the base of the next save', async () => {
        const editor = openEditor('Old');
        const { updatedAt } = receiveRemoteEdit(editor);
        editor.changeBody(`${editor.state.content.body}!`);
        await editor.save();
        expect(draftTable.get('draft')).toMatchObject({
            body: 'Remote!',
            baseUpdatedAt: updatedAt,
        });
    });

    it('neither replaces unsaved text nor becomes its base', async () => {
        const editor = openEditor('Old');
        editor.changeBody('Local');
        receiveRemoteEdit(editor);
        await editor.save();
        expect(draftTable.get('draft')).toMatchObject({ body: 'Local', baseUpdatedAt: null });
    });
});
