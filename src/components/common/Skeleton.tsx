import React, { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';

import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { useThemeColors } from '@/src/theme/useThemeColors';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
    /** Gives the block its size. */
    className: string;
}

const Skeleton: React.FC<SkeletonProps> = ({ className }) => {
    const colors = useThemeColors();
    const isMotionReduced = useReducedMotion();
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(
            isMotionReduced
                ? 1
                : withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
        );
    }, [isMotionReduced, opacity]);

    return (
        <View aria-hidden className={`overflow-hidden rounded-chip ${className}`}>
            <Animated.View style={[{ flex: 1, backgroundColor: colors.divider }, pulseStyle]} />
        </View>
    );
};

export default Skeleton;
