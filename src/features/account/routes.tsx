import type { AppRoute } from '@/src/navigation/types';

import CreditHistoryScreen from './screens/CreditHistoryScreen';
import DeleteAccountScreen from './screens/DeleteAccountScreen';
import DownloadsScreen from './screens/DownloadsScreen';
import ExportLibraryScreen from './screens/ExportLibraryScreen';
import PaywallScreen from './screens/PaywallScreen';

export type PaywallReason = 'credits' | 'storage' | 'upgrade' | 'packs';

export type AccountParamList = {
    Paywall: { reason?: PaywallReason } | undefined;
    CreditHistory: undefined;
    Downloads: undefined;
    ExportLibrary: undefined;
    DeleteAccount: undefined;
};

export const accountRoutes: AppRoute[] = [
    { name: 'Paywall', component: PaywallScreen, presentation: 'sheet' },
    { name: 'CreditHistory', component: CreditHistoryScreen },
    { name: 'Downloads', component: DownloadsScreen },
    { name: 'ExportLibrary', component: ExportLibraryScreen, presentation: 'sheet' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, presentation: 'sheet' },
];
