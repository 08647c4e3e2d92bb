import { showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import { useSyncStore } from '@/src/sync/useSyncStore';

const t = i18n.getFixedT(null, 'paperSearch');

/** Confirms that a link or file has joined the upload queue. */
export const showQueuedToast = (): void =>
    showToast({
        message: t(useSyncStore.getState().isOnline ? 'queued.online' : 'queued.offline'),
        tone: 'success',
    });
