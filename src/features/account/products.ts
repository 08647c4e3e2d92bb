import type { ProductId } from '@/src/services/types';

export const PRO_PRODUCT_ID = 'pro_monthly' satisfies ProductId;
export const PRO_STORAGE_BYTES = 20 * 1024 ** 3;

/** For display only: the server decides what a product grants. */
export const PRODUCT_CREDITS: Record<ProductId, number> = {
    pro_monthly: 2000,
    credits_500: 500,
    credits_2000: 2000,
};
