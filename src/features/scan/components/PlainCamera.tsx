import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import RetryBanner from '@/src/components/common/RetryBanner';
import Header from '@/src/components/headers/Header';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import Screen from '@/src/components/layout/Screen';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { getServices } from '@/src/services/registry';
import type { CameraHandle } from '@/src/services/types';

interface PlainCameraProps {
    pageCount: number;
    /** Receives a temporary image URI. */
    onCapture: (uri: string) => Promise<void>;
    onError: () => void;
    onClose: () => void;
}

/** Photographs pages without edge detection, on a device whose document scanner cannot open. */
const PlainCamera: React.FC<PlainCameraProps> = ({ pageCount, onCapture, onError, onClose }) => {
    const { t } = useTranslation(['scan', 'common']);
    const { CameraPreview } = getServices();
    const cameraRef = useRef<CameraHandle>(null);
    const [isReady, setIsReady] = useState(false);
    const capture = useAsyncAction(async () => {
        if (cameraRef.current) await onCapture(await cameraRef.current.takePhoto());
    });
    const title = pageCount > 0 ? t('pageCount', { count: pageCount }) : t('title');
    useAnnouncement(title);
    useBackHandler(true, onClose);

    const doneButton = (
        <HeaderTextButton
            isEmphasized
            label={t('common:done')}
            isDisabled={capture.isPending}
            onPress={onClose}
        />
    );
    const footer = (
        <View className="gap-2.5">
            <RetryBanner error={capture.error} onRetry={capture.run} />
            <AppText variant="secondary" className="text-center">
                {t('photo.hint')}
            </AppText>
            <Button
                icon="camera"
                label={t('photo.take')}
                isDisabled={!isReady}
                isLoading={capture.isPending}
                onPress={capture.run}
            />
        </View>
    );

    return (
        <Screen header={<Header title={title} right={doneButton} />} footer={footer}>
            <View className="flex-1 bg-scrim">
                <CameraPreview ref={cameraRef} onReady={() => setIsReady(true)} onError={onError} />
            </View>
        </Screen>
    );
};

export default PlainCamera;
