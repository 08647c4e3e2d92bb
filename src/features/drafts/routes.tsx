import type { AppRoute } from '@/src/navigation/types';

export type DraftsParamList = {
    Draft: { draftId: string };
    AddToDraft: { markdown: string };
};

export const draftsRoutes: AppRoute[] = [];
