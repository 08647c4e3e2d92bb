import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';
import Skeleton from '@/src/components/common/Skeleton';

import { getPrintedLabel, type PageLabels } from '../pageLabels';
import type { Panel } from './ReaderSheet';

/** The width that the Ask button needs for its full label at the default text size. */
const FULL_ASK_BUTTON_WIDTH = 204;

interface ReaderToolbarProps {
    page: number;
    pageCount: number;
    labels: PageLabels;
    isOpened: boolean;
    onOpenPanel: (panel: Panel) => void;
    onAsk: () => void;
}

const ReaderToolbar: React.FC<ReaderToolbarProps> = ({
    page,
    pageCount,
    labels,
    isOpened,
    onOpenPanel,
    onAsk,
}) => {
    const { t } = useTranslation('reader');
    const { fontScale } = useWindowDimensions();
    const [askWidth, setAskWidth] = useState(0);
    const label = getPrintedLabel(labels, page);
    const pageText = t('pageOfCount', { page, pageCount });
    const labelText = label && t('printedPage', { label });
    const hasRoomForLabel = askWidth >= FULL_ASK_BUTTON_WIDTH * fontScale;

    return (
        <View className="-mx-2 flex-row flex-wrap items-center gap-y-2">
            {isOpened ? (
                <Pressable
                    role="button"
                    aria-label={t('pageIndicator', {
                        text: [pageText, labelText].filter(Boolean).join(', '),
                    })}
                    onPress={() => onOpenPanel({ kind: 'goToPage' })}
                    className="min-h-11 items-center justify-center rounded-[22px] bg-surface-variant px-3 active:opacity-60"
                >
                    <AppText variant="secondaryStrong">{pageText}</AppText>
                    {Boolean(labelText) && (
                        <AppText
                            variant="caption"
                            color="on-surface-variant"
                            numberOfLines={1}
                            className="max-w-28"
                        >
                            {labelText}
                        </AppText>
                    )}
                </Pressable>
            ) : (
                <Skeleton className="h-11 w-16 rounded-full" />
            )}
            <IconButton
                icon="list-outline"
                label={t('outline.title')}
                isDisabled={!isOpened}
                onPress={() => onOpenPanel({ kind: 'outline' })}
            />
            <IconButton
                icon="bookmarks-outline"
                label={t('highlights.title')}
                size={22}
                isDisabled={!isOpened}
                onPress={() => onOpenPanel({ kind: 'highlights' })}
            />
            <View
                className="grow basis-[5.5rem] items-end"
                onLayout={({ nativeEvent }) => setAskWidth(nativeEvent.layout.width)}
            >
                <Button
                    size="compact"
                    icon="sparkles"
                    label={t(hasRoomForLabel ? 'askAboutPaper' : 'ask')}
                    accessibilityLabel={t('askAboutPaper')}
                    className="max-w-full"
                    onPress={onAsk}
                />
            </View>
        </View>
    );
};

export default ReaderToolbar;
