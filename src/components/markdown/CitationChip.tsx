import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Citation } from '@/src/api/types';
import Badge from '@/src/components/common/Badge';

import type { CitationHandlers } from './CitationContext';
import { useCitationSource } from './useCitationSource';

/** Extends the 26 pt line to a 44 pt target. */
const HIT_SLOP = { top: 9, bottom: 9, left: 4, right: 4 };

interface CitationChipProps extends CitationHandlers {
    citation: Citation;
}

const CitationChip: React.FC<CitationChipProps> = ({
    citation,
    onOpenCitation,
    onPreviewCitation,
}) => {
    const { t } = useTranslation();
    const { isRemoved, isRetracted } = useCitationSource(citation);
    const { n, kind } = citation;
    const page = citation.page ?? 1;

    if (isRemoved) {
        return (
            <View className="max-w-full px-0.5">
                <Badge label={t('citation.removed')} />
            </View>
        );
    }

    const text = t(`citation.${kind}Text`, { n, page });
    const label = t(`citation.${kind}Label`, { n, page });

    return (
        <Pressable
            role="button"
            aria-label={isRetracted ? t('citation.retractedLabel', { label }) : label}
            accessibilityActions={[{ name: 'longpress', label: t('citation.preview') }]}
            onAccessibilityAction={() => onPreviewCitation(citation)}
            onPress={() => onOpenCitation(citation)}
            onLongPress={() => onPreviewCitation(citation)}
            hitSlop={HIT_SLOP}
            className="min-h-[26px] max-w-full justify-center px-0.5 active:opacity-50"
        >
            {isRetracted ? (
                <Badge label={t('citation.retractedText', { text })} tone="error" icon="warning" />
            ) : (
                <Badge
                    label={text}
                    tone="primary"
                    icon={kind === 'web' ? 'globe-outline' : undefined}
                />
            )}
        </Pressable>
    );
};

export default React.memo(CitationChip);
