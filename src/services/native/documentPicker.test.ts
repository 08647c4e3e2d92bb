import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker');

const OPTIONS = { mimeTypes: ['application/pdf'], allowMultiple: true };

test('returns no files when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await documentPicker.pickFiles(OPTIONS)).toEqual([]);
});

test('measures a file whose provider reports no size', async () => {
    const file = new File(Paths.cache, 'a.pdf');
    file.write('12345');
    jest.mocked(getDocumentAsync).mockResolvedValue({
        canceled: false,
        assets: [{ uri: file.uri, name: 'a.pdf', lastModified: 0 }],
    });

    expect(await documentPicker.pickFiles(OPTIONS)).toEqual([
        { uri: file.uri, name: 'a.pdf', mimeType: null, sizeBytes: 5 },
    ]);
});
