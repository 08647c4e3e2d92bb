import { useEffect } from 'react';
import {
    AccessibilityInfo,
    Platform,
    type GestureResponderEvent,
    type HostInstance,
} from 'react-native';

import { useDialogStore } from '@/src/components/alert/useDialogStore';

let lastPressedControl: HostInstance | undefined;

/** Moves the focus of VoiceOver or TalkBack. Other platforms have no such event. */
export function moveAccessibilityFocus(target: HostInstance | null | undefined): void {
    if (target && (Platform.OS === 'ios' || Platform.OS === 'android')) {
        AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
    }
}

/** Returns an `onPress` that records its control, for an overlay that `onPress` may open. */
export function trackPress(onPress: () => void) {
    return (event?: GestureResponderEvent) => {
        // A dialog's own controls are gone by the time the dialog that they open has closed.
        if (!useDialogStore.getState().request) {
            lastPressedControl = event?.currentTarget;
        }
        onPress();
    };
}

/** When the calling overlay unmounts, returns the focus to the control that opened it. */
export function useFocusReturn(): void {
    useEffect(() => {
        const opener = lastPressedControl;
        return () => {
            if (!useDialogStore.getState().request) {
                moveAccessibilityFocus(opener);
            }
        };
    }, []);
}
