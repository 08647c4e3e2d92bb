import React from 'react';
import { View } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

const Badge: React.FC<BadgeProps> = ({ label, tone = 'neutral', icon }) => {
    const { className, color } = TONES[tone];

    return (
        <View className="max-w-full shrink flex-row">
            <View
                className={`shrink flex-row items-center gap-1 rounded-chip px-2 py-0.5 ${className}`}
            >
                {icon && <Icon name={icon} size={12} color={color} />}
                <AppText variant="caption" color={color} className="shrink">
                    {label}
                </AppText>
            </View>
        </View>
    );
};

export default Badge;
