import React from 'react';
import { Pressable, View } from 'react-native';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface SwitchRowProps {
    title: string;
    icon?: IconName;
    value: boolean;
    onValueChange: (value: boolean) => void;
}

/** The whole row is one switch, so it has one label and a full-width target. */
const SwitchRow: React.FC<SwitchRowProps> = ({ title, icon, value, onValueChange }) => (
    <Pressable
        role="switch"
        aria-label={title}
        aria-checked={value}
        onPress={() => onValueChange(!value)}
        className="min-h-[50px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
        {icon && <Icon name={icon} />}
        <AppText className="flex-1">{title}</AppText>
        <View
            className={`w-[50px] rounded-full p-0.5 ${value ? 'items-end bg-primary' : 'items-start bg-outline'}`}
        >
            <View className="h-[26px] w-[26px] rounded-full bg-surface" />
        </View>
    </Pressable>
);

export default SwitchRow;
