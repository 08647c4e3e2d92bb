import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { ApiError } from '@/src/api/ApiError';
import { findLink } from '@/src/features/paper-search/linkText';
import { getServices } from '@/src/services/registry';
import type { SharedItem } from '@/src/services/types';
import { enqueueFile, enqueueLink, MAX_FILE_SIZE_BYTES } from '@/src/stores/useUploadsStore';
import { createId } from '@/src/utils/ids';

export const MAX_SHARE_COUNT = 50;
const MAX_NAME_LENGTH = 300;
/** PDF readers accept the `%PDF-` signature anywhere in this many leading bytes. */
const PDF_HEADER_LENGTH = 1024;

type ShareContent = { name: string } & (
    | { kind: 'pdf'; path: string; sizeBytes: number }
    | { kind: 'link'; url: string }
    | { kind: 'rejected'; errorCode: string }
);

export type Share = ShareContent & { id: string };

/** What other apps shared and the user has not saved yet. It belongs to no account. */
export const useSharesStore = create<{ shares: Share[] }>()(
    persist(() => ({ shares: [] as Share[] }), {
        name: 'shares',
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
    }),
);

/** Reads the content, because some apps share every file as `application/octet-stream`. */
const findFileError = async (path: string, sizeBytes: number): Promise<string | null> => {
    if (sizeBytes > MAX_FILE_SIZE_BYTES) return 'file_too_large';
    const header = await getServices().files.readBytes(path, 0, PDF_HEADER_LENGTH);
    return String.fromCharCode(...header).includes('%PDF-') ? null : 'not_a_pdf';
};

const parseSharedItem = async (item: SharedItem): Promise<ShareContent> => {
    if (item.kind === 'text') {
        const url = findLink(item.text);
        const name = (item.title || url || item.text).trim().slice(0, MAX_NAME_LENGTH);
        return url
            ? { kind: 'link', name, url }
            : { kind: 'rejected', name, errorCode: 'shared_text_without_link' };
    }
    const { name, path, sizeBytes } = item;
    const errorCode = await findFileError(path, sizeBytes);
    if (!errorCode) return { kind: 'pdf', name, path, sizeBytes };
    await getServices().files.deleteFile(path);
    return { kind: 'rejected', name, errorCode };
};

const deleteShareFile = async (share: ShareContent): Promise<void> => {
    if (share.kind === 'pdf') await getServices().files.deleteFile(share.path);
};

/** Rejects with `too_many_shared_items` once `MAX_SHARE_COUNT` shares are waiting. */
export const receiveShare = async (item: SharedItem): Promise<void> => {
    const content = await parseSharedItem(item);
    const { shares } = useSharesStore.getState();
    if (shares.length >= MAX_SHARE_COUNT) {
        await deleteShareFile(content);
        throw new ApiError('too_many_shared_items');
    }
    useSharesStore.setState({ shares: [...shares, { ...content, id: createId() }] });
};

export const removeShare = async (share: Share): Promise<void> => {
    useSharesStore.setState(({ shares }) => ({
        shares: shares.filter(({ id }) => id !== share.id),
    }));
    await deleteShareFile(share);
};

/** Moves `shares` to the upload queue and drops the rejected ones. After a failure the rest stay. */
export const saveShares = async (
    shares: Share[],
    details: { title?: string; collectionId?: string },
): Promise<void> => {
    for (const share of shares) {
        if (share.kind === 'pdf') await enqueueFile({ ...share, ...details, source: 'upload' });
        if (share.kind === 'link') await enqueueLink({ ...share, ...details, source: 'link' });
        await removeShare(share);
    }
};
