import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Card from '@/src/components/common/Card';
import IconButton from '@/src/components/common/IconButton';
import IconTile from '@/src/components/common/IconTile';
import { formatBytes } from '@/src/i18n/format';
import { translateError } from '@/src/i18n/translateError';
import { formatHost, joinLabels } from '@/src/utils/labels';

import type { Share } from '../useSharesStore';

const ICONS = {
    pdf: 'document-text-outline',
    link: 'link-outline',
    rejected: 'help-outline',
} as const;

interface ShareCardProps {
    share: Share;
    onRemove?: () => void;
}

const ShareCard: React.FC<ShareCardProps> = ({ share, onRemove }) => {
    const { t } = useTranslation('share');
    const name = share.name || t('unnamedFile');

    return (
        <Card className="gap-3 p-3">
            <View className="flex-row items-center gap-3">
                <IconTile name={ICONS[share.kind]} />
                <View className="flex-1 gap-0.5">
                    <AppText variant="bodyStrong" numberOfLines={3}>
                        {name}
                    </AppText>
                    {share.kind !== 'rejected' && (
                        <AppText variant="secondary" numberOfLines={1}>
                            {share.kind === 'pdf'
                                ? joinLabels(t('pdf'), formatBytes(share.sizeBytes))
                                : joinLabels(
                                      t('link'),
                                      share.url !== name && formatHost(share.url),
                                  )}
                        </AppText>
                    )}
                </View>
                {onRemove && (
                    <IconButton
                        icon="close"
                        size={20}
                        color="on-surface-variant"
                        label={t('remove', { name })}
                        onPress={onRemove}
                    />
                )}
            </View>
            {share.kind === 'rejected' && (
                <Banner tone="error" message={translateError(share.errorCode)} />
            )}
        </Card>
    );
};

export default ShareCard;
