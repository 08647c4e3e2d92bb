import type { PlatformCapabilities } from '@/src/services/types';

import { browserFileStorage } from './browserFileStorage';
import { browserPdfPrinter } from './browserPdfPrinter';
import { browserDocumentPicker, browserScanner } from './browserPickers';
import { browserShareIntent, browserShareSheet } from './browserSharing';
import {
    browserBackgroundTask,
    browserNetwork,
    browserSecureStore,
    createBrowserAnswerProgress,
    createBrowserNotifications,
} from './browserSystem';
import { browserViews } from './browserViews';

export const createBrowserCapabilities = (): PlatformCapabilities => ({
    ...browserViews,
    files: browserFileStorage,
    secureStore: browserSecureStore,
    documentPicker: browserDocumentPicker,
    network: browserNetwork,
    scanner: browserScanner,
    pdfPrinter: browserPdfPrinter,
    shareIntent: browserShareIntent,
    shareSheet: browserShareSheet,
    answerProgress: createBrowserAnswerProgress(),
    notifications: createBrowserNotifications(),
    backgroundTask: browserBackgroundTask,
});
