import { fireEvent, screen } from '@testing-library/react-native';
import React from 'react';

import { setAccount } from '@/src/stores/useAccountStore';
import { useSessionStore } from '@/src/stores/useSessionStore';
import { installInMemoryApi } from '@/src/testing/inMemoryApi';
import { pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import DeleteAccountScreen from './DeleteAccountScreen';

const confirmDeletion = () => {
    renderWithProviders(<DeleteAccountScreen />);
    fireEvent.press(screen.getByRole('checkbox'));
    return pressButton('Delete account');
};

test('deletes nothing until the user acknowledges that it is final', async () => {
    await installInMemoryApi();

    renderWithProviders(<DeleteAccountScreen />);

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});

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
