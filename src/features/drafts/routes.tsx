import type { Citation } from '@/src/api/types';
import type { AppRoute } from '@/src/navigation/types';

import AddToDraftScreen from './screens/AddToDraftScreen';
import DraftScreen from './screens/DraftScreen';

export type DraftParams = {
    draftId: string;
    /** Starts an empty draft with this id. */
    isNew?: boolean;
};

export type DraftsParamList = {
    Draft: DraftParams;
    AddToDraft: { markdown: string; citations: Citation[] };
};

export const draftsRoutes: AppRoute[] = [
    { name: 'Draft', component: DraftScreen },
    { name: 'AddToDraft', component: AddToDraftScreen, presentation: 'sheet' },
];
