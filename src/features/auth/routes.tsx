import type { AppRoute } from '@/src/navigation/types';

export type AuthParamList = {
    SignIn: undefined;
};

export const authRoutes: AppRoute[] = [];
