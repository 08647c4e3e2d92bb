import { defineRoute } from '../routing';

export const sessionRoutes = [
    defineRoute('get', '/sync', ({ account }) => ({
        cursor: account.cursor,
        serverTime: account.getTimestamp(),
    })),
    defineRoute('post', '/auth/sign-out', ({ account }) => {
        account.isSessionValid = false;
        return undefined;
    }),
];
