import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showActionMenu } from '@/src/components/alert/dialogs';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import EmptyState from '@/src/components/common/EmptyState';
import RetryBanner from '@/src/components/common/RetryBanner';
import Spinner from '@/src/components/common/Spinner';
import TextField from '@/src/components/common/TextField';
import Header from '@/src/components/headers/Header';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import { useFilteredCollection } from '@/src/features/library/useLibraryViewStore';
import { showQueuedToast } from '@/src/features/paper-search/showQueuedToast';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { formatLongDate } from '@/src/i18n/format';
import { MAX_TITLE_LENGTH } from '@/src/stores/useUploadsStore';

import CameraNotice from '../components/CameraNotice';
import PageList from '../components/PageList';
import PlainCamera from '../components/PlainCamera';
import { usePageCapture } from '../usePageCapture';
import { discardScan, MAX_PAGE_COUNT, renameScan, saveScan, useScan } from '../useScanStore';

const ScanScreen: React.FC = () => {
    const { t } = useTranslation(['scan', 'common']);
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const collectionId = useFilteredCollection()?.id;
    const { name, pagePaths } = useScan();
    const { status, capturePages, choosePhotos, addPhoto, closePlainCamera } = usePageCapture();
    const [restoredPaths] = useState(pagePaths);
    const hasPages = pagePaths.length > 0;
    const isFull = pagePaths.length >= MAX_PAGE_COUNT;

    const openCameraForNewScan = useEffectEvent(async () => {
        if (hasPages) return;
        const isCancelled = await capturePages();
        if (isCancelled && navigation.isFocused()) navigation.goBack();
    });
    useEffect(() => void openCameraForNewScan(), []);

    const saving = useAsyncAction(async () => {
        const date = formatLongDate(new Date().toISOString());
        await saveScan(t('defaultName', { date }), collectionId);
        showQueuedToast();
        navigation.goBack();
    });
    useAnnouncement(saving.isPending ? t('saving') : null);

    const handleCancel = () => {
        if (saving.isPending) return;
        if (!hasPages) return navigation.goBack();
        showActionMenu({
            title: t('close.title'),
            actions: [
                {
                    label: t('close.keep'),
                    subtitle: t('close.keepHint'),
                    icon: 'time-outline',
                    onPress: navigation.goBack,
                },
                {
                    label: t('close.discard'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () => discardScan().then(navigation.goBack, showErrorToast),
                },
            ],
        });
    };
    useBackHandler(hasPages && isFocused && status !== 'photographing', handleCancel);

    if (status === 'photographing') {
        return (
            <PlainCamera
                pageCount={pagePaths.length}
                onCapture={addPhoto}
                onError={() => closePlainCamera('unavailable')}
                onClose={() => closePlainCamera('idle')}
            />
        );
    }

    const cameraNotice = (status === 'denied' || status === 'unavailable') && (
        <CameraNotice
            failure={status}
            isCompact={hasPages}
            onRetry={capturePages}
            onChoosePhotos={choosePhotos}
        />
    );

    const renderContent = () => {
        if (saving.isPending || (status === 'capturing' && !hasPages)) {
            const title = t(saving.isPending ? 'saving' : 'capturing');
            return <EmptyState illustration={<Spinner size="large" />} title={title} />;
        }
        if (!hasPages) {
            return (
                cameraNotice || (
                    <EmptyState
                        icon="scan-outline"
                        title={t('empty.title')}
                        message={t('empty.message')}
                        actionLabel={t('openCamera')}
                        onAction={capturePages}
                    />
                )
            );
        }
        const header = (
            <>
                {pagePaths.some((path) => restoredPaths.includes(path)) && (
                    <Banner icon="time-outline" message={t('restored')} />
                )}
                {cameraNotice}
                <RetryBanner error={saving.error} onRetry={saving.run} />
                <TextField
                    label={t('nameLabel')}
                    placeholder={t('namePlaceholder')}
                    value={name}
                    maxLength={MAX_TITLE_LENGTH}
                    returnKeyType="done"
                    onChangeText={(text) => renameScan(text).catch(showErrorToast)}
                />
            </>
        );
        return <PageList pagePaths={pagePaths} header={header} onRetake={capturePages} />;
    };

    const footer = isFull ? (
        <Banner message={t('limitTitle', { limit: MAX_PAGE_COUNT })} />
    ) : (
        <Button
            variant="tonal"
            icon="camera-outline"
            label={t('addPages')}
            isLoading={status === 'capturing'}
            onPress={capturePages}
        />
    );

    return (
        <Screen
            header={
                <Header
                    title={hasPages ? t('pageCount', { count: pagePaths.length }) : t('title')}
                    left={
                        <HeaderTextButton
                            label={t('common:cancel')}
                            isDisabled={saving.isPending}
                            onPress={handleCancel}
                        />
                    }
                    right={
                        hasPages && (
                            <HeaderTextButton
                                isEmphasized
                                label={t('common:save')}
                                isDisabled={saving.isPending || status === 'capturing'}
                                onPress={saving.run}
                            />
                        )
                    }
                />
            }
            footer={hasPages && !saving.isPending && footer}
        >
            {renderContent()}
        </Screen>
    );
};

export default ScanScreen;
