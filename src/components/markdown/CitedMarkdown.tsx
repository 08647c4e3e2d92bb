import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import Markdown from 'react-native-markdown-display';

import { blockRenderer } from './blockRenderer';
import { CitationContext, type CitationContextValue } from './CitationContext';
import { closePartialBlock } from './closePartialBlock';
import { markdownParser } from './markdownParser';
import { splitBlocks } from './splitBlocks';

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
    const blocks = splitBlocks(content.replace(/\r\n?/g, '\n'), split.blocks);
    setSplit({ content, blocks });
    return blocks;
}

/**
 * Markdown with citation chips. Each block is a memoized `Markdown`, so appended text renders only
 * the last one. Keep `citations` and the handlers stable between renders.
 */
const CitedMarkdown: React.FC<CitedMarkdownProps> = ({
    content,
    citations,
    onOpenCitation,
    onPreviewCitation,
    isPartial = false,
}) => {
    const blocks = useBlocks(content);
    const context = useMemo(
        () => ({ citations, onOpenCitation, onPreviewCitation }),
        [citations, onOpenCitation, onPreviewCitation],
    );

    return (
        <CitationContext value={context}>
            <View className="gap-2.5">
                {blocks.map((block, index) => (
                    <Markdown key={index} markdownit={markdownParser} renderer={blockRenderer}>
                        {isPartial && index === blocks.length - 1
                            ? closePartialBlock(block)
                            : block}
                    </Markdown>
                ))}
            </View>
        </CitationContext>
    );
};

export default CitedMarkdown;
