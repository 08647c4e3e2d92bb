import { screen } from '@testing-library/react-native';
import React from 'react';

import { installInMemoryApi } from '@/src/testing/inMemoryApi';
import { pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import ExportLibraryScreen from './ExportLibraryScreen';

const startExport = () => {
    renderWithProviders(<ExportLibraryScreen />);
    return pressButton('Export');
};

test('hands the downloaded archive to the share sheet', async () => {
    const { services } = await installInMemoryApi();

    await startExport();

    const [path] = services.files.contents.keys();
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith(path, 'application/zip');
});

test('offers Retry and shares nothing when the download fails', async () => {
    const { api, services } = await installInMemoryApi();
    api.failNext('get', '/account/export', 'network');

    await startExport();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('aborts the download when the sheet closes', async () => {
    const { services } = await installInMemoryApi();
    services.files.downloadFile.mockReturnValue(new Promise(() => {}));
    await startExport();

    screen.unmount();

    expect(services.files.downloadFile.mock.lastCall?.[1].signal?.aborted).toBe(true);
});
