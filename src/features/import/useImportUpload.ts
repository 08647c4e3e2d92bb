import { useEffect, useRef, useState } from 'react';

import { toApiError, type ApiError } from '@/src/api/ApiError';

import { importLibraryFile, pickLibraryFile, type LibraryFile } from './importRequests';

export type ImportUploadState =
    | { status: 'idle' }
    | { status: 'sending'; file: LibraryFile }
    /** `file` is set if sending it again can succeed. */
    | { status: 'failed'; error: ApiError; file: LibraryFile | null };

/** No action rejects. */
interface ImportUpload {
    state: ImportUploadState;
    chooseFile(): Promise<void>;
    sendFile(file: LibraryFile): Promise<void>;
}

/** Unmounting cancels the upload. */
export function useImportUpload(
    collectionId: string | undefined,
    onImported: (importId: string) => void,
): ImportUpload {
    const [state, setState] = useState<ImportUploadState>({ status: 'idle' });
    const controllerRef = useRef<AbortController | null>(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    const sendFile = async (file: LibraryFile) => {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setState({ status: 'sending', file });
        try {
            await importLibraryFile(file, collectionId, signal);
            setState({ status: 'idle' });
            if (!signal.aborted) onImported(file.id);
        } catch (cause) {
            const error = toApiError(cause);
            setState({ status: 'failed', error, file: error.isTransient ? file : null });
        }
    };

    const chooseFile = async () => {
        try {
            const file = await pickLibraryFile();
            if (file) await sendFile(file);
        } catch (cause) {
            setState({ status: 'failed', error: toApiError(cause), file: null });
        }
    };

    return { state, chooseFile, sendFile };
}
