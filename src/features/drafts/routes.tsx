import type { Citation } from '@/src/api/types';
import type { AppRoute } from '@/src/navigation/types';

export type DraftsParamList = {
    Draft: { draftId: string };
    AddToDraft: { markdown: string; citations: Citation[] };
};

export const draftsRoutes: AppRoute[] = [];
