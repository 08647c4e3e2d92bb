import React from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '@/src/theme/colors';

export const TEXT_VARIANTS = {
    body: 'font-sans text-body',
    bodyStrong: 'font-sans-semibold text-body',
    secondary: 'font-sans text-secondary',
    secondaryStrong: 'font-sans-semibold text-secondary',
    caption: 'font-sans-semibold text-caption',
    overline: 'font-sans-semibold text-secondary uppercase',
    header: 'font-sans-bold text-header',
    button: 'font-sans-semibold text-control',
    control: 'font-sans text-control',
    paperTitle: 'font-serif-semibold text-paper-title',
    quote: 'font-serif text-body',
    quoteStrong: 'font-serif-semibold text-body',
    reading: 'font-serif text-reading',
    subtitle: 'font-serif-semibold text-subtitle',
    title: 'font-serif-semibold text-title',
    display: 'font-serif-semibold text-display',
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

interface AppTextProps extends TextProps {
    ref?: React.Ref<Text>;
    variant?: TextVariant;
    color?: ColorRole;
}

const MUTED_VARIANTS: TextVariant[] = ['secondary', 'overline'];

const AppText: React.FC<AppTextProps> = ({
    variant = 'body',
    color = MUTED_VARIANTS.includes(variant) ? 'on-surface-variant' : 'on-surface',
    className = '',
    ...textProps
}) => <Text className={`${TEXT_VARIANTS[variant]} text-${color} ${className}`} {...textProps} />;

export default AppText;
