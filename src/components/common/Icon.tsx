import Ionicons from '@expo/vector-icons/Ionicons';
import React from 'react';

import type { ColorRole } from '@/src/theme/colors';
import { useThemeColors } from '@/src/theme/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorRole;
}

/** A decorative icon. The control that contains it carries the label. */
const Icon: React.FC<IconProps> = ({ name, size = 24, color = 'on-surface' }) => (
    <Ionicons name={name} size={size} color={useThemeColors()[color]} aria-hidden />
);

export default Icon;
