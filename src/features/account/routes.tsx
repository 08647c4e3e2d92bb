import type { AppRoute } from '@/src/navigation/types';

export type AccountParamList = {
    Paywall: { reason?: 'credits' | 'storage' | 'upgrade' } | undefined;
};

export const accountRoutes: AppRoute[] = [];
