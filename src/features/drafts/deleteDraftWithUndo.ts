import { showConfirm } from '@/src/components/alert/dialogs';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import { deleteDraft, draftTable, saveDraft } from '@/src/stores/useDraftsStore';

import { getDraftTitle } from './draftLabels';

/** Resolves to whether the user confirmed. */
export async function deleteDraftWithUndo(draftId: string): Promise<boolean> {
    const draft = draftTable.get(draftId);
    if (!draft) return true;
    const isConfirmed = await showConfirm({
        title: i18n.t('drafts:deleteTitle'),
        message: i18n.t('drafts:deleteMessage', { title: getDraftTitle(draft) }),
        confirmLabel: i18n.t('delete'),
        isDestructive: true,
    });
    if (isConfirmed) {
        await deleteDraft(draftId);
        showToast({
            message: i18n.t('drafts:deleted'),
            actionLabel: i18n.t('undo'),
            onAction: () => void saveDraft(draft, draft).catch(showErrorToast),
        });
    }
    return isConfirmed;
}
