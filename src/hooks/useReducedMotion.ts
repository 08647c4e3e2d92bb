import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion as useReducedMotionAtLaunch } from 'react-native-reanimated';

let changedSetting: boolean | null = null;

function subscribe(onChange: () => void): () => void {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', (isEnabled) => {
        changedSetting = isEnabled;
        onChange();
    });
    return () => subscription.remove();
}

/** Returns the system's Reduce Motion setting, including a change made since launch. */
export function useReducedMotion(): boolean {
    const settingAtLaunch = useReducedMotionAtLaunch();
    return useSyncExternalStore(subscribe, () => changedSetting) ?? settingAtLaunch;
}
