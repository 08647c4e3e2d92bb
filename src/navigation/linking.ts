import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import { getServices } from '@/src/services/registry';

import type { RootParamList } from './types';

const THREAD_PATH = /^\/?threads\/([0-9a-f-]{36})$/;

export function createThreadLink(threadId: string): string {
    return `${Linking.createURL('')}threads/${threadId}`;
}

/** A thread is the only link target. Other URLs belong to sign-in and the share extension. */
export const linking: LinkingOptions<RootParamList> = {
    get prefixes() {
        return [Linking.createURL('')];
    },
    getInitialURL: async () =>
        getServices().notifications.takeLaunchDeepLink() ?? Linking.getInitialURL(),
    getStateFromPath: (path) => {
        const threadId = THREAD_PATH.exec(path)?.[1];
        return threadId
            ? { routes: [{ name: 'Tabs' }, { name: 'Thread', params: { threadId } }] }
            : undefined;
    },
    getActionFromState: ({ routes }) => {
        const { name, params } = routes[routes.length - 1];
        return { type: 'NAVIGATE', payload: { name, params } };
    },
    getPathFromState: () => '/',
    subscribe: (listener) => {
        const urlSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
        const unsubscribeFromTaps = getServices().notifications.subscribeToDeepLinks(listener);
        return () => {
            urlSubscription.remove();
            unsubscribeFromTaps();
        };
    },
};
