import type { AppRoute } from '@/src/navigation/types';

export type ShareParamList = {
    ShareTarget: undefined;
};

export const shareRoutes: AppRoute[] = [];
