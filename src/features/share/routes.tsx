import type { AppRoute } from '@/src/navigation/types';

import ShareTargetScreen from './screens/ShareTargetScreen';

export type ShareParamList = {
    ShareTarget: undefined;
};

export const shareRoutes: AppRoute[] = [
    { name: 'ShareTarget', component: ShareTargetScreen, presentation: 'modal' },
];
