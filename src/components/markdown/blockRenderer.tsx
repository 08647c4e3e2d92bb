import React from 'react';
import { ScrollView, View } from 'react-native';
import {
    AstRenderer,
    renderRules,
    type RenderFunction,
    type RenderRules,
} from 'react-native-markdown-display';

import AppText, { type TextVariant } from '@/src/components/common/AppText';

import Formula from './Formula';
import { flattenInlineNodes, getSpokenText } from './inlineSegments';
import InlineText from './InlineText';
import MarkdownTable from './MarkdownTable';
import QuoteCard from './QuoteCard';

// Every key is `node.index`. The library's `node.key` is new on each parse and would remount.

const renderNothing = () => null;

const renderStack: RenderFunction = (node, children) => (
    <View key={node.index} className="gap-2">
        {children}
    </View>
);

const createHeadingRule = (variant: TextVariant): RenderFunction =>
    function renderHeading(node) {
        return (
            <InlineText key={node.index} nodes={node.children} variant={variant} role="heading" />
        );
    };

const renderCode: RenderFunction = (node) => (
    <ScrollView
        key={node.index}
        horizontal
        tabIndex={0}
        className="grow-0 rounded-control bg-surface-variant"
        contentContainerClassName="p-3"
    >
        <AppText selectable>{node.content.trimEnd()}</AppText>
    </ScrollView>
);

const renderBlock: RenderFunction = ({ children: [firstNode, secondNode] }, children) =>
    firstNode?.type === 'heading4' && secondNode?.type === 'blockquote' ? (
        <QuoteCard heading={getSpokenText(flattenInlineNodes(firstNode.children))}>
            {children.slice(1)}
        </QuoteCard>
    ) : (
        <>{children}</>
    );

const renderListItem: RenderFunction = (node, children, [list]) => (
    <View key={node.index} className="flex-row gap-2">
        <AppText variant="reading" color="on-surface-variant" className="min-w-4 text-right">
            {list.type === 'ordered_list'
                ? `${Number(list.attributes.start ?? 1) + node.index}.`
                : '•'}
        </AppText>
        <View className="flex-1 gap-2">{children}</View>
    </View>
);

const rules: RenderRules = {
    // Inline nodes and table parts are drawn by the rule of their container.
    ...Object.fromEntries(Object.keys(renderRules).map((type) => [type, renderNothing])),
    citation: renderNothing,
    math: renderNothing,

    body: renderBlock,
    paragraph: renderStack,
    bullet_list: renderStack,
    ordered_list: renderStack,
    list_item: renderListItem,
    heading1: createHeadingRule('title'),
    heading2: createHeadingRule('subtitle'),
    heading3: createHeadingRule('subtitle'),
    heading4: createHeadingRule('paperTitle'),
    heading5: createHeadingRule('paperTitle'),
    heading6: createHeadingRule('paperTitle'),
    code_block: renderCode,
    fence: renderCode,
    textgroup: (node) => <InlineText key={node.index} nodes={node.children} />,
    blocklink: (node) => <InlineText key={node.index} nodes={node.children} />,
    table: (node) => <MarkdownTable key={node.index} node={node} />,
    math_block: (node) => <Formula key={node.index} tex={node.content} isDisplay />,
    hr: (node) => <View key={node.index} className="my-2 h-px bg-divider" />,
    blockquote: (node, children) => (
        <View key={node.index} className="gap-2 border-l-[3px] border-primary/20 pl-3">
            {children}
        </View>
    ),
};

export const blockRenderer = new AstRenderer(rules, {});
