import React from 'react';
import { Pressable, View } from 'react-native';

import { trackPress } from '@/src/hooks/useFocusReturn';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface ChipProps {
    label: string;
    onPress: () => void;
    isSelected?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
    accessibilityLabel?: string;
}

/** A 32 pt pill in a 44 pt target, so rows of chips need no vertical gap. */
const Chip: React.FC<ChipProps> = ({
    label,
    onPress,
    isSelected = false,
    icon,
    trailingIcon,
    accessibilityLabel = label,
}) => {
    const color = isSelected ? 'on-primary-container' : 'on-surface';

    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            accessibilityState={{ selected: isSelected }}
            onPress={trackPress(onPress)}
            className="min-h-11 min-w-11 max-w-full shrink justify-center py-1 active:opacity-60"
        >
            <View
                className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full px-3 py-1 ${isSelected ? 'bg-primary-container' : 'bg-surface-variant'}`}
            >
                {icon && <Icon name={icon} size={15} color={color} />}
                <AppText
                    variant="secondaryStrong"
                    color={color}
                    numberOfLines={1}
                    className="shrink"
                >
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
            </View>
        </Pressable>
    );
};

export default Chip;
