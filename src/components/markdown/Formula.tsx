import React, { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import AppText from '@/src/components/common/AppText';
import { useThemeColors } from '@/src/theme/useThemeColors';

/** The x-height of the reading font, and how far its baseline lies below a line's centre, in pt. */
const X_HEIGHT = 8;
const BASELINE_OFFSET = 6;

function loadTypesetter(): typeof import('./typesetTex') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps MathJax out of startup
    return require('./typesetTex');
}

interface FormulaProps {
    tex: string;
    isDisplay?: boolean;
}

/** TeX drawn as SVG. A formula that cannot be typeset shows its source. */
const Formula: React.FC<FormulaProps> = ({ tex, isDisplay = false }) => {
    const colors = useThemeColors();
    const { fontScale } = useWindowDimensions();
    const formula = useMemo(() => loadTypesetter().typesetTex(tex, isDisplay), [tex, isDisplay]);

    if (!formula) {
        return (
            <AppText aria-hidden={!isDisplay} className="max-w-full shrink bg-surface-variant">
                {tex}
            </AppText>
        );
    }

    const [width, height, depth] = [formula.width, formula.height, formula.depth].map(
        (length) => length * X_HEIGHT * fontScale,
    );

    if (isDisplay) {
        return (
            <ScrollView
                horizontal
                tabIndex={0}
                contentContainerClassName="grow justify-center py-1"
            >
                <View accessible role="img" aria-label={tex}>
                    <SvgXml
                        xml={formula.svg}
                        width={width}
                        height={height}
                        color={colors['on-surface']}
                    />
                </View>
            </ScrollView>
        );
    }
    // The line centres its items, so an offset puts the formula's baseline on the text's.
    const top = BASELINE_OFFSET * fontScale + depth - height / 2;
    return (
        <View aria-hidden className="max-w-full shrink" style={{ width, height, top }}>
            <SvgXml xml={formula.svg} width="100%" height="100%" color={colors['on-surface']} />
        </View>
    );
};

export default React.memo(Formula);
