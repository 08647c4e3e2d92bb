import { createStore, type StoreApi } from 'zustand';

import type { Draft, DraftContent } from '@/src/api/draftTypes';
import type { Citation } from '@/src/api/types';
import { saveDraft } from '@/src/stores/useDraftsStore';

import { attributeQuotations } from './attribution';
import {
    assertWithinLimits,
    attachCitation,
    createCursor,
    insertPassage,
    listMarkerNumbers,
    renumberCitations,
    type CitedText,
    type EditResult,
    type Selection,
} from './citedText';
import { toggleFormat, type Format } from './formatting';
import { applyTextChange, findChange, findMarkerAt, type Cut } from './typing';

const MAX_UNDO_COUNT = 100;
/** Keystrokes that are closer together than this are undone together. */
const TYPING_PAUSE_MS = 1000;

export interface EditorState {
    content: DraftContent;
    selection: Selection;
    /** Set while the input has to move its selection, which it otherwise controls itself. */
    requestedSelection: Selection | undefined;
    undoStack: DraftContent[];
    redoStack: DraftContent[];
    isDirty: boolean;
    saveError: unknown;
}

function normalizeContent(content: DraftContent): DraftContent {
    const { body, citations } = renumberCitations(content);
    return { title: content.title, body, citations };
}

/** One open draft. Components select from `store`, so a keystroke renders only the text input. */
export class DraftEditor {
    readonly store: StoreApi<EditorState>;
    private lastKeystrokeMs = -Infinity;
    private cut: Cut | null = null;

    /** @param base The record that the text derives from. */
    constructor(private base: Draft) {
        const content = normalizeContent(base);
        this.store = createStore<EditorState>(() => ({
            content,
            selection: createCursor(content.body.length),
            requestedSelection: undefined,
            undoStack: [],
            redoStack: [],
            isDirty: false,
            saveError: null,
        }));
    }

    get draftId(): string {
        return this.base.id;
    }

    get state(): EditorState {
        return this.store.getState();
    }

    trackSelection(selection: Selection): void {
        this.store.setState({ selection, requestedSelection: undefined });
    }

    requestSelection(selection: Selection): void {
        this.store.setState({ selection, requestedSelection: selection });
    }

    changeTitle(title: string): void {
        this.commit({ ...this.state.content, title: title.replace(/\s*\n\s*/g, ' ') }, true);
    }

    changeBody(typedBody: string): void {
        const { content, undoStack } = this.state;
        const change = findChange(content.body, typedBody);
        const result = applyTextChange(content, change, undoStack, this.cut);
        const removedText = content.body.slice(change.start, change.end);
        if (listMarkerNumbers(removedText).length > 0 || /\]\s*\[\^/.test(removedText)) {
            this.cut = { source: content, removedText };
        }
        const { body, citations, selection } = result;
        const isPlainTyping = body === typedBody && citations === content.citations;
        this.commit({ ...content, body, citations }, isPlainTyping, {
            selection,
            requestedSelection: body === typedBody ? undefined : selection,
        });
    }

    toggleFormat(format: Format): void {
        const { content, selection } = this.state;
        this.applyEdit({ ...content, ...toggleFormat(content.body, selection, format) });
    }

    /** Inserts at the cursor, or after the selection. Throws if the draft would be too long. */
    insertPassage(passage: CitedText): void {
        const { content, selection } = this.state;
        const marker = findMarkerAt(content.body, selection.end - 1);
        const offset = marker?.end ?? selection.end;
        this.applyEdit(insertPassage(content, offset, attributeQuotations(passage)));
    }

    attachCitation(range: Selection, citation: Citation): void {
        this.applyEdit(attachCitation(this.state.content, range, citation));
    }

    replaceContent(content: DraftContent): void {
        const newContent = normalizeContent(content);
        this.commit(newContent, false, this.getCursorAfterChange(newContent));
    }

    undo(): void {
        this.moveInHistory('undoStack', 'redoStack');
    }

    redo(): void {
        this.moveInHistory('redoStack', 'undoStack');
    }

    /** Never rejects: a failure is stored in `saveError`, and the text stays dirty. */
    async save(): Promise<void> {
        if (!this.state.isDirty) return;
        this.store.setState({ isDirty: false, saveError: null });
        await saveDraft(this.base, this.state.content).catch((saveError: unknown) =>
            this.store.setState({ isDirty: true, saveError }),
        );
    }

    /** Adopts a stored record. Unsaved text wins, and the server keeps the other as a version. */
    receiveDraft(draft: Draft): void {
        const { content, isDirty } = this.state;
        if (isDirty) return;
        this.base = draft;
        const newContent = normalizeContent(draft);
        if (newContent.title !== content.title || newContent.body !== content.body) {
            const cursor = this.getCursorAfterChange(newContent);
            this.commit(newContent, false, { ...cursor, isDirty: false });
        } else if (JSON.stringify(newContent.citations) !== JSON.stringify(content.citations)) {
            this.store.setState({ content: newContent });
        }
    }

    private applyEdit({ body, citations, selection }: EditResult): void {
        assertWithinLimits({ body, citations });
        const content = { ...this.state.content, body, citations };
        this.commit(content, false, { selection, requestedSelection: selection });
    }

    private commit(content: DraftContent, isTyping: boolean, state?: Partial<EditorState>): void {
        const { undoStack, content: previousContent } = this.state;
        const continuesTyping = isTyping && Date.now() - this.lastKeystrokeMs < TYPING_PAUSE_MS;
        this.lastKeystrokeMs = isTyping ? Date.now() : -Infinity;
        this.store.setState({
            content,
            undoStack: continuesTyping
                ? undoStack
                : [...undoStack, previousContent].slice(-MAX_UNDO_COUNT),
            redoStack: [],
            isDirty: true,
            ...state,
        });
    }

    private moveInHistory(from: 'undoStack' | 'redoStack', to: 'undoStack' | 'redoStack'): void {
        const content = this.state[from].at(-1);
        if (!content) return;
        this.lastKeystrokeMs = -Infinity;
        this.store.setState({
            content,
            [from]: this.state[from].slice(0, -1),
            [to]: [...this.state[to], this.state.content],
            isDirty: true,
            ...this.getCursorAfterChange(content),
        });
    }

    private getCursorAfterChange({ body }: DraftContent): Partial<EditorState> {
        const { start, insertedText } = findChange(this.state.content.body, body);
        const selection = createCursor(start + insertedText.length);
        return { selection, requestedSelection: selection };
    }
}
