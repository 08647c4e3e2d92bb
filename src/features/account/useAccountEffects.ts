import { useEffect } from 'react';

import { reportUnexpectedError } from '@/src/sync/worker';

import { deleteLibraryArchive } from './libraryExport';

export function useAccountEffects(): void {
    // The receiving app can still be reading the archive after the share sheet closes, so it is
    // deleted on the next launch.
    useEffect(() => {
        deleteLibraryArchive().catch(reportUnexpectedError);
    }, []);
}
