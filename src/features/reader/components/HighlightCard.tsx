import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';
import type { LocalHighlight } from '@/src/stores/useHighlightsStore';

import HighlightQuote from './HighlightQuote';

interface HighlightCardProps {
    highlight: LocalHighlight;
    pageText: string;
    onShow: () => void;
    onEdit: () => void;
    onAddToDraft: () => void;
}

const HighlightCard: React.FC<HighlightCardProps> = ({
    highlight,
    pageText,
    onShow,
    onEdit,
    onAddToDraft,
}) => {
    const { t } = useTranslation('reader');
    const { text, note, color, quads, pendingSync } = highlight;
    const isFound = quads.length > 0;

    return (
        <View className="rounded-card bg-background">
            <Pressable
                role="button"
                aria-label={t('highlights.show', {
                    text: [text, note].filter(Boolean).join(' '),
                    color: t(`colors.${color}`),
                    page: pageText,
                })}
                onPress={() => onShow()}
                className="min-h-11 gap-2 px-3.5 pt-3.5 active:opacity-60"
            >
                <HighlightQuote highlight={highlight} maxLineCount={6}>
                    {Boolean(note) && (
                        <AppText variant="secondary" numberOfLines={4}>
                            {note}
                        </AppText>
                    )}
                </HighlightQuote>
            </Pressable>
            {(pendingSync || !isFound) && (
                <View className="flex-row flex-wrap gap-1.5 px-3.5 pt-2">
                    {!isFound && <Badge tone="error" label={t('highlights.notFound')} />}
                    {pendingSync && (
                        <Badge tone="warning" icon="sync" label={t('highlights.pendingSync')} />
                    )}
                </View>
            )}
            <View className="flex-row flex-wrap items-center pl-3.5 pr-0.5">
                <AppText variant="secondaryStrong" color="on-surface-variant" className="grow">
                    {pageText}
                </AppText>
                <View className="shrink flex-row items-center">
                    {isFound && (
                        <Button
                            variant="text"
                            size="compact"
                            label={t('highlights.addToDraft')}
                            className="-mr-2 shrink"
                            onPress={onAddToDraft}
                        />
                    )}
                    <IconButton
                        icon="pencil"
                        size={18}
                        color="on-surface-variant"
                        label={t('highlights.edit')}
                        onPress={onEdit}
                    />
                </View>
            </View>
        </View>
    );
};

export default HighlightCard;
