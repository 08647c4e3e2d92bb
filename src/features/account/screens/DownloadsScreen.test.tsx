import { screen } from '@testing-library/react-native';
import React from 'react';

import { downloadDocuments } from '@/src/stores/useDownloadsStore';
import { syncEverything } from '@/src/sync/engine';
import { buildDocument, installInMemoryApi } from '@/src/testing/inMemoryApi';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import DownloadsScreen from './DownloadsScreen';

const renderWithDownloads = async (...titles: string[]) => {
    const { api, services } = await installInMemoryApi();
    const documents = titles.map((title) => api.account.documents.save(buildDocument({ title })));
    await downloadDocuments(documents.map(({ id }) => id));
    await syncEverything();
    renderWithProviders(<DownloadsScreen />);
    await flushUpdates();
    return services.files.contents;
};

test('removes one download', async () => {
    const files = await renderWithDownloads('Naps', 'Spindles');

    await pressButton('Remove download of Naps');

    expect(screen.getByText(/^1 paper/)).toBeOnTheScreen();
    expect(files.size).toBe(1);
});

test('removes all downloads after confirmation', async () => {
    const files = await renderWithDownloads('Naps', 'Spindles');

    await pressButton('Remove all');
    await pressButton('Remove all');

    expect(screen.getByText('No downloaded papers')).toBeOnTheScreen();
    expect(files.size).toBe(0);
});
