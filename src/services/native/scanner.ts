import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';

import type { Scanner } from '../types';

const JPEG_QUALITY_PERCENT = 90;

export const scanner: Scanner = {
    requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasCameraPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
    scanPages: async (maxPageCount) => {
        const { scannedImages } = await DocumentScanner.scanDocument({
            maxNumDocuments: maxPageCount,
            croppedImageQuality: JPEG_QUALITY_PERCENT,
        });
        return scannedImages ?? [];
    },
};
