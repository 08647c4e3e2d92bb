import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import ProgressBar from '@/src/components/common/ProgressBar';
import Spinner from '@/src/components/common/Spinner';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { translateError } from '@/src/i18n/translateError';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { useImportProgress, type LibraryFile } from '../importRequests';
import { useImportUpload } from '../useImportUpload';

const UploadProgress: React.FC<{ file: LibraryFile }> = ({ file }) => {
    const { t } = useTranslation('import');
    const progress = useImportProgress(file.id) ?? 0;
    const label = t(progress < 1 ? 'uploading' : 'reading', { name: file.name });
    useAnnouncement(label);

    return (
        <View className="min-h-[50px] justify-center gap-2.5">
            <View className="flex-row items-center gap-2.5">
                <Spinner />
                <AppText numberOfLines={2} className="flex-1">
                    {label}
                </AppText>
            </View>
            <ProgressBar progress={progress} label={label} />
        </View>
    );
};

interface UploadFooterProps {
    collectionId: string | undefined;
    onImported: (importId: string) => void;
}

const UploadFooter: React.FC<UploadFooterProps> = ({ collectionId, onImported }) => {
    const { t } = useTranslation(['import', 'common']);
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const { state, chooseFile, sendFile } = useImportUpload(collectionId, onImported);

    if (state.status === 'sending') return <UploadProgress file={state.file} />;

    const retryableFile = state.status === 'failed' && state.file;
    return (
        <View className="gap-2.5">
            {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
            {isOnline && state.status === 'failed' && (
                <Banner
                    tone="error"
                    message={translateError(state.error)}
                    actionLabel={t('common:retry')}
                    onAction={retryableFile ? () => sendFile(retryableFile) : undefined}
                />
            )}
            <Button
                icon="document-attach-outline"
                label={t('chooseFile')}
                isDisabled={!isOnline}
                onPress={chooseFile}
            />
        </View>
    );
};

export default UploadFooter;
