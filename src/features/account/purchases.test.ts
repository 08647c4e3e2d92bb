import { useAccountStore } from '@/src/stores/useAccountStore';
import { syncEverything } from '@/src/sync/engine';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    HttpError,
    type InMemoryApi,
    installInMemoryApi,
    restartApp,
} from '@/src/testing/inMemoryApi';

import { countPendingPurchases, purchaseProduct, restorePurchases } from './purchases';

const TRANSACTION = { productId: 'credits_500', storeTransactionId: 'transaction-1' } as const;

let api: InMemoryApi;
let services: FakeServices;

const getBalance = () => useAccountStore.getState().user?.creditsBalance;

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
    services.billing.purchase.mockResolvedValue(TRANSACTION);
});

test('credits a purchase and keeps nothing on the device', async () => {
    expect(await purchaseProduct('credits_500')).toBe('credited');

    expect(getBalance()).toBe(600);
    expect(countPendingPurchases()).toBe(0);
});

test('sends a failed purchase again after a restart', async () => {
    api.failNext('post', '/purchases', 'network');
    expect(await purchaseProduct('credits_500')).toBe('pending');

    await restartApp();
    await syncEverything();

    expect(getBalance()).toBe(600);
    expect(countPendingPurchases()).toBe(0);
});

test('credits once when the first response was lost', async () => {
    api.failNext('post', '/purchases', 'lostResponse');
    await purchaseProduct('credits_500');

    await syncEverything();

    expect(getBalance()).toBe(600);
});

test.each([new HttpError(503, 'purchases_unavailable'), new HttpError(404, 'unknown')])(
    'keeps a purchase after status $status',
    async (error) => {
        api.failNext('post', '/purchases', error);

        await purchaseProduct('credits_500');

        expect(countPendingPurchases()).toBe(1);
    },
);

test('drops a purchase that belongs to another account', async () => {
    api.failNext('post', '/purchases', new HttpError(409, 'purchase_already_used'));

    await expect(purchaseProduct('credits_500')).rejects.toMatchObject({
        code: 'purchase_already_used',
    });

    expect(countPendingPurchases()).toBe(0);
});

test('restores a subscription', async () => {
    services.billing.restore.mockResolvedValue([{ ...TRANSACTION, productId: 'pro_monthly' }]);

    await restorePurchases();

    expect(useAccountStore.getState().user?.plan).toBe('pro');
});
