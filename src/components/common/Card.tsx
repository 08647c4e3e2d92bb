import React from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { trackPress } from '@/src/hooks/useFocusReturn';

type AccessibilityActionProps = Pick<
    PressableProps,
    'accessibilityLabel' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface CardProps extends React.PropsWithChildren, AccessibilityActionProps {
    onPress?: () => void;
    onLongPress?: () => void;
    isSelected?: boolean;
    className?: string;
}

const Card: React.FC<CardProps> = ({
    onPress,
    isSelected = false,
    className = '',
    children,
    ...pressableProps
}) => {
    const cardClassName = `rounded-card ${isSelected ? 'bg-primary-container' : 'bg-surface'} ${className}`;

    if (!onPress) {
        return <View className={cardClassName}>{children}</View>;
    }
    return (
        <Pressable
            role="button"
            accessibilityState={{ selected: isSelected }}
            onPress={trackPress(onPress)}
            className={`active:opacity-70 ${cardClassName}`}
            {...pressableProps}
        >
            {children}
        </Pressable>
    );
};

export default Card;
