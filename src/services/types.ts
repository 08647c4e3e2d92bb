import type { FileStorage, DocumentPicker, PdfPrinter, Scanner, ShareSheet } from './fileTypes';
import type { Billing, PlatformSignIn } from './accountTypes';
import type { ViewComponents } from './viewTypes';

export type * from './accountTypes';
export type * from './fileTypes';
export type * from './viewTypes';

export type Unsubscribe = () => void;

/** Keychain or Keystore values, readable by background tasks after the first unlock. */
export interface SecureStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    deleteItem(key: string): Promise<void>;
}

export interface Network {
    /** Calls `listener` with the current state soon after subscribing, then on each change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A shared file is already in `FileStorage` at `path`; the listener moves or deletes it. */
export type SharedItem =
    | { kind: 'file'; path: string; name: string; mimeType: string | null; sizeBytes: number }
    | { kind: 'text'; text: string; title: string | null };

export interface ShareIntent {
    /** Calls `listener` once per item shared by another app, including on a cold start. */
    subscribe(listener: (item: SharedItem) => void): Unsubscribe;
}

export interface AnswerProgressContent {
    title: string;
    status: string;
    /** The `pincite://` URL that a tap opens. */
    deepLink: string;
}

/** Requests background execution time and shows a Live Activity or an ongoing notification. */
export interface AnswerProgress {
    /** Starts or updates the entry for `answerId`. The first call needs the foreground. Never rejects. */
    show(answerId: string, content: AnswerProgressContent): Promise<void>;
    /** Never rejects. */
    end(answerId: string): Promise<void>;
    /** Ends every entry, including those of a terminated process. Never rejects. */
    endAll(): Promise<void>;
}

export interface LocalNotification {
    /** A second notification with the same `id` replaces the first. */
    id: string;
    title: string;
    body: string;
    deepLink: string;
}

export interface Notifications {
    /** Prompts only if the user has not decided yet. Resolves to whether permission is granted. */
    requestPermission(): Promise<boolean>;
    show(notification: LocalNotification): Promise<void>;
    dismissAll(): Promise<void>;
    /** Returns the link of the notification that launched the app, once. */
    takeLaunchDeepLink(): string | null;
    /** Calls `listener` for each notification tapped while the app runs. */
    subscribeToDeepLinks(listener: (deepLink: string) => void): Unsubscribe;
}

export interface BackgroundTask {
    /**
     * Has the system run `task` about every 15 minutes. Call once, at module scope of the entry
     * file: a background launch renders no components.
     */
    register(task: () => Promise<void>): void;
}

export interface FailedRequest {
    method: string;
    /** The path without values, such as `/documents/{id}`. */
    routeTemplate: string;
    /** `null` when no response arrived. */
    status: number | null;
}

export interface CrashReporter {
    reportError(error: Error): void;
    recordFailedRequest(request: FailedRequest): void;
}

/** What the operating system provides. */
export interface PlatformCapabilities extends ViewComponents {
    files: FileStorage;
    secureStore: SecureStore;
    documentPicker: DocumentPicker;
    network: Network;
    scanner: Scanner;
    pdfPrinter: PdfPrinter;
    shareIntent: ShareIntent;
    shareSheet: ShareSheet;
    answerProgress: AnswerProgress;
    notifications: Notifications;
    backgroundTask: BackgroundTask;
}

/** Everything outside the JavaScript runtime. An entry file passes it to `<App>`. */
export interface AppServices extends PlatformCapabilities {
    /** The API's base URL, without a trailing slash. */
    apiUrl: string;
    billing: Billing;
    platformSignIn: PlatformSignIn;
    crashReporter: CrashReporter;
}
