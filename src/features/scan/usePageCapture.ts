import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showAlert } from '@/src/components/alert/dialogs';
import { showErrorToast } from '@/src/components/toast/showToast';
import { getServices } from '@/src/services/registry';

import { addPages, getScan, MAX_PAGE_COUNT } from './useScanStore';

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic'];

export type CameraFailure = 'denied' | 'unavailable';

export interface PageCapture {
    /** `photographing` means that the scanner did not open, and the plain camera replaces it. */
    status: 'idle' | 'capturing' | 'photographing' | CameraFailure;
    /** Opens the camera to append pages or to retake one. Resolves to whether the user cancelled. */
    capturePages(replacedPath?: string): Promise<boolean>;
    /** Appends images from the file picker, for a device whose scanner cannot be used. */
    choosePhotos(): Promise<void>;
    /** Stores a photo from the plain camera. Rejects if that fails. */
    addPhoto(uri: string): Promise<void>;
    closePlainCamera(status: 'idle' | 'unavailable'): void;
}

export function usePageCapture(): PageCapture {
    const { t } = useTranslation('scan');
    const { scanner, documentPicker } = getServices();
    const [status, setStatus] = useState<PageCapture['status']>('idle');
    const [retakenPath, setRetakenPath] = useState<string>();

    // The user may return from Settings with the permission granted.
    useEffect(() => {
        if (status !== 'denied') return;
        const subscription = AppState.addEventListener('change', async (appState) => {
            if (appState === 'active' && (await scanner.hasCameraPermission())) setStatus('idle');
        });
        return () => subscription.remove();
    }, [status, scanner]);

    const storePages = async (uris: string[], replacedPath?: string) => {
        const droppedCount = await addPages(uris, replacedPath);
        if (droppedCount === 0) return;
        void showAlert({
            title: t('limitTitle', { limit: MAX_PAGE_COUNT }),
            message: t('limitMessage', { count: droppedCount }),
        });
    };

    const openScanner = async (
        maxPageCount: number,
    ): Promise<string[] | 'denied' | 'photographing'> => {
        try {
            const isGranted = await scanner.requestCameraPermission();
            return isGranted ? await scanner.scanPages(maxPageCount) : 'denied';
        } catch {
            return 'photographing';
        }
    };

    const capturePages = async (replacedPath?: string) => {
        setStatus('capturing');
        const freePageCount = MAX_PAGE_COUNT - getScan().pagePaths.length;
        const outcome = await openScanner(replacedPath ? 1 : freePageCount);
        if (typeof outcome === 'string') {
            setRetakenPath(replacedPath);
            setStatus(outcome);
            return false;
        }
        await storePages(outcome, replacedPath).catch(showErrorToast);
        setStatus('idle');
        return outcome.length === 0;
    };

    const choosePhotos = () =>
        documentPicker
            .pickFiles({ mimeTypes: PHOTO_MIME_TYPES, allowMultiple: true })
            .then((photos) => storePages(photos.map(({ uri }) => uri)))
            .catch(showErrorToast);

    const addPhoto = async (uri: string) => {
        await storePages([uri], retakenPath);
        if (retakenPath || getScan().pagePaths.length >= MAX_PAGE_COUNT) setStatus('idle');
    };

    return { status, capturePages, choosePhotos, addPhoto, closePlainCamera: setStatus };
}
