import React from 'react';
import { Pressable, View } from 'react-native';

import type { HighlightColor } from '@/pdf-viewer/protocol';
import Icon from '@/src/components/common/Icon';

export const HIGHLIGHT_CLASS_NAMES: Record<HighlightColor, string> = {
    yellow: 'bg-highlight-yellow',
    green: 'bg-highlight-green',
    blue: 'bg-highlight-blue',
    pink: 'bg-highlight-pink',
};

interface ColorSwatchProps {
    color: HighlightColor;
    label: string;
    onPress: () => void;
    /** Makes the swatch a radio button. */
    isChecked?: boolean;
}

const ColorSwatch: React.FC<ColorSwatchProps> = ({ color, label, onPress, isChecked }) => (
    <Pressable
        role={isChecked === undefined ? 'button' : 'radio'}
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onPress()}
        className="h-11 w-11 items-center justify-center active:opacity-60"
    >
        <View
            className={`h-7 w-7 items-center justify-center rounded-full ${HIGHLIGHT_CLASS_NAMES[color]}`}
        >
            {isChecked && <Icon name="checkmark" size={18} color="on-highlight" />}
        </View>
    </Pressable>
);

export default ColorSwatch;
