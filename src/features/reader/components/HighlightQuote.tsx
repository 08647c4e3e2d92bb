import React from 'react';
import { View } from 'react-native';

import type { Highlight } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';

import { HIGHLIGHT_CLASS_NAMES } from './ColorSwatch';

interface HighlightQuoteProps extends React.PropsWithChildren {
    highlight: Highlight;
    maxLineCount: number;
}

/** The highlighted text, and any `children` below it, beside a bar in the highlight's colour. */
const HighlightQuote: React.FC<HighlightQuoteProps> = ({ highlight, maxLineCount, children }) => (
    <View className="flex-row gap-3">
        <View className={`w-1 rounded-full ${HIGHLIGHT_CLASS_NAMES[highlight.color]}`} />
        <View className="flex-1 gap-1.5">
            <AppText variant="quote" numberOfLines={maxLineCount}>
                {highlight.text}
            </AppText>
            {children}
        </View>
    </View>
);

export default HighlightQuote;
