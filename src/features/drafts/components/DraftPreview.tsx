import React, { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/src/components/common/AppText';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';
import CitedMarkdown from '@/src/components/markdown/CitedMarkdown';
import { splitBlocks } from '@/src/components/markdown/splitBlocks';

import { getDraftTitle } from '../draftLabels';
import { listMarkerNumbers } from '../editor/citedText';
import type { DraftEditor } from '../editor/DraftEditor';
import CheckBadge from './CheckBadge';
import ReferenceList from './ReferenceList';
import SaveStatus from './SaveStatus';

interface DraftPreviewProps {
    editor: DraftEditor;
    handlers: CitationHandlers;
    onOpenCheck: () => void;
}

/** Renders only the blocks near the screen, since a draft can be far longer than an answer. */
const DraftPreview: React.FC<DraftPreviewProps> = ({ editor, handlers, onOpenCheck }) => {
    const { t } = useTranslation('drafts');
    const content = useStore(editor.store, (state) => state.content);
    const { body, citations } = content;
    const blocks = useMemo(() => splitBlocks(body).filter((block) => block.trim()), [body]);

    const header = (
        <View>
            <AppText variant="title" role="heading" className="pt-1.5">
                {getDraftTitle(content)}
            </AppText>
            <View className="-mb-1.5 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
                <SaveStatus editor={editor} />
                {listMarkerNumbers(body).length > 0 && (
                    <CheckBadge content={content} onPress={onOpenCheck} />
                )}
            </View>
        </View>
    );

    return (
        <FlatList
            data={blocks}
            extraData={citations}
            windowSize={7}
            tabIndex={0}
            keyExtractor={(_, index) => String(index)}
            contentContainerClassName="w-full max-w-column gap-2.5 self-center px-5 pb-6 pt-3"
            ListHeaderComponent={header}
            ListEmptyComponent={
                <AppText variant="reading" color="on-surface-variant">
                    {t('editor.emptyPreview')}
                </AppText>
            }
            ListFooterComponent={
                citations.length > 0 ? (
                    <ReferenceList draftId={editor.draftId} citations={citations} />
                ) : null
            }
            renderItem={({ item }) => (
                <CitedMarkdown content={item} citations={citations} {...handlers} />
            )}
        />
    );
};

export default DraftPreview;
