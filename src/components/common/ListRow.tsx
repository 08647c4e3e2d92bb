import React from 'react';
import { Pressable, View } from 'react-native';

import { trackPress } from '@/src/hooks/useFocusReturn';

import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';

const ROW_CLASS_NAME = 'min-h-[50px] flex-row items-center gap-3 px-3.5 py-3';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    hasIconTile?: boolean;
    value?: string;
    onPress?: () => void;
    isDestructive?: boolean;
    isSelected?: boolean;
    showChevron?: boolean;
    trailing?: React.ReactNode;
}

const ListRow: React.FC<ListRowProps> = ({
    title,
    subtitle,
    icon,
    hasIconTile = false,
    value,
    onPress,
    isDestructive = false,
    isSelected = false,
    showChevron = onPress !== undefined,
    trailing,
}) => {
    const color = isDestructive ? 'error' : 'on-surface';
    const content = (
        <>
            {icon &&
                (hasIconTile ? (
                    <IconTile name={icon} />
                ) : (
                    <Icon name={icon} size={22} color={color} />
                ))}
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
                <View className="shrink grow basis-[7rem]">
                    <AppText variant={hasIconTile ? 'bodyStrong' : 'body'} color={color}>
                        {title}
                    </AppText>
                    {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
                </View>
                {Boolean(value) && <AppText variant="secondary">{value}</AppText>}
            </View>
            {trailing}
            {showChevron && <Icon name="chevron-forward" size={18} color="outline" />}
        </>
    );

    if (!onPress) {
        return <View className={ROW_CLASS_NAME}>{content}</View>;
    }
    return (
        <Pressable
            role="button"
            accessibilityState={{ selected: isSelected }}
            aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
            onPress={trackPress(onPress)}
            className={`active:opacity-60 ${ROW_CLASS_NAME}`}
        >
            {content}
        </Pressable>
    );
};

export default ListRow;
