import { useNavigation } from '@react-navigation/native';
import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import ProgressBar from '@/src/components/common/ProgressBar';
import RetryBanner from '@/src/components/common/RetryBanner';
import SheetScreen from '@/src/components/layout/SheetScreen';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { formatBytes } from '@/src/i18n/format';
import { getServices } from '@/src/services/registry';
import { useAccountStore } from '@/src/stores/useAccountStore';
import { syncNow } from '@/src/sync/engine';

import IconList from '../components/IconList';
import WaitingRow from '../components/WaitingRow';
import { downloadLibraryArchive } from '../libraryExport';

const ExportLibraryScreen: React.FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const storageBytes = useAccountStore((account) => account.user?.storageBytes ?? 0);
    const [progress, setProgress] = useState<number | null>(null);
    const controllerRef = useRef<AbortController | null>(null);

    const libraryExport = useAsyncAction(async () => {
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setProgress(null);
        // The server builds the archive, so it needs this device's edits first.
        await syncNow();
        const path = await downloadLibraryArchive({ signal, onProgress: setProgress });
        await getServices().shareSheet.shareFile(path, 'application/zip');
        if (!signal.aborted) {
            navigation.goBack();
        }
    });

    useEffect(() => () => controllerRef.current?.abort(), []);

    const footer = libraryExport.isPending ? (
        <>
            {progress !== null && <ProgressBar progress={progress} label={t('export.title')} />}
            <WaitingRow message={t('export.preparing')} onCancel={navigation.goBack} />
        </>
    ) : (
        <>
            <RetryBanner error={libraryExport.error} onRetry={libraryExport.run} />
            <Button
                label={
                    storageBytes > 0
                        ? t('export.startWithSize', { size: formatBytes(storageBytes) })
                        : t('export.start')
                }
                onPress={libraryExport.run}
            />
        </>
    );

    return (
        <SheetScreen title={t('export.title')} onClose={navigation.goBack} footer={footer}>
            <AppText color="on-surface-variant">{t('export.message')}</AppText>
            <IconList
                color="primary"
                className="pb-2"
                items={[
                    { icon: 'document-text-outline', text: t('export.papers') },
                    { icon: 'library-outline', text: t('export.references') },
                    { icon: 'bookmark-outline', text: t('export.highlights') },
                    { icon: 'create-outline', text: t('export.writing') },
                ]}
            />
        </SheetScreen>
    );
};

export default ExportLibraryScreen;
