import React, { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { fitColumnWidths } from './fitColumnWidths';
import { flattenInlineNodes } from './inlineSegments';
import InlineText from './InlineText';

const CHARACTER_WIDTH = 8;
const CHIP_WIDTH = 58;
const CELL_PADDING = 24;
const MIN_COLUMN_WIDTH = 72;
const MAX_COLUMN_WIDTH = 260;
/** A wider column wraps down to this width if that lets the table fit. */
const MIN_WRAPPED_COLUMN_WIDTH = 140;
const BORDER_WIDTH = 1;

function estimateCellWidth(cell: ASTNode | undefined): number {
    const contentWidth = flattenInlineNodes(cell?.children ?? []).reduce(
        (width, { kind, content }) =>
            width + (kind === 'citation' ? CHIP_WIDTH : content.length * CHARACTER_WIDTH),
        CELL_PADDING,
    );
    return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, contentWidth));
}

interface MarkdownTableProps {
    node: ASTNode;
}

/** Stretches to the available width, and scrolls sideways when its columns need more. */
const MarkdownTable: React.FC<MarkdownTableProps> = ({ node }) => {
    const { fontScale } = useWindowDimensions();
    const [availableWidth, setAvailableWidth] = useState(0);
    const rows = node.children.flatMap((section) => section.children);
    const preferredWidths = rows[0].children.map(
        (_, columnIndex) =>
            Math.max(...rows.map((row) => estimateCellWidth(row.children[columnIndex]))) *
            fontScale,
    );
    const columnWidths = fitColumnWidths(
        preferredWidths,
        availableWidth,
        MIN_WRAPPED_COLUMN_WIDTH * fontScale,
    );

    return (
        <ScrollView
            horizontal
            persistentScrollbar
            tabIndex={0}
            className="grow-0 rounded-card border border-divider bg-surface"
            onLayout={({ nativeEvent }) =>
                setAvailableWidth(nativeEvent.layout.width - 2 * BORDER_WIDTH)
            }
        >
            <View role="table">
                {rows.map((row, rowIndex) => (
                    <View
                        key={rowIndex}
                        role="row"
                        className={`flex-row ${rowIndex > 0 ? 'border-t border-divider' : ''}`}
                    >
                        {columnWidths.map((width, columnIndex) => (
                            <View
                                key={columnIndex}
                                role={rowIndex === 0 ? 'columnheader' : 'cell'}
                                className="px-3 py-2.5"
                                style={{ width }}
                            >
                                <InlineText
                                    nodes={row.children[columnIndex]?.children ?? []}
                                    variant={rowIndex === 0 ? 'secondaryStrong' : 'body'}
                                    color={rowIndex === 0 ? 'on-surface-variant' : 'on-surface'}
                                />
                            </View>
                        ))}
                    </View>
                ))}
            </View>
        </ScrollView>
    );
};

export default MarkdownTable;
