import type { Thread } from '@/src/api/threadTypes';
import { showActionMenu, showConfirm, showPrompt } from '@/src/components/alert/dialogs';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import { translateError } from '@/src/i18n/translateError';
import { deleteThread, MAX_THREAD_TITLE_LENGTH, updateThread } from '@/src/stores/useThreadsStore';

const t = i18n.getFixedT(null, 'threads', 'thread');

function saveTitle(threadId: string, title: string): void {
    updateThread(threadId, { title }).catch((error: unknown) =>
        showToast({
            message: translateError(error),
            tone: 'error',
            actionLabel: i18n.t('retry'),
            onAction: () => saveTitle(threadId, title),
        }),
    );
}

async function promptForTitle(thread: Thread): Promise<void> {
    const title = await showPrompt({
        title: t('renameTitle'),
        label: t('titleLabel'),
        confirmLabel: i18n.t('save'),
        initialValue: thread.title,
        maxLength: MAX_THREAD_TITLE_LENGTH,
        validate: (value) => (value ? null : t('titleRequired')),
    });
    if (title !== null) {
        saveTitle(thread.id, title);
    }
}

async function confirmDeletion(thread: Thread, onDeleted?: () => void): Promise<void> {
    const isConfirmed = await showConfirm({
        title: t('deleteTitle'),
        message: t('deleteMessage'),
        confirmLabel: i18n.t('delete'),
        isDestructive: true,
    });
    if (isConfirmed) {
        await deleteThread(thread.id);
        showToast({ message: t('deleted') });
        onDeleted?.();
    }
}

export function showThreadMenu(thread: Thread, onDeleted?: () => void): void {
    showActionMenu({
        title: thread.title,
        actions: [
            {
                label: i18n.t('rename'),
                icon: 'pencil-outline',
                onPress: () => void promptForTitle(thread),
            },
            {
                label: i18n.t('delete'),
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => void confirmDeletion(thread, onDeleted).catch(showErrorToast),
            },
        ],
    });
}
