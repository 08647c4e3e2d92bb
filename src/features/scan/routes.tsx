import type { AppRoute } from '@/src/navigation/types';

import ScanScreen from './screens/ScanScreen';

export type ScanParamList = {
    Scan: undefined;
};

export const scanRoutes: AppRoute[] = [
    { name: 'Scan', component: ScanScreen, presentation: 'modal' },
];
