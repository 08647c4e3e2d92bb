import type { AppRoute } from '@/src/navigation/types';

import AddLinkScreen from './screens/AddLinkScreen';
import FindPaperScreen from './screens/FindPaperScreen';

export type PaperSearchParamList = {
    AddLink: undefined;
    FindPaper: undefined;
};

export const paperSearchRoutes: AppRoute[] = [
    { name: 'AddLink', component: AddLinkScreen, presentation: 'modal' },
    { name: 'FindPaper', component: FindPaperScreen },
];
