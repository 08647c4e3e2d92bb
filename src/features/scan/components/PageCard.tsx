import * as Haptics from 'expo-haptics';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';
import IconButton from '@/src/components/common/IconButton';
import { trackPress } from '@/src/hooks/useFocusReturn';
import { useThemeColors } from '@/src/theme/useThemeColors';

import { confirmPageDeletion, showMoveMenu } from '../pageActions';
import PageImage from './PageImage';

const DRAG_DELAY_MS = 250;

interface PageCardProps {
    path: string;
    index: number;
    canMove: boolean;
    onPreview: () => void;
    onRetake: () => void;
}

const PageCard: React.FC<PageCardProps> = ({ path, index, canMove, onPreview, onRetake }) => {
    const { t } = useTranslation('scan');
    const colors = useThemeColors();
    const startDrag = useReorderableDrag();
    const isDragged = useIsActive();
    const number = index + 1;

    const handleLongPress = () => {
        void Haptics.selectionAsync();
        startDrag();
    };
    const dragProps = canMove && { delayLongPress: DRAG_DELAY_MS, onLongPress: handleLongPress };

    return (
        <View className="w-full max-w-column self-center px-4 pb-2.5">
            <View
                className="flex-row flex-wrap items-center justify-end rounded-card border bg-surface pr-1"
                testID={isDragged ? 'dragged-page' : undefined}
                style={{ borderColor: isDragged ? colors.primary : colors.surface }}
            >
                <Pressable
                    role="button"
                    aria-label={t('page.preview', { number })}
                    onPress={trackPress(onPreview)}
                    className="grow flex-row items-center gap-3 py-2.5 pl-3 active:opacity-70"
                    {...dragProps}
                >
                    <PageImage
                        path={path}
                        contentFit="cover"
                        className="h-[68px] w-[52px] rounded border border-divider"
                    />
                    <AppText variant="bodyStrong">{t('page.name', { number })}</AppText>
                </Pressable>
                <View className="flex-row">
                    <IconButton
                        icon="camera-reverse-outline"
                        size={22}
                        color="on-surface-variant"
                        label={t('page.retake', { number })}
                        onPress={onRetake}
                    />
                    <IconButton
                        icon="trash-outline"
                        size={22}
                        color="on-surface-variant"
                        label={t('page.delete', { number })}
                        onPress={() => confirmPageDeletion(path, index)}
                    />
                    {canMove && (
                        <Pressable
                            role="button"
                            aria-label={t('page.move', { number })}
                            onPress={trackPress(() => showMoveMenu(index))}
                            className="h-11 w-11 items-center justify-center active:opacity-50"
                            {...dragProps}
                        >
                            <Icon name="reorder-three" size={26} color="on-surface-variant" />
                        </Pressable>
                    )}
                </View>
            </View>
        </View>
    );
};

export default PageCard;
