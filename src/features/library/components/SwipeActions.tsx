import React, { useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuAction } from '@/src/components/alert/dialogs';
import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';

interface SwipeActionsProps extends React.PropsWithChildren {
    /** The row closes when this changes, because the list recycles it for another item. */
    itemId: string;
    actions: MenuAction[];
    isEnabled: boolean;
}

/** Reveals `actions` on a swipe. They are hidden from assistive technology, which uses the menu. */
const SwipeActions: React.FC<SwipeActionsProps> = ({ itemId, actions, isEnabled, children }) => {
    const swipeableRef = useRef<SwipeableMethods>(null);

    useEffect(() => swipeableRef.current?.reset(), [itemId, isEnabled]);

    const renderAction = ({ label, icon, isDestructive, onPress }: MenuAction, index: number) => {
        const color = isDestructive ? 'on-error' : 'on-primary';
        const handlePress = () => {
            swipeableRef.current?.close();
            onPress();
        };
        return (
            <Pressable
                key={index}
                tabIndex={-1}
                onPress={handlePress}
                className={`w-[84px] items-center justify-center gap-1 overflow-hidden rounded-card px-1 active:opacity-70 ${isDestructive ? 'bg-error' : 'bg-primary'}`}
            >
                {icon && <Icon name={icon} size={22} color={color} />}
                <AppText variant="caption" color={color} numberOfLines={2} className="text-center">
                    {label}
                </AppText>
            </Pressable>
        );
    };

    return (
        <Swipeable
            ref={swipeableRef}
            enabled={isEnabled}
            overshootRight={false}
            renderRightActions={() => (
                <View aria-hidden className="flex-row gap-2 pl-2">
                    {actions.map(renderAction)}
                </View>
            )}
        >
            {children}
        </Swipeable>
    );
};

export default SwipeActions;
