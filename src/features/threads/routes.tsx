import type { Scope } from '@/src/api/threadTypes';
import type { AppRoute } from '@/src/navigation/types';

import ThreadScreen from './screens/ThreadScreen';
import WebSourceScreen from './screens/WebSourceScreen';

export type ThreadParams = {
    /** Omit it to start a new thread. */
    threadId?: string;
    scope?: Scope;
    /** Text to put in the composer. */
    question?: string;
};

export type ThreadsParamList = {
    Thread: ThreadParams | undefined;
    WebSource: { url: string; title: string };
};

export const threadsRoutes: AppRoute[] = [
    { name: 'Thread', component: ThreadScreen },
    { name: 'WebSource', component: WebSourceScreen },
];
