import type {
    AnswerProgress,
    BackgroundTask,
    Network,
    Notifications,
    SecureStore,
} from '@/src/services/types';

const SECURE_KEY_PREFIX = 'secure:';
const BACKGROUND_TASK_INTERVAL_MS = 15 * 60 * 1000;

export const browserSecureStore: SecureStore = {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

export const browserNetwork: Network = {
    subscribe: (listener) => {
        const reportState = () => listener(navigator.onLine);
        const controller = new AbortController();
        window.addEventListener('online', reportState, { signal: controller.signal });
        window.addEventListener('offline', reportState, { signal: controller.signal });
        reportState();
        return () => controller.abort();
    },
};

/** Shows progress in the tab's title, which stays visible in the background. */
export const createBrowserAnswerProgress = (): AnswerProgress => {
    const idleTitle = document.title;
    const resetTitle = async () => {
        document.title = idleTitle;
    };
    return {
        show: async (_answerId, { status }) => {
            document.title = status;
        },
        end: resetTitle,
        endAll: resetTitle,
    };
};

export const createBrowserNotifications = (): Notifications => {
    const shownNotifications: Notification[] = [];
    const listeners = new Set<(deepLink: string) => void>();
    return {
        requestPermission: async () => (await Notification.requestPermission()) === 'granted',
        show: async ({ id, title, body, deepLink }) => {
            const notification = new Notification(title, { body, tag: id });
            notification.onclick = () => listeners.forEach((listener) => listener(deepLink));
            shownNotifications.push(notification);
        },
        dismissAll: async () =>
            shownNotifications.splice(0).forEach((notification) => notification.close()),
        takeLaunchDeepLink: () => null,
        subscribeToDeepLinks: (listener) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
};

export const browserBackgroundTask: BackgroundTask = {
    register: (task) => void setInterval(task, BACKGROUND_TASK_INTERVAL_MS),
};
