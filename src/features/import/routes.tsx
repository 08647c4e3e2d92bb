import type { AppRoute } from '@/src/navigation/types';

export type ImportParamList = {
    ImportLibrary: undefined;
};

export const importRoutes: AppRoute[] = [];
