import type { AppRoute } from '@/src/navigation/types';

export type ThreadsParamList = {
    Thread: { threadId?: string; question?: string };
    WebSource: { url: string; title: string };
};

export const threadsRoutes: AppRoute[] = [];
