import React, { useMemo, useState } from 'react';
import { View } from 'react-native';

import BlockGroup from './BlockGroup';
import { CitationContext, type CitationContextValue } from './CitationContext';
import { closePartialBlock } from './closePartialBlock';
import { splitBlocks } from './splitBlocks';

const BLOCKS_PER_GROUP = 8;

interface CitedMarkdownProps extends CitationContextValue {
    content: string;
    /** Hides syntax at the end of `content` that is still incomplete. */
    isPartial?: boolean;
}

function useBlocks(content: string): string[] {
    const [split, setSplit] = useState({ content: '', blocks: [''] });
    if (split.content === content) {
        return split.blocks;
    }
    const blocks = splitBlocks(content, split.blocks);
    setSplit({ content, blocks });
    return blocks;
}

function groupBlocks(blocks: string[]): string[][] {
    return Array.from({ length: Math.ceil(blocks.length / BLOCKS_PER_GROUP) }, (_, index) =>
        blocks.slice(index * BLOCKS_PER_GROUP, (index + 1) * BLOCKS_PER_GROUP),
    );
}

/**
 * Markdown with citation chips. Appended text renders and lays out only the last block. Keep
 * `citations` and the handlers stable between renders.
 */
const CitedMarkdown: React.FC<CitedMarkdownProps> = ({
    content,
    citations,
    onOpenCitation,
    onPreviewCitation,
    isPartial = false,
}) => {
    const blocks = useBlocks(content);
    const visibleBlocks = isPartial
        ? [...blocks.slice(0, -1), closePartialBlock(blocks[blocks.length - 1])]
        : blocks;
    const context = useMemo(
        () => ({ citations, onOpenCitation, onPreviewCitation }),
        [citations, onOpenCitation, onPreviewCitation],
    );

    return (
        <CitationContext value={context}>
            <View className="gap-2.5">
                {groupBlocks(visibleBlocks).map((group, index) => (
                    <BlockGroup key={index} blocks={group} />
                ))}
            </View>
        </CitationContext>
    );
};

export default CitedMarkdown;
