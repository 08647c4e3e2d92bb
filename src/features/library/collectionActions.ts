import type { Collection, Document } from '@/src/api/types';
import {
    showActionMenu,
    showConfirm,
    showPrompt,
    type MenuAction,
} from '@/src/components/alert/dialogs';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import {
    createCollection,
    deleteCollection,
    MAX_COLLECTION_NAME_LENGTH,
    renameCollection,
    validateCollectionName,
} from '@/src/stores/useCollectionsStore';
import { documentTable } from '@/src/stores/useDocumentsStore';
import { hasDownload, removeDownloads } from '@/src/stores/useDownloadsStore';

import { askAbout, downloadAll, getIds } from './documentActions';
import type { Navigator } from './types';

const t = i18n.getFixedT(null, 'library');

export const filterByCollection = (documents: Document[], collectionId: string): Document[] =>
    documents.filter(({ collectionIds }) => collectionIds.includes(collectionId));

const promptForName = (collection?: Collection): Promise<string | null> =>
    showPrompt({
        title: t(collection ? 'collections.renameTitle' : 'collections.create'),
        label: t('collections.name'),
        confirmLabel: collection ? i18n.t('rename') : t('collections.createConfirm'),
        initialValue: collection?.name,
        validate: (name) => {
            const error = validateCollectionName(name, collection?.id);
            const count = MAX_COLLECTION_NAME_LENGTH;
            return error && t(`collections.nameErrors.${error}`, { count });
        },
    });

/** Passes the new collection's id to `onCreated`, unless the user cancels. */
export const promptNewCollection = async (
    onCreated?: (collectionId: string) => void | Promise<void>,
): Promise<void> => {
    const name = await promptForName();
    if (name !== null) await createCollection(name).then(onCreated).catch(showErrorToast);
};

const promptRename = async (collection: Collection): Promise<void> => {
    const name = await promptForName(collection);
    if (name !== null) await renameCollection(collection.id, name).catch(showErrorToast);
};

const confirmCollectionDeletion = async ({ id, name }: Collection): Promise<void> => {
    const isConfirmed = await showConfirm({
        title: t('collections.deleteTitle', { name }),
        message: t('collections.deleteMessage'),
        confirmLabel: i18n.t('delete'),
        isDestructive: true,
    });
    if (!isConfirmed) return;
    showToast({ message: t('collections.deleted') });
    await deleteCollection(id).catch(showErrorToast);
};

export const showCollectionMenu = (collection: Collection, navigation: Navigator): void => {
    const documents = filterByCollection(documentTable.getAll(), collection.id);
    const ids = getIds(documents);
    const actions: (MenuAction | false)[] = [
        ids.length > 0 && {
            label: t('collections.ask'),
            icon: 'chatbubbles-outline',
            onPress: () => askAbout(navigation, { collectionId: collection.id }),
        },
        !ids.every(hasDownload) && {
            label: t('collections.downloadAll'),
            icon: 'arrow-down-circle-outline',
            onPress: () => downloadAll(documents),
        },
        ids.some(hasDownload) && {
            label: t('collections.removeDownloads'),
            icon: 'close-circle-outline',
            onPress: () => removeDownloads(ids).catch(showErrorToast),
        },
        {
            label: i18n.t('rename'),
            icon: 'pencil-outline',
            onPress: () => promptRename(collection),
        },
        {
            label: i18n.t('delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => confirmCollectionDeletion(collection),
        },
    ];
    showActionMenu({ title: collection.name, actions: actions.filter((action) => !!action) });
};
