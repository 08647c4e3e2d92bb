import type { AppRoute } from '@/src/navigation/types';

export type ScanParamList = {
    Scan: undefined;
};

export const scanRoutes: AppRoute[] = [];
