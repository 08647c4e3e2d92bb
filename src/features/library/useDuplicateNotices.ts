import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { getDocument, isProcessing, useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { removeUpload, useUploadJobs } from '@/src/stores/useUploadsStore';
import { getServerTimeMs } from '@/src/sync/clock';

/** A duplicate that is found later than this, such as after a reconnect, does not open by itself. */
const AUTO_OPEN_WINDOW_MS = 30_000;

/** Tells the user when something that they added was in the library already. */
export const useDuplicateNotices = (openDocument: (documentId: string) => void): void => {
    const { t } = useTranslation('library');
    const jobs = useUploadJobs();
    const isFocused = useIsFocused();

    const showNotice = useEffectEvent((documentId: string, shouldOpen: boolean) => {
        const document = getDocument(documentId);
        if (!document) return;
        const message = t('add.duplicate', { title: document.title });
        const open = () => openDocument(document.id);
        showToast(
            shouldOpen ? { message } : { message, actionLabel: t('actions.open'), onAction: open },
        );
        if (shouldOpen) open();
    });

    // The same bytes are recognized by the upload itself.
    useEffect(() => {
        const job = jobs.find(({ state }) => state === 'done');
        if (!job?.duplicateOfId) return;
        const isRecent = getServerTimeMs() - Date.parse(job.createdAt) < AUTO_OPEN_WINDOW_MS;
        removeUpload(job.id).catch(showErrorToast);
        showNotice(job.duplicateOfId, isFocused && isRecent && jobs.length === 1);
    }, [jobs, isFocused]);

    // The same DOI or arXiv id is recognized during processing. An import has its own report.
    useEffect(
        () =>
            useDocumentsStore.subscribe(({ records }, previous) =>
                previous.records.forEach((document, id) => {
                    const wasMerged = isProcessing(document) && !records.has(id);
                    if (wasMerged && document.source !== 'import') showNotice(id, false);
                }),
            ),
        [],
    );
};
