import type { User } from '@/src/api/types';
import i18n from '@/src/i18n';
import { formatBytes, formatLongDate } from '@/src/i18n/format';
import type { Product } from '@/src/services/types';

import { PRO_PRODUCT_ID } from './products';
import type { PaywallReason } from './routes';

const t = i18n.getFixedT(null, 'account');

/** Leaves out Pro for a user who has it, and credit packs when the problem is storage. */
export const selectOfferedProducts = (
    products: Product[],
    user: User,
    reason: PaywallReason,
): Product[] =>
    products.filter(({ id }) =>
        id === PRO_PRODUCT_ID ? user.plan !== 'pro' : reason !== 'storage',
    );

export const selectDefaultProduct = (
    offeredProducts: Product[],
    reason: PaywallReason,
): Product | undefined =>
    offeredProducts.find(({ id }) => (id === PRO_PRODUCT_ID) === (reason !== 'packs')) ??
    offeredProducts[0];

export const describePaywallReason = (user: User, reason: PaywallReason): string => {
    switch (reason) {
        case 'credits':
            return t('paywall.creditsReturn', {
                credits: user.monthlyCreditAllowance.toLocaleString(),
                date: formatLongDate(user.creditsResetAt),
            });
        case 'storage':
            return t('paywall.storageUsed', {
                value: formatBytes(user.storageBytes),
                limit: formatBytes(user.storageLimitBytes),
            });
        case 'upgrade':
            return t('paywall.upgradeMessage');
        case 'packs':
            return t('paywall.packsMessage');
    }
};
