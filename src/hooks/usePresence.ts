import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 220;

interface Presence {
    /** Stays true until the exit animation has finished. */
    isMounted: boolean;
    /** 0 when hidden, 1 when shown. */
    progress: SharedValue<number>;
}

/** Drives the enter and exit animation of an overlay. Under reduced motion it jumps. */
export function usePresence(isVisible: boolean): Presence {
    const isMotionReduced = useReducedMotion();
    const progress = useSharedValue(0);
    const [isMounted, setIsMounted] = useState(isVisible);
    if (isVisible && !isMounted) {
        setIsMounted(true);
    }

    useEffect(() => {
        if (!isMounted) {
            return;
        }
        const config = {
            duration: isMotionReduced ? 0 : DURATION_MS,
            easing: Easing.out(Easing.cubic),
        };
        progress.set(
            withTiming(isVisible ? 1 : 0, config, (isFinished) => {
                if (isFinished && !isVisible) {
                    scheduleOnRN(setIsMounted, false);
                }
            }),
        );
    }, [isMotionReduced, isMounted, isVisible, progress]);

    return { isMounted, progress };
}
