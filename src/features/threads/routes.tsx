import type { Schemas } from '@/src/api/types';
import type { AppRoute } from '@/src/navigation/types';

export type ThreadsParamList = {
    Thread: { threadId?: string; scope?: Schemas['Scope']; question?: string };
    WebSource: { url: string; title: string };
};

export const threadsRoutes: AppRoute[] = [];
