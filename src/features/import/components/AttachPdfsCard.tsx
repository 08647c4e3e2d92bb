import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import Card from '@/src/components/common/Card';
import { uploadFiles } from '@/src/features/library/addActions';
import { useUploadJobs } from '@/src/stores/useUploadsStore';

/** The PDFs are ordinary uploads, which the server merges into their entries. */
const AttachPdfsCard: React.FC = () => {
    const { t } = useTranslation('import');
    const jobs = useUploadJobs().filter(({ kind, state }) => kind === 'file' && state !== 'done');
    const failedCount = jobs.filter(({ state }) => state === 'failed').length;
    const uploadingCount = jobs.length - failedCount;

    return (
        <Card className="gap-3 p-3.5">
            <View className="gap-0.5">
                <AppText variant="bodyStrong">{t('attach.title')}</AppText>
                <AppText variant="secondary">{t('attach.message')}</AppText>
            </View>
            {uploadingCount > 0 && (
                <Banner
                    icon="cloud-upload-outline"
                    message={t('attach.uploading', { count: uploadingCount })}
                />
            )}
            {failedCount > 0 && (
                <Banner tone="error" message={t('attach.failed', { count: failedCount })} />
            )}
            <Button
                variant="tonal"
                icon="attach"
                label={t('attach.action')}
                onPress={uploadFiles}
            />
        </Card>
    );
};

export default AttachPdfsCard;
