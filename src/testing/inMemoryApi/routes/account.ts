import { defineRoute } from '../routing';

export const accountRoutes = [defineRoute('get', '/account', ({ account }) => account.user)];
