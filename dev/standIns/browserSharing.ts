import { getFileName, sanitizeFileName } from '@/src/services/fileNames';
import type { SharedItem, ShareIntent, ShareSheet } from '@/src/services/types';

import { readBlob, writeBlob } from './browserFileStorage';

const saveBlob = async (fileName: string, blob: Blob): Promise<void> => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
};

/** Delivers everything that is shared as a browser download. */
export const browserShareSheet: ShareSheet = {
    shareText: (text) => saveBlob('shared.txt', new Blob([text])),
    shareTextFile: (fileName, text, mimeType) =>
        saveBlob(sanitizeFileName(fileName), new Blob([text], { type: mimeType })),
    shareFile: async (path) => saveBlob(getFileName(path), await readBlob(path)),
};

const importSharedFile = async (file: File): Promise<SharedItem> => {
    const path = `shared/${crypto.randomUUID()}`;
    await writeBlob(path, file);
    return { kind: 'file', path, name: file.name, mimeType: file.type, sizeBytes: file.size };
};

/**
 * Treats a file or link dropped on the page as shared by another app. Scripts dispatch
 * `new CustomEvent('share', { detail })` on `window`, with a string or a File as `detail`.
 */
export const browserShareIntent: ShareIntent = {
    subscribe: (listener) => {
        const deliverItem = async (content: string | File) =>
            listener(
                typeof content === 'string'
                    ? { kind: 'text', text: content, title: null }
                    : await importSharedFile(content),
            );
        const handleShare = (event: Event) => deliverItem((event as CustomEvent).detail);
        const handleDrop = (event: DragEvent) => {
            event.preventDefault();
            const content = event.dataTransfer?.files[0] ?? event.dataTransfer?.getData('text');
            if (content) {
                void deliverItem(content);
            }
        };

        const controller = new AbortController();
        const { signal } = controller;
        window.addEventListener('share', handleShare, { signal });
        window.addEventListener('drop', handleDrop, { signal });
        window.addEventListener('dragover', (event) => event.preventDefault(), { signal });
        return () => controller.abort();
    },
};
