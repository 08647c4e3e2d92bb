import React, { useCallback, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { MenuAction } from '@/src/components/alert/dialogs';
import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';

const ACTION_WIDTH = 92;

interface SwipeActionsProps extends React.PropsWithChildren {
    actions: MenuAction[];
    isEnabled: boolean;
    isSwiped: boolean;
    /** Must be stable. Receives `true` from the start of a swipe until the row has closed. */
    onSwipedChange: (isSwiped: boolean) => void;
}

/** Reveals `actions` on a swipe. They are hidden from assistive technology, which uses the menu. */
const SwipeActions: React.FC<SwipeActionsProps> = ({
    actions,
    isEnabled,
    isSwiped,
    onSwipedChange,
    children,
}) => {
    const swipeableRef = useRef<SwipeableMethods>(null);
    // Swipeable rebuilds its gestures whenever one of these callbacks changes.
    const handleDragStart = useCallback(() => onSwipedChange(true), [onSwipedChange]);
    const handleClose = useCallback(() => onSwipedChange(false), [onSwipedChange]);

    useEffect(() => {
        const swipeable = swipeableRef.current;
        return isSwiped ? () => swipeable?.close() : undefined;
    }, [isEnabled, isSwiped]);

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
                className={`ml-2 flex-1 items-center justify-center gap-1 overflow-hidden rounded-card px-1 active:opacity-70 ${isDestructive ? 'bg-error' : 'bg-primary'}`}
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
            onSwipeableOpenStartDrag={handleDragStart}
            onSwipeableClose={handleClose}
            renderRightActions={() => (
                <View
                    aria-hidden
                    className="flex-row"
                    style={{ width: actions.length * ACTION_WIDTH }}
                >
                    {isSwiped && actions.map(renderAction)}
                </View>
            )}
        >
            {children}
        </Swipeable>
    );
};

export default SwipeActions;
