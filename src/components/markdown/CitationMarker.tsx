import React, { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '@/src/components/common/Badge';

import CitationChip from './CitationChip';
import { CitationContext } from './CitationContext';

interface CitationMarkerProps {
    /** The text inside `[^…]`. */
    marker: string;
}

/** `[^?]`, and a number without a citation, both mark the claim before them as unverified. */
const CitationMarker: React.FC<CitationMarkerProps> = ({ marker }) => {
    const { t } = useTranslation();
    const context = useContext(CitationContext);
    const citation = context?.citations.find(({ n }) => n === Number(marker));

    if (!context || !citation) {
        return (
            <View className="max-w-full px-0.5">
                <Badge
                    label={t('citation.unverified')}
                    tone="warning"
                    icon="alert-circle-outline"
                />
            </View>
        );
    }
    return (
        <CitationChip
            citation={citation}
            onOpenCitation={context.onOpenCitation}
            onPreviewCitation={context.onPreviewCitation}
        />
    );
};

export default React.memo(CitationMarker);
