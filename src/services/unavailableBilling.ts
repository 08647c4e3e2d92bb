import { BillingError } from './errors';
import type { Billing } from './types';

const rejectAsUnavailable = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** Release builds have no store integration, so the app says that purchases are not available. */
export const unavailableBilling: Billing = {
    getProducts: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    manage: rejectAsUnavailable,
};
