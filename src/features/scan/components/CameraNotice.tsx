import React from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import EmptyState from '@/src/components/common/EmptyState';
import { showErrorToast } from '@/src/components/toast/showToast';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { getServices } from '@/src/services/registry';

import type { CameraFailure } from '../usePageCapture';

interface CameraNoticeProps {
    failure: CameraFailure;
    /** A banner above the pages, instead of a whole screen. */
    isCompact: boolean;
    onRetry: () => void;
    onChoosePhotos: () => void;
}

/** Explains why the camera did not open, and what the user can do. */
const CameraNotice: React.FC<CameraNoticeProps> = ({
    failure,
    isCompact,
    onRetry,
    onChoosePhotos,
}) => {
    const { t } = useTranslation(['scan', 'common']);
    const message = t(`${failure}.message`);
    useAnnouncement(message);

    const action =
        failure === 'denied'
            ? {
                  actionLabel: t('openSettings'),
                  onAction: () => getServices().scanner.openSettings().catch(showErrorToast),
              }
            : { actionLabel: t('common:retry'), onAction: onRetry };
    const photosButton = (
        <Button variant="text" label={t('choosePhotos')} onPress={onChoosePhotos} />
    );

    return isCompact ? (
        <>
            <Banner tone="warning" message={t(`${failure}.title`)} {...action} />
            {photosButton}
        </>
    ) : (
        <EmptyState
            icon="camera-outline"
            title={t(`${failure}.title`)}
            message={message}
            {...action}
        >
            {photosButton}
        </EmptyState>
    );
};

export default CameraNotice;
