import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Card from '@/src/components/common/Card';
import IconButton from '@/src/components/common/IconButton';
import { formatBytes } from '@/src/i18n/format';

import type { DownloadedPaper } from '../useDownloadedPapers';

interface DownloadCardProps {
    paper: DownloadedPaper;
    onOpen: () => void;
    onRemove: () => void;
}

const DownloadCard: React.FC<DownloadCardProps> = ({
    paper: { document, sizeBytes },
    onOpen,
    onRemove,
}) => {
    const { t } = useTranslation('account');
    const size = formatBytes(sizeBytes);

    return (
        <Card className="mb-2.5 flex-row items-center pr-1.5">
            <Pressable
                role="button"
                aria-label={`${document.title}, ${size}`}
                onPress={() => onOpen()}
                className="flex-1 gap-1 p-3.5 active:opacity-60"
            >
                <AppText variant="paperTitle" numberOfLines={3}>
                    {document.title}
                </AppText>
                <AppText variant="secondary">{size}</AppText>
            </Pressable>
            <IconButton
                icon="remove-circle-outline"
                color="on-surface-variant"
                label={t('downloads.remove', { title: document.title })}
                onPress={onRemove}
            />
        </Card>
    );
};

export default DownloadCard;
