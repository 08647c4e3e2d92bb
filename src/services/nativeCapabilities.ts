import { createAnswerProgress } from './native/answerProgress';
import AuthenticatedImage, { clearImageCache } from './native/AuthenticatedImage';
import { backgroundTask } from './native/backgroundTask';
import BundledWebView from './native/BundledWebView';
import CameraPreview from './native/CameraPreview';
import { documentPicker } from './native/documentPicker';
import { fileStorage } from './native/fileStorage';
import { createNetwork } from './native/network';
import { notifications } from './native/notifications';
import { pdfPrinter } from './native/pdfPrinter';
import RemoteWebView from './native/RemoteWebView';
import { scanner } from './native/scanner';
import { secureStore } from './native/secureStore';
import { shareIntent } from './native/shareIntent';
import { shareSheet } from './native/shareSheet';
import type { PlatformCapabilities } from './types';

export const createNativeCapabilities = (apiUrl: string): PlatformCapabilities => ({
    BundledWebView,
    RemoteWebView,
    AuthenticatedImage,
    CameraPreview,
    clearImageCache,
    files: fileStorage,
    secureStore,
    documentPicker,
    network: createNetwork(apiUrl),
    scanner,
    pdfPrinter,
    shareIntent,
    shareSheet,
    answerProgress: createAnswerProgress(),
    notifications,
    backgroundTask,
});
