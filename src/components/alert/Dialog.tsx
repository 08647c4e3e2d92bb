import React from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import Backdrop from '@/src/components/layout/Backdrop';
import KeyboardAvoider from '@/src/components/layout/KeyboardAvoider';
import OverlayTitle from '@/src/components/layout/OverlayTitle';
import { useFocusReturn } from '@/src/hooks/useFocusReturn';
import { usePresence } from '@/src/hooks/usePresence';

const BUTTON_CLASS_NAME = 'shrink grow basis-[7rem]';

interface DialogProps extends React.PropsWithChildren {
    title: string;
    message?: string;
    confirmLabel: string;
    /** Without it the dialog has one button. */
    cancelLabel?: string;
    isDestructive?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
    onBackdropPress?: () => void;
}

const Dialog: React.FC<DialogProps> = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive = false,
    onConfirm,
    onCancel,
    onBackdropPress = onCancel,
    children,
}) => {
    const insets = useSafeAreaInsets();
    useFocusReturn();
    const { progress } = usePresence(true);
    const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

    return (
        <View
            accessibilityViewIsModal
            onAccessibilityEscape={onCancel}
            className="absolute inset-0"
        >
            <Backdrop progress={progress} onPress={onBackdropPress} />
            <KeyboardAvoider>
                <View className="pointer-events-none grow" style={{ minHeight: insets.top + 16 }} />
                <Animated.View
                    style={[
                        { flexShrink: 1, paddingHorizontal: 24, pointerEvents: 'box-none' },
                        fadeStyle,
                    ]}
                >
                    <View
                        role="alertdialog"
                        aria-label={title}
                        className="w-full max-w-dialog shrink self-center rounded-sheet bg-surface shadow-float"
                    >
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerClassName="gap-3 p-5"
                        >
                            <OverlayTitle title={title} />
                            {Boolean(message) && (
                                <AppText color="on-surface-variant">{message}</AppText>
                            )}
                            {children}
                            <View className="mt-2 flex-row flex-wrap-reverse gap-2.5">
                                {cancelLabel !== undefined && (
                                    <Button
                                        label={cancelLabel}
                                        variant="tonal"
                                        onPress={onCancel}
                                        className={BUTTON_CLASS_NAME}
                                    />
                                )}
                                <Button
                                    label={confirmLabel}
                                    variant={isDestructive ? 'destructive' : 'primary'}
                                    onPress={onConfirm}
                                    className={BUTTON_CLASS_NAME}
                                />
                            </View>
                        </ScrollView>
                    </View>
                </Animated.View>
                <View
                    className="pointer-events-none grow"
                    style={{ minHeight: insets.bottom + 16 }}
                />
            </KeyboardAvoider>
        </View>
    );
};

export default Dialog;
