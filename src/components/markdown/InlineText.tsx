import React from 'react';
import { Text, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import AppText, { TEXT_VARIANTS, type TextVariant } from '@/src/components/common/AppText';
import type { ColorRole } from '@/src/theme/colors';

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
        if (piece.kind === 'math') {
            return <Formula key={key} tex={piece.content} />;
        }
        // A trailing space is left out of a Text's measured width, unless it is non-breaking.
        const content = piece.content.replace(/\s+$/, '\u00a0');
        return (
            <AppText
                key={key}
                aria-hidden
                variant={variant}
                color={color}
                className="max-w-full shrink"
            >
                {renderMarks({ ...piece, content }, 0)}
            </AppText>
        );
    };

    return (
        <View className="flex-row flex-wrap items-center">
            <Text
                role={role}
                className="pointer-events-none absolute inset-0 select-none overflow-hidden text-transparent"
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
