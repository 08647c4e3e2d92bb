import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';

import { countUnsyncedChanges } from '@/src/sync/engine';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { installInMemoryApi } from '@/src/testing/inMemoryApi';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import WebSourceView from './WebSourceView';

beforeEach(async () => {
    const { api } = await installInMemoryApi();
    api.isOffline = true;
    renderWithProviders(
        <WebSourceView url="https://example.org/naps" title="Naps" onClose={jest.fn()} />,
    );
});

it('queues the page for the library', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Add to library' }));

    expect(await screen.findByRole('button', { name: 'In your library' })).toBeDisabled();
    expect(countUnsyncedChanges()).toBe(1);
});

it('offers Retry when the page fails to load', () => {
    fireEvent(screen.getByLabelText('Naps'), 'error');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that a web page needs a connection', () => {
    act(() => useSyncStore.setState({ isOnline: false }));

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});
