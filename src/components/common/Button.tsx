import React from 'react';
import { Pressable, View } from 'react-native';

import { trackPress } from '@/src/hooks/useFocusReturn';
import type { ColorRole } from '@/src/theme/colors';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Spinner from './Spinner';

const VARIANTS = {
    primary: { className: 'bg-primary', color: 'on-primary' },
    tonal: { className: 'bg-primary-container', color: 'on-primary-container' },
    outlined: { className: 'border border-outline bg-surface', color: 'on-surface' },
    text: { className: '', color: 'primary' },
    destructive: { className: 'bg-error', color: 'on-error' },
} satisfies Record<string, { className: string; color: ColorRole }>;

const SIZES = {
    regular: 'min-h-[50px] rounded-control px-4 py-3',
    compact: 'min-h-11 rounded-[22px] px-4 py-2',
};

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: IconName;
    isLoading?: boolean;
    isDisabled?: boolean;
    /** Must start with `label`, so that voice control finds the button by its visible text. */
    accessibilityLabel?: string;
    className?: string;
}

const Button: React.FC<ButtonProps> = ({
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    isLoading = false,
    isDisabled = false,
    accessibilityLabel = label,
    className = '',
}) => {
    const { className: variantClassName, color } = VARIANTS[variant];

    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-busy={isLoading}
            disabled={isDisabled || isLoading}
            onPress={trackPress(onPress)}
            className={`items-center justify-center active:opacity-70 ${SIZES[size]} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
        >
            <View
                className={`max-w-full flex-row items-center gap-2 ${isLoading ? 'opacity-0' : ''}`}
            >
                {icon && <Icon name={icon} size={size === 'regular' ? 20 : 18} color={color} />}
                <AppText
                    variant={size === 'regular' ? 'button' : 'bodyStrong'}
                    color={color}
                    className="shrink text-center"
                >
                    {label}
                </AppText>
            </View>
            {isLoading && (
                <View className="absolute">
                    <Spinner color={color} />
                </View>
            )}
        </Pressable>
    );
};

export default Button;
