import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText, { type TextVariant } from '@/src/components/common/AppText';
import Card from '@/src/components/common/Card';
import Icon from '@/src/components/common/Icon';
import { useThemeColors } from '@/src/theme/useThemeColors';
import { formatSourceLabel, joinLabels } from '@/src/utils/labels';

import type { SearchHit } from '../search/searchHits';
import { buildSnippet } from '../search/snippets';
import type { ReaderTarget } from '../types';

interface SearchHitCardProps {
    hit: SearchHit;
    terms: string[];
    onOpen: (target: ReaderTarget) => void;
}

const SearchHitCard: React.FC<SearchHitCardProps> = ({ hit, terms, onOpen }) => {
    const { t } = useTranslation('library');
    const colors = useThemeColors();
    const { highlight, target } = hit;
    const barColor = highlight
        ? colors[`highlight-${highlight.color}`]
        : colors['primary-container'];

    const renderSnippet = (text: string, matchVariant: TextVariant) =>
        buildSnippet(text, terms).map((part, index) =>
            part.isMatch ? (
                <AppText key={index} variant={matchVariant}>
                    {part.text}
                </AppText>
            ) : (
                part.text
            ),
        );

    return (
        <Card className="flex-row gap-3 p-3.5" onPress={() => onOpen(target)}>
            <View className="w-1 rounded-full" style={{ backgroundColor: barColor }} />
            <View className="flex-1 gap-1.5">
                <AppText variant="quote" numberOfLines={4}>
                    {renderSnippet(hit.text, 'quoteStrong')}
                </AppText>
                {!!highlight?.note && (
                    <View className="flex-row gap-1.5">
                        <Icon name="create-outline" size={16} color="on-surface-variant" />
                        <AppText
                            variant="secondary"
                            color="on-surface"
                            numberOfLines={3}
                            className="flex-1"
                        >
                            {renderSnippet(highlight.note, 'secondaryStrong')}
                        </AppText>
                    </View>
                )}
                <AppText variant="secondary" numberOfLines={2}>
                    {joinLabels(
                        formatSourceLabel(hit.document),
                        t('search.page', { page: target.page }),
                    )}
                </AppText>
            </View>
        </Card>
    );
};

export default SearchHitCard;
