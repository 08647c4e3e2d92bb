import React from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface BackdropProps {
    progress: SharedValue<number>;
    onPress: () => void;
}

/** Takes no focus: each overlay has a labelled button that closes it. */
const Backdrop: React.FC<BackdropProps> = ({ progress, onPress }) => {
    const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

    return (
        <View
            aria-hidden
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onPress()}
        >
            <Animated.View style={[{ flex: 1 }, fadeStyle]}>
                <View className="flex-1 bg-scrim/50" />
            </Animated.View>
        </View>
    );
};

export default Backdrop;
