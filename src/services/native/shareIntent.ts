import { randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import {
    getShareExtensionKey,
    parseShareIntent,
    type ShareIntentFile,
    ShareIntentModule,
} from 'expo-share-intent';
import { Platform } from 'react-native';

import type { SharedItem, ShareIntent } from '../types';
import { fileStorage } from './fileStorage';

type NativePayload = Parameters<typeof parseShareIntent>[0];

/** The iOS share extension opens the app with `<scheme>://dataUrl=<key>#<type>`. */
const SHARE_URL_MARKER = '://dataUrl=';

/**
 * On Android `parseShareIntent` prefers a path in shared storage, which the app has no permission
 * to read. Only the content URI carries a grant.
 */
const preferContentUris = (payload: NativePayload): NativePayload =>
    typeof payload === 'string'
        ? payload
        : { ...payload, files: payload.files?.map((file) => ({ ...file, filePath: '' })) };

/** Moving the file also removes the share extension's copy from the iOS app group. */
const importSharedFile = async (file: ShareIntentFile): Promise<SharedItem> => {
    const path = `shared/${randomUUID()}`;
    await fileStorage.importFile(file.path, path);
    const sizeBytes = (await fileStorage.getSize(path)) ?? 0;
    return { kind: 'file', path, name: file.fileName ?? '', mimeType: file.mimeType, sizeBytes };
};

const deliverItems = async (payload: NativePayload, listener: (item: SharedItem) => void) => {
    const { text, meta, files } = parseShareIntent(preferContentUris(payload), {});
    // Cleared first, so that reading the same launch URL again delivers nothing.
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    if (text) {
        listener({ kind: 'text', text, title: meta?.title ?? null });
    }
    for (const file of files ?? []) {
        listener(await importSharedFile(file));
    }
};

/** Makes the native module emit `onChange` if a share is pending. Android ignores `url`. */
const requestPendingShare = (url: string | null): void => {
    if (Platform.OS === 'android' || url?.includes(SHARE_URL_MARKER)) {
        ShareIntentModule?.getShareIntent(url ?? '');
    }
};

export const shareIntent: ShareIntent = {
    subscribe: (listener) => {
        const subscriptions = [
            ShareIntentModule?.addListener('onChange', ({ value }) =>
                deliverItems(value, listener),
            ),
            Linking.addEventListener('url', ({ url }) => requestPendingShare(url)),
        ];
        requestPendingShare(Linking.getLinkingURL());
        return () => subscriptions.forEach((subscription) => subscription?.remove());
    },
};
