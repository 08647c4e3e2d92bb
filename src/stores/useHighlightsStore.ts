import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { requestApi } from '@/src/api/client';
import type { Highlight } from '@/src/api/types';
import { getTimestamp } from '@/src/sync/clock';
import { applyEdits, mapEdits } from '@/src/sync/entries';
import type { EntryStore } from '@/src/sync/entryStore';
import { requireUserId } from '@/src/sync/lifecycle';
import { createSyncedTable } from '@/src/sync/syncedTable';
import { createId } from '@/src/utils/ids';
import { memoizeByReference } from '@/src/utils/memoize';
import { getDocument, resolveDocumentId } from './useDocumentsStore';

/** The file version that no document has, which makes the server locate a highlight by its text. */
const UNKNOWN_FILE_VERSION = 0;

export type LocalHighlight = Highlight & { pendingSync: boolean };

/** `fileVersion` is that of the file on screen, and defaults to the document's. */
export type NewHighlight = Pick<Highlight, 'documentId' | 'page' | 'quads' | 'text' | 'color'> &
    Partial<Pick<Highlight, 'note' | 'fileVersion'>>;

const remapHighlightEdits = (store: EntryStore<Highlight>): Promise<void> =>
    store.saveEntries(
        store.getPendingEntries().flatMap((entry) => {
            const highlight = applyEdits(entry);
            const documentId = highlight && resolveDocumentId(highlight.documentId);
            if (!documentId || documentId === highlight.documentId) return [];
            return mapEdits(entry, (edit) => ({
                ...edit,
                changes: { ...edit.changes, documentId, fileVersion: UNKNOWN_FILE_VERSION },
            }));
        }),
    );

export const highlightTable = createSyncedTable<Highlight>({
    name: 'highlights',
    pull: (since, signal) => requestApi('get', '/highlights', { query: { since }, signal }),
    push: async (edits, signal) => {
        const body = { items: edits.map(({ record }) => record) };
        return (await requestApi('put', '/highlights', { body, signal })).results;
    },
    remapEdits: remapHighlightEdits,
});

export const useHighlightsStore = highlightTable.useStore;

export const groupByDocument = memoizeByReference((records: ReadonlyMap<string, Highlight>) => {
    const groups = new Map<string, Highlight[]>();
    records.forEach((highlight) => {
        const group = groups.get(highlight.documentId);
        if (group) group.push(highlight);
        else groups.set(highlight.documentId, [highlight]);
    });
    return groups;
});

/** Returns the document's highlights in no particular order. */
export const useDocumentHighlights = (documentId: string): LocalHighlight[] => {
    const highlights = useHighlightsStore(
        useShallow(({ records }) => groupByDocument(records).get(documentId) ?? []),
    );
    const pendingFlags = useHighlightsStore(
        useShallow(({ pending }) => highlights.map(({ id }) => pending.has(id))),
    );
    return useMemo(
        () => highlights.map((item, index) => ({ ...item, pendingSync: pendingFlags[index] })),
        [highlights, pendingFlags],
    );
};

export const createHighlight = async (values: NewHighlight): Promise<Highlight> => {
    const createdAt = getTimestamp();
    const highlight: Highlight = {
        ...values,
        id: createId(),
        userId: requireUserId(),
        note: values.note ?? null,
        fileVersion:
            values.fileVersion ??
            getDocument(values.documentId)?.fileVersion ??
            UNKNOWN_FILE_VERSION,
        createdAt,
        updatedAt: createdAt,
        deletedAt: null,
    };
    await highlightTable.save(highlight);
    return highlight;
};

export const updateHighlight = async (
    id: string,
    changes: Partial<Pick<Highlight, 'color' | 'note'>>,
): Promise<void> => {
    const highlight = highlightTable.get(id);
    if (highlight) await highlightTable.save({ ...highlight, ...changes });
};

export const deleteHighlight = (id: string): Promise<void> => highlightTable.remove(id);

/** Undoes `deleteHighlight`, or saves an edit of a highlight that another device has deleted. */
export const restoreHighlight = (highlight: Highlight): Promise<void> =>
    highlightTable.save({ ...highlight, deletedAt: null });
