import React from 'react';
import { Pressable } from 'react-native';

import { trackPress } from '@/src/hooks/useFocusReturn';
import type { ColorRole } from '@/src/theme/colors';

import Icon, { type IconName } from './Icon';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    variant?: 'plain' | 'filled';
    color?: ColorRole;
    size?: number;
    isDisabled?: boolean;
}

const IconButton: React.FC<IconButtonProps> = ({
    icon,
    label,
    onPress,
    variant = 'plain',
    color = variant === 'filled' ? 'on-primary' : 'on-surface',
    size = 24,
    isDisabled = false,
}) => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={trackPress(onPress)}
        className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${variant === 'filled' ? 'bg-primary' : ''} ${isDisabled ? 'opacity-40' : ''}`}
    >
        <Icon name={icon} size={size} color={color} />
    </Pressable>
);

export default IconButton;
