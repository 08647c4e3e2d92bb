import { PDF_MIME_TYPE } from '@/src/api/documentFiles';
import { showAlert, type MenuAction } from '@/src/components/alert/dialogs';
import { showErrorToast } from '@/src/components/toast/showToast';
import i18n from '@/src/i18n';
import { formatBytes } from '@/src/i18n/format';
import { getServices } from '@/src/services/registry';
import type { ExternalFile } from '@/src/services/types';
import { enqueueAttachment, enqueueFile, MAX_FILE_SIZE_BYTES } from '@/src/stores/useUploadsStore';

import type { Navigator } from './types';

const MAX_LISTED_FILES = 5;

const t = i18n.getFixedT(null, 'library');

const isOversized = ({ sizeBytes }: ExternalFile): boolean => sizeBytes > MAX_FILE_SIZE_BYTES;

const showOversizedFiles = (files: ExternalFile[]): Promise<void> =>
    showAlert({
        title: t('add.tooLargeTitle', { count: files.length }),
        message: [
            ...files
                .slice(0, MAX_LISTED_FILES)
                .map(({ name, sizeBytes }) =>
                    t('add.tooLargeFile', { name, size: formatBytes(sizeBytes) }),
                ),
            t('add.tooLargeLimit', { limit: formatBytes(MAX_FILE_SIZE_BYTES) }),
        ].join('\n'),
    });

/** Passes each picked PDF within the size limit to `enqueue`, and tells the user about the rest. */
const pickPdfs = async (
    allowMultiple: boolean,
    enqueue: (file: ExternalFile) => Promise<unknown>,
): Promise<void> => {
    const { documentPicker } = getServices();
    const files = await documentPicker.pickFiles({ mimeTypes: [PDF_MIME_TYPE], allowMultiple });
    const oversizedFiles = files.filter(isOversized);
    if (oversizedFiles.length > 0) void showOversizedFiles(oversizedFiles);
    for (const file of files) {
        if (!isOversized(file)) await enqueue(file).catch(showErrorToast);
    }
};

export const uploadFiles = (collectionId?: string): Promise<void> =>
    pickPdfs(true, (file) => enqueueFile({ ...file, source: 'upload', collectionId })).catch(
        showErrorToast,
    );

export const attachPdf = (documentId: string): Promise<void> =>
    pickPdfs(false, (file) => enqueueAttachment(documentId, file)).catch(showErrorToast);

/** The four ways to add a paper. Uploaded files go into `collectionId`. */
export const getAddActions = (navigation: Navigator, collectionId?: string): MenuAction[] => [
    {
        label: t('add.upload'),
        subtitle: t('add.uploadHint'),
        icon: 'cloud-upload-outline',
        onPress: () => uploadFiles(collectionId),
    },
    {
        label: t('add.scan'),
        subtitle: t('add.scanHint'),
        icon: 'scan-outline',
        onPress: () => navigation.navigate('Scan'),
    },
    {
        label: t('add.link'),
        subtitle: t('add.linkHint'),
        icon: 'link-outline',
        onPress: () => navigation.navigate('AddLink'),
    },
    {
        label: t('add.find'),
        subtitle: t('add.findHint'),
        icon: 'search-outline',
        onPress: () => navigation.navigate('FindPaper'),
    },
];
