import { PRO_PRODUCT_ID, PRODUCT_CREDITS } from '@/src/features/account/products';

import { defineRoute, HttpError } from '../routing';

export const SIGN_IN_CODE = '123456';
export const SIGN_IN_NONCE = 'nonce';

export const accountRoutes = [
    defineRoute('post', '/auth/code', () => undefined),
    defineRoute('post', '/auth/verify', ({ account: { token, user }, body }) => {
        if (body.code !== SIGN_IN_CODE) throw new HttpError(401, 'invalid_code');
        return { token, user };
    }),
    defineRoute('get', '/auth/providers', () => ({
        providers: ['apple' as const, 'google' as const],
    })),
    defineRoute('post', '/auth/nonce', () => ({ nonce: SIGN_IN_NONCE })),
    defineRoute('post', '/auth/platform', ({ account: { token, user }, body }) => {
        if (body.nonce !== SIGN_IN_NONCE) throw new HttpError(401, 'invalid_id_token');
        return { token, user };
    }),
    defineRoute('get', '/account', ({ account }) => account.user),
    defineRoute('delete', '/account', ({ account }) => {
        account.isSessionValid = false;
        return undefined;
    }),
    defineRoute('get', '/account/credit-entries', () => ({ items: [] })),
    defineRoute('get', '/account/export', () => undefined),
    defineRoute('post', '/purchases', ({ account, body: { productId, storeTransactionId } }) => {
        const purchases = account.getTable('purchases');
        const { user } = account;
        if (purchases.find(storeTransactionId)) return user;

        purchases.save({ id: storeTransactionId });
        const credits = PRODUCT_CREDITS[productId];
        account.user =
            productId === PRO_PRODUCT_ID
                ? { ...user, plan: 'pro', monthlyCredits: credits, monthlyCreditAllowance: credits }
                : { ...user, packCredits: user.packCredits + credits };
        account.user.creditsBalance = account.user.monthlyCredits + account.user.packCredits;
        return account.user;
    }),
];
