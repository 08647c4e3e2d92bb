import { screen } from '@testing-library/react-native';
import React from 'react';

import { createCollection } from '@/src/stores/useCollectionsStore';
import { useSessionStore } from '@/src/stores/useSessionStore';
import type { FakeServices } from '@/src/testing/fakeServices';
import { type InMemoryApi, installInMemoryApi } from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';
import { useThemeStore } from '@/src/theme/useThemeStore';

import { purchaseProduct } from '../purchases';
import AccountScreen from './AccountScreen';

let api: InMemoryApi;
let services: FakeServices;

const renderScreen = async () => {
    const view = renderWithProviders(<AccountScreen />);
    await flushUpdates();
    return view;
};

const createPendingPurchase = async () => {
    services.billing.purchase.mockResolvedValue({
        productId: 'credits_500',
        storeTransactionId: 'transaction-1',
    });
    api.failNext('post', '/purchases', 'network');
    await purchaseProduct('credits_500');
};

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi());
});

test("shows the server's current monthly and pack credits", async () => {
    api.account.user = {
        ...api.account.user,
        creditsBalance: 564,
        monthlyCredits: 64,
        packCredits: 500,
    };

    await renderScreen();

    expect(screen.getByText('564 credits left')).toBeOnTheScreen();
    expect(screen.getByText('64 of 100')).toBeOnTheScreen();
    expect(screen.getByText('500 · never expire')).toBeOnTheScreen();
});

test('shows the stored account while offline', async () => {
    api.isOffline = true;

    await renderScreen();

    expect(screen.getByText('100 credits left')).toBeOnTheScreen();
});

test('opens the paywall on credit packs', async () => {
    const { getCurrentRoute } = await renderScreen();

    await pressButton('Buy credits');

    expect(getCurrentRoute()).toEqual({ name: 'Paywall', params: { reason: 'packs' } });
});

test('says so when there is nothing to restore', async () => {
    await renderScreen();

    await pressButton('Restore purchases');

    expect(screen.getByText('There are no purchases to restore.')).toBeOnTheScreen();
});

test('sends a pending purchase on Retry', async () => {
    await createPendingPurchase();
    await renderScreen();

    await pressButton('Retry');

    expect(screen.getByText('600 credits left')).toBeOnTheScreen();
});

test('changes the appearance', async () => {
    await renderScreen();

    await pressButton(/^Appearance/);
    await pressButton('Dark');

    expect(useThemeStore.getState().preference).toBe('dark');
});

test('signs out after confirmation', async () => {
    await renderScreen();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(useSessionStore.getState().status).toBe('signedOut');
});

test('warns about unsynced work before signing out', async () => {
    await createCollection('Thesis');
    await renderScreen();

    await pressButton('Sign out');

    expect(screen.getByText(/1 change exists only on this device/)).toBeOnTheScreen();
});

test('warns about a pending purchase before signing out', async () => {
    await createPendingPurchase();
    await renderScreen();

    await pressButton('Sign out');

    expect(screen.getByText(/A purchase hasn’t been added/)).toBeOnTheScreen();
});
