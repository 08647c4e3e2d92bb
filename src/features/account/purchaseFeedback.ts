import { showToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import { translateError } from '@/src/i18n/translateError';
import { BillingError, type BillingFailure } from '@/src/services/errors';
import type { ProductId } from '@/src/services/types';

import { PRO_PRODUCT_ID, PRODUCT_CREDITS } from './products';
import { type RedemptionStatus, restorePurchases } from './purchases';

const t = i18n.getFixedT(null, 'account');

export const isBillingFailure = (error: unknown, failure: BillingFailure): boolean =>
    error instanceof BillingError && error.failure === failure;

export const describePurchaseError = (error: unknown): string => {
    if (!(error instanceof BillingError)) {
        return translateError(error);
    }
    return error.failure === 'unavailable'
        ? t('purchases.unavailable')
        : (error.storeReason ?? t('purchases.refused'));
};

/** Shows nothing when the user cancelled in the store's own dialog. */
export const showPurchaseError = (error: unknown): void => {
    if (!isBillingFailure(error, 'cancelled')) {
        const tone = isBillingFailure(error, 'unavailable') ? 'neutral' : 'error';
        showToast({ message: describePurchaseError(error), tone });
    }
};

export const showPurchaseResult = (productId: ProductId, status: RedemptionStatus): void => {
    if (status === 'pending') {
        showToast({ message: t('purchases.pending') });
    } else if (productId === PRO_PRODUCT_ID) {
        showToast({ message: t('purchases.proAdded'), tone: 'success' });
    } else {
        const credits = PRODUCT_CREDITS[productId].toLocaleString();
        showToast({ message: t('purchases.creditsAdded', { credits }), tone: 'success' });
    }
};

/** Restores purchases and shows the outcome as a toast. Never rejects. */
export const restoreWithFeedback = async (): Promise<void> => {
    try {
        const statuses = await restorePurchases();
        if (statuses.length === 0) {
            showToast({ message: t('purchases.nothingToRestore') });
        } else if (statuses.includes('pending')) {
            showToast({ message: t('purchases.pending') });
        } else {
            showToast({ message: t('purchases.restored'), tone: 'success' });
        }
    } catch (error) {
        showPurchaseError(error);
    }
};
