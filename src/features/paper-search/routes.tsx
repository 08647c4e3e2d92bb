import type { AppRoute } from '@/src/navigation/types';

export type PaperSearchParamList = {
    AddLink: undefined;
    FindPaper: undefined;
};

export const paperSearchRoutes: AppRoute[] = [];
