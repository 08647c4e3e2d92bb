import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Icon, { type IconName } from '@/src/components/common/Icon';
import type { ColorRole } from '@/src/theme/colors';

interface IconListProps {
    items: { icon: IconName; text: string }[];
    color: ColorRole;
    className?: string;
}

const IconList: React.FC<IconListProps> = ({ items, color, className = '' }) => (
    <View className={`gap-2 ${className}`}>
        {items.map(({ icon, text }) => (
            <View key={text} className="flex-row items-center gap-3">
                <View className="w-6 items-center">
                    <Icon name={icon} size={20} color={color} />
                </View>
                <AppText className="flex-1">{text}</AppText>
            </View>
        ))}
    </View>
);

export default IconList;
