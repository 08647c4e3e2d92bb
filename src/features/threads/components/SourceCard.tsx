import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import { useCitationSource } from '@/src/components/markdown/useCitationSource';

const CARD_CLASS_NAME = 'w-[260px] gap-2 p-3';

interface SourceCardProps {
    citation: Citation;
    onPress: (citation: Citation) => void;
}

const SourceCard: React.FC<SourceCardProps> = ({ citation, onPress }) => {
    const { t } = useTranslation(['threads', 'common']);
    const { isRemoved, isRetracted } = useCitationSource(citation);
    const { n, kind, page, quote, sourceLabel } = citation;

    if (isRemoved) {
        return (
            <Card className={`flex-row items-center justify-center ${CARD_CLASS_NAME}`}>
                <Badge label={String(n)} />
                <AppText variant="secondary">{t('common:citation.removed')}</AppText>
            </Card>
        );
    }
    return (
        <Card
            className={CARD_CLASS_NAME}
            accessibilityHint={t('common:citation.preview')}
            onPress={() => onPress(citation)}
        >
            <View className="flex-row flex-wrap items-center gap-x-2">
                <Badge
                    label={String(n)}
                    tone="primary"
                    icon={kind === 'web' ? 'globe-outline' : undefined}
                />
                <AppText
                    variant="secondaryStrong"
                    numberOfLines={1}
                    className="shrink grow basis-[5rem]"
                >
                    {sourceLabel}
                </AppText>
                {page !== null && (
                    <AppText variant="secondary">{t('source.page', { page })}</AppText>
                )}
            </View>
            {isRetracted && <Badge label={t('source.retracted')} tone="error" icon="warning" />}
            <AppText variant="quote" numberOfLines={4}>
                “{quote}”
            </AppText>
        </Card>
    );
};

export default SourceCard;
