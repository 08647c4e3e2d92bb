import { screen } from '@testing-library/react-native';
import React from 'react';

import { setAccount } from '@/src/stores/useAccountStore';
import { useSessionStore } from '@/src/stores/useSessionStore';
import { installInMemoryApi } from '@/src/testing/inMemoryApi';
import { pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import DeleteAccountScreen from './DeleteAccountScreen';

const confirmDeletion = () => {
    renderWithProviders(<DeleteAccountScreen />);
    return pressButton('Delete account');
};

test('deletes the account and signs out', async () => {
    const { api } = await installInMemoryApi();

    await confirmDeletion();

    expect(api.requests).toContainEqual(
        expect.objectContaining({ method: 'delete', route: '/account' }),
    );
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', isExpired: false });
});

test('stays signed in and offers Retry when the request fails', async () => {
    const { api } = await installInMemoryApi();
    api.isOffline = true;

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(useSessionStore.getState().status).toBe('signedIn');
});

test('tells a Pro user that the subscription continues', async () => {
    const { api } = await installInMemoryApi();
    await setAccount({ ...api.account.user, plan: 'pro' });

    renderWithProviders(<DeleteAccountScreen />);

    expect(screen.getByText(/doesn’t cancel Pro/)).toBeOnTheScreen();
});
