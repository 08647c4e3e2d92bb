import React from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/src/theme/colors';
import { useThemeColors } from '@/src/theme/useThemeColors';

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    label: string;
    color?: ColorRole;
    className?: string;
}

const ProgressBar: React.FC<ProgressBarProps> = ({
    progress,
    label,
    color = 'primary',
    className = '',
}) => {
    const colors = useThemeColors();
    const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            className={`h-1.5 overflow-hidden rounded-full bg-surface-variant ${className}`}
        >
            <View
                className="h-full rounded-full"
                style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
            />
        </View>
    );
};

export default ProgressBar;
