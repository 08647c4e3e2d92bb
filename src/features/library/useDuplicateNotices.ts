import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/src/api/types';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { getDocument, isProcessing, useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { removeUpload, useUploadJobs } from '@/src/stores/useUploadsStore';
import { getServerTimeMs } from '@/src/sync/clock';

/** A duplicate that is found later than this, such as after a reconnect, does not open by itself. */
const AUTO_OPEN_WINDOW_MS = 30_000;

const lacksFullText = (document?: Document): boolean =>
    !!document && (document.isAbstractOnly || document.fileVersion === 0);

/** Tells the user when something that they added was in the library already. */
export const useDuplicateNotices = (openDocument: (documentId: string) => void): void => {
    const { t } = useTranslation('library');
    const jobs = useUploadJobs();
    const isFocused = useIsFocused();

    const showNotice = useEffectEvent(
        ({ id, title }: Document, { shouldOpen = false, hasGainedFile = false }) => {
            const message = t(hasGainedFile ? 'add.attached' : 'add.duplicate', { title });
            if (shouldOpen) {
                showToast({ message });
                openDocument(id);
            } else {
                showToast({
                    message,
                    actionLabel: t('actions.open'),
                    onAction: () => openDocument(id),
                });
            }
        },
    );

    // The same bytes are recognized by the upload itself.
    useEffect(() => {
        const job = jobs.find(({ state }) => state === 'done');
        if (!job?.duplicateOfId) return;
        const original = getDocument(job.duplicateOfId);
        const isRecent = getServerTimeMs() - Date.parse(job.createdAt) < AUTO_OPEN_WINDOW_MS;
        removeUpload(job.id).catch(showErrorToast);
        if (original)
            showNotice(original, { shouldOpen: isFocused && isRecent && jobs.length === 1 });
    }, [jobs, isFocused]);

    // The same DOI or arXiv id is recognized during processing. An import has its own report.
    useEffect(
        () =>
            useDocumentsStore.subscribe(({ records }, previous) =>
                previous.records.forEach((document, id) => {
                    if (!isProcessing(document) || document.source === 'import') return;
                    const original = records.has(id) ? undefined : getDocument(id);
                    if (!original) return;
                    const hasGainedFile =
                        lacksFullText(previous.records.get(original.id)) &&
                        !lacksFullText(original);
                    showNotice(original, { hasGainedFile });
                }),
            ),
        [],
    );
};
