import React from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/src/theme/useThemeColors';

const PAGE_WIDTH = 52;
const PAGE_HEIGHT = 68;
const TEXT_LINES_PATH = Array.from({ length: 11 }, (_, lineIndex) => {
    const y = 21 + lineIndex * 4;
    return `M7 ${y}h${lineIndex % 4 === 3 ? 12 : 17.5}M27.5 ${y}h${lineIndex % 5 === 4 ? 11 : 17.5}`;
}).join('');

interface PageIllustrationProps {
    width: number;
}

/** A drawing of a paper's first page. */
const PageIllustration: React.FC<PageIllustrationProps> = ({ width }) => {
    const colors = useThemeColors();
    const ink = colors['paper-ink'];

    return (
        <View aria-hidden>
            <Svg
                width={width}
                height={(width * PAGE_HEIGHT) / PAGE_WIDTH}
                viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}
            >
                <Rect
                    x={0.5}
                    y={0.5}
                    width={PAGE_WIDTH - 1}
                    height={PAGE_HEIGHT - 1}
                    rx={4}
                    fill={colors.paper}
                    stroke={colors.divider}
                />
                <Rect x={10} y={8} width={32} height={3} fill={ink} />
                <Rect x={16} y={14} width={20} height={2} fill={ink} opacity={0.5} />
                <Path d={TEXT_LINES_PATH} stroke={ink} strokeWidth={1} opacity={0.4} />
            </Svg>
        </View>
    );
};

export default PageIllustration;
