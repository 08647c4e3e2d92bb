import React from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/src/theme/colors';
import { useThemeColors } from '@/src/theme/useThemeColors';

interface SpinnerProps {
    size?: 'small' | 'large';
    color?: ColorRole;
    label?: string;
}

const Spinner: React.FC<SpinnerProps> = ({ size = 'small', color = 'primary', label }) => {
    const { t } = useTranslation();
    const colors = useThemeColors();

    return (
        <ActivityIndicator size={size} color={colors[color]} aria-label={label ?? t('loading')} />
    );
};

export default Spinner;
