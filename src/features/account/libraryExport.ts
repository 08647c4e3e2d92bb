import { getApiUrl, getAuthHeaders, runRequest } from '@/src/api/client';
import i18n from '@/src/i18n';
import { getServices } from '@/src/services/registry';
import type { TransferOptions } from '@/src/services/types';
import { getUserFilePath } from '@/src/sync/lifecycle';

const EXPORT_ROUTE = '/account/export';
const EXPORT_DIRECTORY = 'export';

/** Downloads the archive and resolves to its `FileStorage` path. */
export const downloadLibraryArchive = async (
    controls: Pick<TransferOptions, 'onProgress' | 'signal'>,
): Promise<string> => {
    const path = getUserFilePath(
        `${EXPORT_DIRECTORY}/${i18n.t('export.fileName', { ns: 'account' })}`,
    );
    await runRequest('get', EXPORT_ROUTE, () =>
        getServices().files.downloadFile(path, {
            ...controls,
            url: getApiUrl(EXPORT_ROUTE),
            headers: getAuthHeaders(),
        }),
    );
    return path;
};

export const deleteLibraryArchive = async (): Promise<void> =>
    getServices().files.deleteDirectory(getUserFilePath(EXPORT_DIRECTORY));
