import { createAnswerProgress } from './native/answerProgress';
import { backgroundTask } from './native/backgroundTask';
import { documentPicker } from './native/documentPicker';
import { fileStorage } from './native/fileStorage';
import { createNetwork } from './native/network';
import { notifications } from './native/notifications';
import { pdfPrinter } from './native/pdfPrinter';
import { scanner } from './native/scanner';
import { secureStore } from './native/secureStore';
import { shareIntent } from './native/shareIntent';
import { shareSheet } from './native/shareSheet';
import { views } from './native/views';
import type { PlatformCapabilities } from './types';

export const createNativeCapabilities = (apiUrl: string): PlatformCapabilities => ({
    ...views,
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
