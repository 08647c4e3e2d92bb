import { showConfirm } from '@/src/components/alert/dialogs';
import { getScan } from '@/src/features/scan/useScanStore';
import i18n from '@/src/i18n';
import { countUnsyncedChanges } from '@/src/sync/engine';

import { countPendingPurchases } from './purchases';

const t = i18n.getFixedT(null, 'account');

/** Asks before signing out, and names whatever exists only on this device. */
export const confirmSignOut = (): Promise<boolean> => {
    const unsavedScanCount = getScan().pagePaths.length > 0 ? 1 : 0;
    const unsyncedCount = countUnsyncedChanges() + unsavedScanCount;
    const warnings = [
        ...(unsyncedCount > 0 ? [t('signOut.unsynced', { count: unsyncedCount })] : []),
        ...(countPendingPurchases() > 0 ? [t('signOut.unconfirmedPurchase')] : []),
    ];
    if (warnings.length === 0) {
        return showConfirm({
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.label'),
        });
    }
    return showConfirm({
        title: t('signOut.unsyncedTitle'),
        message: warnings.join(' '),
        confirmLabel: t('signOut.confirmUnsynced'),
        isDestructive: true,
    });
};
