import type { AppRoute } from '@/src/navigation/types';

import ImportLibraryScreen from './screens/ImportLibraryScreen';
import ImportReportScreen from './screens/ImportReportScreen';

export type ImportParamList = {
    ImportLibrary: undefined;
    ImportReport: { importId: string };
};

export const importRoutes: AppRoute[] = [
    { name: 'ImportLibrary', component: ImportLibraryScreen },
    { name: 'ImportReport', component: ImportReportScreen },
];
