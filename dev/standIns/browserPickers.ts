import type { DocumentPicker, Scanner } from '@/src/services/types';

const chooseFiles = (accept: string, allowMultiple: boolean) =>
    new Promise<File[]>((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = accept;
        input.multiple = allowMultiple;
        input.onchange = () => resolve([...(input.files ?? [])]);
        input.oncancel = () => resolve([]);
        input.click();
    });

export const browserDocumentPicker: DocumentPicker = {
    pickFiles: async ({ mimeTypes, allowMultiple }) => {
        const files = await chooseFiles(mimeTypes.join(','), allowMultiple);
        return files.map((file) => ({
            uri: URL.createObjectURL(file),
            name: file.name,
            mimeType: file.type || null,
            sizeBytes: file.size,
        }));
    },
};

const hasCameraPermission = async (): Promise<boolean> => {
    const permission = await navigator.permissions.query({ name: 'camera' });
    return permission.state === 'granted';
};

/** Uses the browser's camera permission, and takes the pages from a file chooser. */
export const browserScanner: Scanner = {
    hasCameraPermission,
    requestCameraPermission: async () => {
        if (await hasCameraPermission()) {
            return true;
        }
        try {
            const stream = await navigator.mediaDevices.getUserMedia({ video: true });
            stream.getTracks().forEach((track) => track.stop());
            return true;
        } catch {
            return false;
        }
    },
    openSettings: async () =>
        window.alert(
            'On a phone this opens Settings. Here, allow the camera in the site settings.',
        ),
    scanPages: async (maxPageCount) => {
        if (localStorage.getItem('scanner:mode') === 'unavailable') {
            throw new Error('The document scanner is off: scanner:mode=unavailable');
        }
        const files = await chooseFiles('image/*', maxPageCount > 1);
        return files.map((file) => URL.createObjectURL(file));
    },
};
