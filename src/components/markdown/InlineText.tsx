import React from 'react';
import { Text, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import AppText, { TEXT_VARIANTS, type TextVariant } from '@/src/components/common/AppText';
import type { ColorRole } from '@/src/theme/colors';
import { useThemeColors } from '@/src/theme/useThemeColors';

import CitationMarker from './CitationMarker';
import Formula from './Formula';
import {
    flattenInlineNodes,
    getSpokenText,
    groupIntoWords,
    type InlineSegment,
    type TextMark,
} from './inlineSegments';

function getMarkClassName(marks: TextMark[], variant: TextVariant): string {
    const isSerif = TEXT_VARIANTS[variant].includes('font-serif');
    const decoration = marks.includes('s') ? 'line-through' : '';
    if (marks.includes('code_inline')) {
        return `bg-surface-variant font-sans ${decoration}`;
    }
    if (marks.includes('strong')) {
        return `${isSerif ? 'font-serif-semibold' : 'font-sans-semibold'} ${decoration}`;
    }
    if (marks.includes('em')) {
        return `${isSerif ? 'font-serif-italic' : 'italic'} ${decoration}`;
    }
    return decoration;
}

interface WordProps {
    content: string;
    markClassName: string;
    variant: TextVariant;
    color?: ColorRole;
}

/** Takes only strings, so that the earlier words of a growing paragraph do not render again. */
const Word = React.memo(function Word({ content, markClassName, variant, color }: WordProps) {
    // A trailing space is left out of a Text's measured width, unless it is non-breaking.
    const text = content.replace(/\s+$/, '\u00a0');
    return (
        <AppText aria-hidden variant={variant} color={color} className="max-w-full shrink">
            {markClassName ? <Text className={markClassName}>{text}</Text> : text}
        </AppText>
    );
});

interface InlineTextProps {
    nodes: ASTNode[];
    variant?: TextVariant;
    color?: ColorRole;
    role?: 'heading';
}

/**
 * Screen readers ignore a labelled control inside a Text. So text with chips is laid out as
 * wrapping words that they skip, under one transparent Text that they read as a whole.
 */
const InlineText: React.FC<InlineTextProps> = ({ nodes, variant = 'reading', color, role }) => {
    const colors = useThemeColors();
    const segments = flattenInlineNodes(nodes);

    const renderMarks = (segment: InlineSegment, key: number) =>
        segment.kind === 'text' && segment.marks.length > 0 ? (
            <Text key={key} className={getMarkClassName(segment.marks, variant)}>
                {segment.content}
            </Text>
        ) : (
            segment.content
        );

    if (segments.every(({ kind }) => kind === 'text')) {
        return (
            <AppText variant={variant} color={color} role={role}>
                {segments.map(renderMarks)}
            </AppText>
        );
    }

    const renderPiece = (piece: InlineSegment, key: number) => {
        if (piece.kind === 'citation') {
            return <CitationMarker key={key} marker={piece.content} />;
        }
        if (piece.kind === 'text') {
            return (
                <Word
                    key={key}
                    content={piece.content}
                    markClassName={getMarkClassName(piece.marks, variant)}
                    variant={variant}
                    color={color}
                />
            );
        }
        return <Formula key={key} tex={piece.content} />;
    };

    return (
        <View className="flex-row flex-wrap items-center">
            <Text
                role={role}
                className="pointer-events-none absolute inset-0 select-none overflow-hidden"
                // Android stores `transparent` as 0, its value for no colour, and draws black text.
                style={{ color: `${colors['on-surface']}00` }}
            >
                {getSpokenText(segments)}
            </Text>
            {groupIntoWords(segments).map((pieces, index) =>
                pieces.length === 1 ? (
                    renderPiece(pieces[0], index)
                ) : (
                    <View key={index} className="max-w-full flex-row items-center">
                        {pieces.map(renderPiece)}
                    </View>
                ),
            )}
        </View>
    );
};

export default InlineText;
