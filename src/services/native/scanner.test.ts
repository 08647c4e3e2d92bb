import { Camera, type PermissionResponse } from 'expo-camera';
import DocumentScanner, { type ScanDocumentResponse } from 'react-native-document-scanner-plugin';

import { scanner } from './scanner';

jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));

test('reports a denied camera permission', async () => {
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({
        granted: false,
    } as PermissionResponse);

    expect(await scanner.requestCameraPermission()).toBe(false);
});

test('returns the scanned images and passes the page limit', async () => {
    jest.mocked(DocumentScanner.scanDocument).mockResolvedValue({
        scannedImages: ['file:///1.jpg'],
    });

    expect(await scanner.scanPages(12)).toEqual(['file:///1.jpg']);
    expect(DocumentScanner.scanDocument).toHaveBeenLastCalledWith(
        expect.objectContaining({ maxNumDocuments: 12 }),
    );
});

test('returns no images when the user cancels', async () => {
    jest.mocked(DocumentScanner.scanDocument).mockResolvedValue({
        status: 'cancel',
    } as ScanDocumentResponse);

    expect(await scanner.scanPages(50)).toEqual([]);
});
