import React from 'react';
import { Pressable, View } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';

const CHECKED_ICONS = {
    radio: 'radio-button-on',
    checkbox: 'checkmark-circle',
} satisfies Record<string, IconName>;

interface ChoiceRowProps {
    role: keyof typeof CHECKED_ICONS;
    title: string;
    subtitle?: string;
    isChecked: boolean;
    isPaperTitle?: boolean;
    onPress: () => void;
}

const ChoiceRow: React.FC<ChoiceRowProps> = ({
    role,
    title,
    subtitle,
    isChecked,
    isPaperTitle = false,
    onPress,
}) => (
    <Pressable
        role={role}
        aria-checked={isChecked}
        aria-label={[title, subtitle].filter(Boolean).join(', ')}
        onPress={() => onPress()}
        className="min-h-[50px] flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
        <Icon
            name={isChecked ? CHECKED_ICONS[role] : 'ellipse-outline'}
            color={isChecked ? 'primary' : 'outline'}
        />
        <View className="flex-1">
            <AppText variant={isPaperTitle ? 'paperTitle' : 'body'} numberOfLines={3}>
                {title}
            </AppText>
            {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        </View>
    </Pressable>
);

export default ChoiceRow;
