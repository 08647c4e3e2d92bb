import React from 'react';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';
import { shallow } from 'zustand/shallow';

import { blockRenderer } from './blockRenderer';
import { markdownParser } from './markdownParser';

/**
 * Keeps a change in a sibling from visiting `children`. React Native diffs every descendant of a
 * collapsed View on each commit, and Chromium lays out every item of a column again unless a row
 * gives it its width.
 */
const LayoutBoundary: React.FC<React.PropsWithChildren> = ({ children }) => (
    <View collapsable={false} className="flex-row">
        <View className="flex-1 gap-2.5">{children}</View>
    </View>
);

const Block = React.memo(function Block({ source }: { source: string }) {
    return (
        <LayoutBoundary>
            <Markdown markdownit={markdownParser} renderer={blockRenderer}>
                {source}
            </Markdown>
        </LayoutBoundary>
    );
});

interface BlockGroupProps {
    blocks: string[];
}

/** Consecutive Markdown blocks. Rendering and layout skip the whole group until one changes. */
const BlockGroup: React.FC<BlockGroupProps> = ({ blocks }) => (
    <LayoutBoundary>
        {blocks.map((block, index) => (
            <Block key={index} source={block} />
        ))}
    </LayoutBoundary>
);

export default React.memo(BlockGroup, (previous, next) => shallow(previous.blocks, next.blocks));
