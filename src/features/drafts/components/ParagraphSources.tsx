import React from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import AppText from '@/src/components/common/AppText';
import CitationChip from '@/src/components/markdown/CitationChip';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';

import { listMarkerNumbers } from '../editor/citedText';
import type { DraftEditor, EditorState } from '../editor/DraftEditor';
import { getLineRange } from '../editor/formatting';

interface ParagraphSourcesProps {
    editor: DraftEditor;
    handlers: CitationHandlers;
}

function selectParagraphCitations({ content, selection }: EditorState) {
    const { start, end } = getLineRange(content.body, selection);
    const numbers = new Set(listMarkerNumbers(content.body.slice(start, end)));
    return content.citations.filter(({ n }) => numbers.has(n));
}

/** A text input cannot contain chips, so those of the paragraph at the cursor appear below it. */
const ParagraphSources: React.FC<ParagraphSourcesProps> = ({ editor, handlers }) => {
    const citations = useStore(editor.store, useShallow(selectParagraphCitations));

    if (citations.length === 0) {
        return null;
    }
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            className="shrink-0 grow-0"
            contentContainerClassName="min-h-11 items-center gap-4 px-[18px]"
        >
            {citations.map((citation) => (
                <View key={citation.n} className="flex-row items-center gap-1.5">
                    <CitationChip citation={citation} {...handlers} />
                    <AppText variant="secondary">{citation.sourceLabel}</AppText>
                </View>
            ))}
        </ScrollView>
    );
};

export default ParagraphSources;
