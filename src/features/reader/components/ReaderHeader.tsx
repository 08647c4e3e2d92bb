import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '@/src/api/types';
import { type MenuAction, showActionMenu } from '@/src/components/alert/dialogs';
import IconButton from '@/src/components/common/IconButton';
import ProgressBar from '@/src/components/common/ProgressBar';
import Header from '@/src/components/headers/Header';
import { showToast } from '@/src/components/toast/showToast';
import { translateError } from '@/src/i18n/translateError';
import { downloadDocuments, removeDownloads, useDownload } from '@/src/stores/useDownloadsStore';
import { formatSourceLabel } from '@/src/utils/labels';

import { usePaperActions } from '../hooks/usePaperActions';

const ZOOM_STEP = 1.5;

interface ReaderHeaderProps {
    document: Document;
    isOpened: boolean;
    onBack: () => void;
    onSearch: () => void;
    onHighlightSentence: () => void;
    onZoom: (factor: number) => void;
}

const ReaderHeader: React.FC<ReaderHeaderProps> = ({
    document,
    isOpened,
    onBack,
    onSearch,
    onHighlightSentence,
    onZoom,
}) => {
    const { t } = useTranslation(['reader', 'common']);
    const { openDetails } = usePaperActions(document);
    const { status, progress, errorCode } = useDownload(document.id);

    const handleDownload = () => {
        void downloadDocuments([document.id]);
        showToast({ message: t('download.started') });
    };

    const handleRemoveDownload = () => {
        void removeDownloads([document.id]);
        showToast({ message: t('download.removed') });
    };

    const downloadAction: MenuAction =
        status === 'none' || status === 'failed'
            ? {
                  label: t('menu.download'),
                  subtitle: errorCode ? translateError(errorCode) : undefined,
                  icon: 'arrow-down-circle-outline',
                  onPress: handleDownload,
              }
            : {
                  label: t(status === 'downloaded' ? 'menu.removeDownload' : 'menu.cancelDownload'),
                  icon: 'close-circle-outline',
                  onPress: handleRemoveDownload,
              };

    const pageActions: MenuAction[] = [
        {
            label: t('menu.highlightSentence'),
            icon: 'color-wand-outline',
            onPress: onHighlightSentence,
        },
        { label: t('menu.zoomIn'), icon: 'expand-outline', onPress: () => onZoom(ZOOM_STEP) },
        {
            label: t('menu.zoomOut'),
            icon: 'contract-outline',
            onPress: () => onZoom(1 / ZOOM_STEP),
        },
    ];

    const handleMorePress = () =>
        showActionMenu({
            title: formatSourceLabel(document),
            actions: [
                ...(isOpened ? pageActions : []),
                downloadAction,
                {
                    label: t('menu.details'),
                    icon: 'information-circle-outline',
                    onPress: openDetails,
                },
            ],
        });

    return (
        <Header
            title={formatSourceLabel(document)}
            onBack={onBack}
            right={
                <>
                    <IconButton
                        icon="search-outline"
                        label={t('search.open')}
                        isDisabled={!isOpened}
                        onPress={onSearch}
                    />
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t('common:more')}
                        onPress={handleMorePress}
                    />
                </>
            }
        >
            {status === 'downloading' && (
                <ProgressBar
                    progress={progress ?? 0}
                    label={t('download.progress')}
                    className="absolute inset-x-0 bottom-0"
                />
            )}
        </Header>
    );
};

export default ReaderHeader;
