import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Icon, { type IconName } from '@/src/components/common/Icon';

import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
    Library: { active: 'library', inactive: 'library-outline' },
    Ask: { active: 'chatbubbles', inactive: 'chatbubbles-outline' },
    Write: { active: 'create', inactive: 'create-outline' },
    Account: { active: 'person-circle', inactive: 'person-circle-outline' },
};

const TabBar: React.FC<BottomTabBarProps> = ({ state, navigation, insets }) => {
    const { t } = useTranslation();

    const handlePress = ({ key, name }: (typeof state.routes)[number]) => {
        const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        if (!event.defaultPrevented) {
            navigation.navigate(name);
        }
    };

    return (
        <View
            className="border-t border-divider bg-surface"
            style={{ paddingBottom: insets.bottom }}
        >
            <View role="tablist" className="w-full max-w-column flex-row self-center">
                {state.routes.map((route, index) => {
                    const name = route.name as keyof TabParamList;
                    const isActive = index === state.index;
                    const color = isActive ? 'primary' : 'on-surface-variant';
                    return (
                        <Pressable
                            key={route.key}
                            role="tab"
                            aria-label={t(`tabs.${name}`)}
                            aria-selected={isActive}
                            onPress={() => handlePress(route)}
                            className={`-mt-px min-h-[54px] grow items-center gap-0.5 border-t-2 pb-1 pt-1.5 active:opacity-60 min-w-[22%] ${isActive ? 'border-primary' : 'border-transparent'}`}
                        >
                            <Icon
                                name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
                                color={color}
                            />
                            <AppText
                                variant="caption"
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.5}
                            >
                                {t(`tabs.${name}`)}
                            </AppText>
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
};

export default TabBar;
