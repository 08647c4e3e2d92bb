import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';
import IconButton from '@/src/components/common/IconButton';
import { usePresence } from '@/src/hooks/usePresence';

import { dismissToast, type ToastOptions } from './showToast';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the header, so that a toast never covers its buttons. */
const TOP_OFFSET = 60;

interface ToastProps {
    toast: ToastOptions;
}

const Toast: React.FC<ToastProps> = ({ toast }) => {
    const { message, tone = 'neutral', actionLabel, onAction } = toast;
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const { progress } = usePresence(true);
    const slideStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ translateY: (progress.get() - 1) * 16 }],
    }));
    const isError = tone === 'error';
    const color = isError ? 'on-error' : 'surface';

    useEffect(() => {
        const needsAttention = toast.tone === 'error' || toast.onAction !== undefined;
        const timer = setTimeout(
            dismissToast,
            needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [toast]);

    const handleAction = () => {
        dismissToast();
        onAction?.();
    };

    return (
        <Animated.View
            style={[
                {
                    position: 'absolute',
                    top: insets.top + TOP_OFFSET,
                    left: 16,
                    right: 16,
                    pointerEvents: 'box-none',
                },
                slideStyle,
            ]}
        >
            <View
                role="status"
                className={`w-full max-w-dialog flex-row items-center gap-2.5 self-center rounded-card pl-4 shadow-float ${isError ? 'bg-error' : 'bg-on-surface'}`}
            >
                {tone !== 'neutral' && (
                    <Icon
                        name={isError ? 'alert-circle' : 'checkmark-circle'}
                        size={20}
                        color={color}
                    />
                )}
                <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
                    <AppText color={color} className="shrink grow basis-[8rem] py-3">
                        {message}
                    </AppText>
                    {onAction && (
                        <Pressable
                            role="button"
                            aria-label={actionLabel}
                            onPress={handleAction}
                            className="min-h-11 min-w-11 justify-center active:opacity-50"
                        >
                            <AppText
                                variant="bodyStrong"
                                color={isError ? color : 'primary-container'}
                            >
                                {actionLabel}
                            </AppText>
                        </Pressable>
                    )}
                </View>
                <IconButton
                    icon="close"
                    label={t('dismiss')}
                    size={18}
                    color={color}
                    onPress={dismissToast}
                />
            </View>
        </Animated.View>
    );
};

export default Toast;
