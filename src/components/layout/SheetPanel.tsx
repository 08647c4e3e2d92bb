import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TextVariant } from '@/src/components/common/AppText';
import IconButton from '@/src/components/common/IconButton';
import { useFocusReturn } from '@/src/hooks/useFocusReturn';

import Backdrop from './Backdrop';
import KeyboardAvoider from './KeyboardAvoider';
import OverlayTitle from './OverlayTitle';

const DISMISS_DRAG_DISTANCE = 80;
const MIN_TOP_GAP = 24;

export interface SheetContentProps extends React.PropsWithChildren {
    onClose: () => void;
    title: string;
    titleVariant?: TextVariant;
    /** With `false` the title only labels the sheet, and `children` supply a way to close it. */
    showTitle?: boolean;
    /** Replaces the close button. */
    trailing?: React.ReactNode;
    /** Pass `false` when `children` contain their own list. */
    isScrollable?: boolean;
    footer?: React.ReactNode;
}

interface SheetPanelProps extends SheetContentProps {
    progress: SharedValue<number>;
    /** `group` inside a Modal, which is already the dialog. */
    role?: 'dialog' | 'group';
}

/** The backdrop and panel that Sheet, SheetScreen and the action menu share. */
const SheetPanel: React.FC<SheetPanelProps> = ({
    progress,
    role = 'dialog',
    onClose,
    title,
    titleVariant,
    showTitle = true,
    trailing,
    isScrollable = true,
    footer,
    children,
}) => {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { height: windowHeight } = useWindowDimensions();
    useFocusReturn();
    const dragOffset = useSharedValue(0);
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - progress.get()) * windowHeight + dragOffset.get() }],
    }));

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) => {
            dragOffset.set(withTiming(0));
            if (translationY > DISMISS_DRAG_DISTANCE) {
                onClose();
            }
        });

    return (
        <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            className="absolute inset-0 overflow-hidden"
        >
            <Backdrop progress={progress} onPress={onClose} />
            <KeyboardAvoider bottomInset={insets.bottom}>
                <View
                    className="pointer-events-none grow"
                    style={{ minHeight: insets.top + MIN_TOP_GAP }}
                />
                <Animated.View style={[{ flexShrink: 1, pointerEvents: 'box-none' }, slideStyle]}>
                    <View
                        role={role}
                        aria-label={title}
                        className="w-full max-w-column shrink self-center rounded-t-sheet bg-surface"
                        style={{ paddingBottom: insets.bottom + 12 }}
                    >
                        <GestureDetector gesture={dragGesture}>
                            <View collapsable={false} className={showTitle ? '' : 'pb-3.5'}>
                                <View className="mt-2 h-1 w-9 self-center rounded-full bg-outline/50" />
                                {showTitle && (
                                    <View className="min-h-12 flex-row items-center gap-2 pl-5 pr-2.5">
                                        <OverlayTitle
                                            title={title}
                                            variant={titleVariant}
                                            className="flex-1 py-2"
                                        />
                                        {trailing ?? (
                                            <IconButton
                                                icon="close-circle"
                                                label={t('close')}
                                                color="outline"
                                                size={28}
                                                onPress={onClose}
                                            />
                                        )}
                                    </View>
                                )}
                            </View>
                        </GestureDetector>
                        {isScrollable ? (
                            <ScrollView
                                className="grow-0"
                                keyboardShouldPersistTaps="handled"
                                contentContainerClassName="gap-3 px-5 pb-2"
                            >
                                {children}
                            </ScrollView>
                        ) : (
                            <View className="shrink px-5">{children}</View>
                        )}
                        {Boolean(footer) && <View className="gap-2.5 px-5 pt-2">{footer}</View>}
                    </View>
                </Animated.View>
            </KeyboardAvoider>
        </View>
    );
};

export default SheetPanel;
