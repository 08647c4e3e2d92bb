import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '../types';

export const documentPicker: DocumentPicker = {
    pickFiles: async ({ mimeTypes, allowMultiple }) => {
        const result = await getDocumentAsync({
            type: mimeTypes,
            multiple: allowMultiple,
            copyToCacheDirectory: true,
        });
        return (result.assets ?? []).map((asset) => ({
            uri: asset.uri,
            name: asset.name,
            mimeType: asset.mimeType ?? null,
            // Some Android document providers report no size.
            sizeBytes: asset.size ?? new File(asset.uri).size,
        }));
    },
};
