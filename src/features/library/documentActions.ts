import type { Document } from '@/src/api/types';
import { showActionMenu, showConfirm, type MenuAction } from '@/src/components/alert/dialogs';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import {
    deleteDocuments,
    removeFromCollection,
    restoreDocuments,
    retryDocument,
} from '@/src/stores/useDocumentsStore';
import {
    downloadDocuments,
    removeDownloads,
    type DownloadStatus,
} from '@/src/stores/useDownloadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { attachPdf } from './addActions';
import type { Navigator } from './types';
import { setSelection } from './useLibraryViewStore';

/** The server's limit on a thread's scope. */
const MAX_SCOPE_DOCUMENT_COUNT = 1_000;

const t = i18n.getFixedT(null, 'library');

export const getIds = (documents: Document[]): string[] => documents.map(({ id }) => id);

/** Asks first and offers Undo afterwards. Resolves to whether the user confirmed. */
export const confirmDeletion = async (documents: Document[]): Promise<boolean> => {
    const count = documents.length;
    const isConfirmed = await showConfirm({
        title: t('deletion.title', { count }),
        message: t('deletion.message', { count, title: documents[0].title }),
        confirmLabel: i18n.t('delete'),
        isDestructive: true,
    });
    if (!isConfirmed) return false;

    const ids = getIds(documents);
    showToast({
        message: t('deletion.done', { count }),
        actionLabel: i18n.t('undo'),
        onAction: () => restoreDocuments(ids).catch(showErrorToast),
    });
    await deleteDocuments(ids).catch(showErrorToast);
    return true;
};

export const downloadAll = (documents: Document[]): Promise<void> => {
    showToast({
        message: useSyncStore.getState().isOnline
            ? t('download.started', { count: documents.length })
            : t('download.deferred'),
    });
    return downloadDocuments(getIds(documents)).catch(showErrorToast);
};

export const askAbout = (
    navigation: Navigator,
    {
        documentIds = [],
        collectionId = null,
    }: { documentIds?: string[]; collectionId?: string | null },
): void => {
    if (documentIds.length > MAX_SCOPE_DOCUMENT_COUNT) {
        const message = t('selection.tooManyToAsk', { count: MAX_SCOPE_DOCUMENT_COUNT });
        showToast({ message, tone: 'error' });
        return;
    }
    navigation.navigate('Thread', {
        scope: { documentIds, collectionId, wholeLibrary: false, web: false },
    });
};

export const retryProcessing = (documentId: string): Promise<void> =>
    retryDocument(documentId).catch(showErrorToast);

export const canAttachPdf = ({ isAbstractOnly, fileVersion, processing }: Document): boolean =>
    isAbstractOnly || (fileVersion === 0 && processing === 'failed');

export const getDownloadAction = (documentId: string, status: DownloadStatus): MenuAction => {
    if (status === 'none' || status === 'failed') {
        return {
            label: t('actions.download'),
            icon: 'arrow-down-circle-outline',
            onPress: () => downloadDocuments([documentId]).catch(showErrorToast),
        };
    }
    return {
        label: t(status === 'downloaded' ? 'actions.removeDownload' : 'actions.cancelDownload'),
        icon: 'close-circle-outline',
        onPress: () => removeDownloads([documentId]).catch(showErrorToast),
    };
};

export const getAskAction = (navigation: Navigator, documentId: string): MenuAction => ({
    label: t('actions.ask'),
    icon: 'chatbubbles-outline',
    onPress: () => askAbout(navigation, { documentIds: [documentId] }),
});

export const getDeleteAction = (document: Document): MenuAction => ({
    label: i18n.t('delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => confirmDeletion([document]),
});

/** @param context.collectionId The collection that the list is filtered by. */
export const showDocumentMenu = (
    document: Document,
    context: { navigation: Navigator; downloadStatus: DownloadStatus; collectionId?: string },
): void => {
    const { id } = document;
    const { navigation, downloadStatus, collectionId } = context;
    const actions: (MenuAction | false)[] = [
        document.processing === 'ready' && getAskAction(navigation, id),
        canAttachPdf(document) && {
            label: t('actions.attach'),
            icon: 'attach-outline',
            onPress: () => attachPdf(id),
        },
        {
            label: t('actions.details'),
            icon: 'information-circle-outline',
            onPress: () => navigation.navigate('DocumentDetails', { documentId: id }),
        },
        {
            label: t('actions.collections'),
            icon: 'folder-outline',
            onPress: () => navigation.navigate('AddToCollection', { documentIds: [id] }),
        },
        collectionId !== undefined && {
            label: t('actions.removeFromCollection'),
            icon: 'remove-circle-outline',
            onPress: () => removeFromCollection([id], collectionId).catch(showErrorToast),
        },
        getDownloadAction(id, downloadStatus),
        {
            label: t('actions.select'),
            icon: 'checkmark-circle-outline',
            onPress: () => setSelection([id]),
        },
        getDeleteAction(document),
    ];
    showActionMenu({ title: document.title, actions: actions.filter((action) => !!action) });
};
