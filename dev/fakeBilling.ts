import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { BillingError } from '@/src/services/errors';
import type { Billing, Product, StoreTransaction } from '@/src/services/types';

const TEST_PRODUCTS: Product[] = [
    { id: 'pro_monthly', displayPrice: '$12' },
    { id: 'credits_500', displayPrice: '$5' },
    { id: 'credits_2000', displayPrice: '$16' },
];
const SUBSCRIPTION_KEY = 'fakeBilling:subscription';
/** Set to `slow`, `refusing` or `unavailable` in AsyncStorage to simulate that kind of store. */
const MODE_KEY = 'fakeBilling:mode';
const SLOW_PURCHASE_DELAY_MS = 60_000;
const SUBSCRIPTIONS_URL =
    Platform.OS === 'android'
        ? 'https://play.google.com/store/account/subscriptions'
        : 'https://apps.apple.com/account/subscriptions';

/** A store that charges nothing. The dev server accepts its `dev-` transaction ids. */
export const fakeBilling: Billing = {
    getProducts: async () => {
        if ((await AsyncStorage.getItem(MODE_KEY)) === 'unavailable') {
            throw new BillingError('unavailable');
        }
        return TEST_PRODUCTS;
    },
    purchase: async (productId) => {
        const mode = await AsyncStorage.getItem(MODE_KEY);
        if (mode === 'refusing') {
            throw new BillingError('refused', 'Your payment method was declined.');
        }
        if (mode === 'slow') {
            await new Promise((resolve) => setTimeout(resolve, SLOW_PURCHASE_DELAY_MS));
        }
        const transaction = { productId, storeTransactionId: `dev-${randomUUID()}` };
        if (productId === 'pro_monthly') {
            await AsyncStorage.setItem(SUBSCRIPTION_KEY, JSON.stringify(transaction));
        }
        return transaction;
    },
    restore: async () => {
        const subscription = await AsyncStorage.getItem(SUBSCRIPTION_KEY);
        return subscription ? [JSON.parse(subscription) as StoreTransaction] : [];
    },
    manage: async () => void (await Linking.openURL(SUBSCRIPTIONS_URL)),
};
