import { useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedSave } from '@/src/features/reader/hooks/useDebouncedSave';
import { buildEmptyDraft, draftTable, useDraftsStore } from '@/src/stores/useDraftsStore';

import { DraftEditor } from '../editor/DraftEditor';

/** Opens a draft, or an empty one that the first edit creates, and keeps it saved and current. */
export function useDraftEditor(draftId: string): DraftEditor {
    const [editor] = useState(
        () => new DraftEditor(draftTable.get(draftId) ?? buildEmptyDraft(draftId)),
    );
    const { scheduleSave } = useDebouncedSave();
    const handleEdit = useEffectEvent(() => scheduleSave(() => void editor.save()));

    useEffect(
        () =>
            editor.store.subscribe(({ content, isDirty }, previous) => {
                if (isDirty && content !== previous.content) handleEdit();
            }),
        [editor],
    );

    useEffect(
        () =>
            useDraftsStore.subscribe(({ records }, previous) => {
                const draft = records.get(draftId);
                if (draft && draft !== previous.records.get(draftId)) editor.receiveDraft(draft);
            }),
        [draftId, editor],
    );

    return editor;
}
