import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sanitizeFileName } from '../fileNames';
import type { ShareSheet } from '../types';
import { deleteIfExists, getStoredFile } from './fileStorage';

export const shareSheet: ShareSheet = {
    shareText: async (text) => void (await Share.share({ message: text })),
    shareTextFile: async (fileName, text, mimeType) => {
        // The recipient may read the file after the sheet closes, so the next share deletes it.
        const directory = new Directory(Paths.cache, 'outgoing');
        deleteIfExists(directory);
        directory.create();
        const file = new File(directory, sanitizeFileName(fileName));
        file.write(text);
        await shareAsync(file.uri, { mimeType });
    },
    shareFile: (path, mimeType) => shareAsync(getStoredFile(path).uri, { mimeType }),
};
