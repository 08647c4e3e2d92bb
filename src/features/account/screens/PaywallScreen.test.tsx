import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';

import { BillingError } from '@/src/services/errors';
import type { StoreTransaction } from '@/src/services/types';
import { unavailableBilling } from '@/src/services/unavailableBilling';
import { setAccount } from '@/src/stores/useAccountStore';
import type { FakeServices } from '@/src/testing/fakeServices';
import { type InMemoryApi, installInMemoryApi } from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import type { PaywallReason } from '../routes';
import PaywallScreen from './PaywallScreen';

let api: InMemoryApi;
let services: FakeServices;

const renderPaywall = async (reason: PaywallReason) => {
    renderWithProviders(
        <PaywallScreen route={{ key: 'paywall', name: 'Paywall', params: { reason } }} />,
    );
    await flushUpdates();
};

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
    services.billing.getProducts.mockResolvedValue([
        { id: 'pro_monthly', displayPrice: '$12' },
        { id: 'credits_500', displayPrice: '$5' },
        { id: 'credits_2000', displayPrice: '$16' },
    ]);
    services.billing.purchase.mockImplementation(async (productId) => ({
        productId,
        storeTransactionId: 'transaction-1',
    }));
});

test.each([
    ['credits', /^Pro/],
    ['packs', /^500 credits/],
] as const)('preselects the product that fits reason=%s', async (reason, name) => {
    await renderPaywall(reason);

    expect(screen.getByRole('radio', { name })).toBeChecked();
});

test('offers no credit packs for full storage', async () => {
    await renderPaywall('storage');

    expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('does not offer Pro to a Pro user', async () => {
    await setAccount({ ...api.account.user, plan: 'pro' });

    await renderPaywall('credits');

    expect(screen.queryByRole('radio', { name: /^Pro/ })).toBeNull();
});

test('buys the selected product', async () => {
    await renderPaywall('credits');

    fireEvent.press(screen.getByRole('radio', { name: '2,000 credits, $16' }));
    await pressButton('Continue');

    expect(screen.getByText('2,000 credits added.')).toBeOnTheScreen();
    expect(api.account.user.packCredits).toBe(2000);
});

test("shows the store's reason for a refusal and grants nothing", async () => {
    services.billing.purchase.mockRejectedValue(new BillingError('refused', 'Card declined.'));
    await renderPaywall('packs');

    await pressButton('Continue');

    expect(screen.getByText('Card declined.')).toBeOnTheScreen();
    expect(api.account.user.packCredits).toBe(0);
});

test('stops waiting for a slow store on Cancel', async () => {
    services.billing.purchase.mockReturnValue(new Promise(() => {}));
    await renderPaywall('packs');
    await pressButton('Continue');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('credits a payment that the store completes after Cancel', async () => {
    let completePayment: (transaction: StoreTransaction) => void = () => {};
    services.billing.purchase.mockReturnValue(
        new Promise((resolve) => (completePayment = resolve)),
    );
    await renderPaywall('packs');
    await pressButton('Continue');
    await pressButton('Cancel');

    await act(async () =>
        completePayment({ productId: 'credits_500', storeTransactionId: 'late' }),
    );

    expect(api.account.user.packCredits).toBe(500);
});

test('says that purchases are not available in a build without a store', async () => {
    services.billing.getProducts.mockImplementation(unavailableBilling.getProducts);

    await renderPaywall('credits');

    expect(screen.getByText('Purchases are not available yet.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('loads the prices again on Retry', async () => {
    services.billing.getProducts.mockRejectedValueOnce(new BillingError('refused'));
    await renderPaywall('credits');

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
});
