import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, useWindowDimensions, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { TEXT_VARIANTS } from '@/src/components/common/AppText';
import AppTextInput from '@/src/components/common/AppTextInput';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';
import { MAX_DRAFT_TITLE_LENGTH } from '@/src/stores/useDraftsStore';

import type { DraftEditor } from '../editor/DraftEditor';
import BodyInput from './BodyInput';
import ParagraphSources from './ParagraphSources';
import SaveStatus from './SaveStatus';

/** In a lower window, measured in unscaled points, the title gives way to the keyboard. */
const MIN_HEIGHT_WITH_TITLE = 750;

interface EditPaneProps {
    editor: DraftEditor;
    inputRef: React.RefObject<TextInput | null>;
    handlers: CitationHandlers;
    isKeyboardVisible: boolean;
}

const EditPane: React.FC<EditPaneProps> = ({ editor, inputRef, handlers, isKeyboardVisible }) => {
    const { t } = useTranslation('drafts');
    const { height, fontScale } = useWindowDimensions();
    const title = useStore(editor.store, ({ content }) => content.title);
    const [isBodyFocused, setIsBodyFocused] = useState(false);
    const isTitleHidden =
        isKeyboardVisible && isBodyFocused && height / fontScale < MIN_HEIGHT_WITH_TITLE;

    return (
        <View className="w-full max-w-column flex-1 self-center">
            <View className={isTitleHidden ? 'hidden' : 'gap-1 px-5 pt-3'}>
                <View className="min-h-11">
                    {/* An invisible copy of the title sizes its field. */}
                    <Text
                        aria-hidden
                        numberOfLines={3}
                        className={`my-1.5 opacity-0 ${TEXT_VARIANTS.title}`}
                    >
                        {`${title}\u200b`}
                    </Text>
                    <AppTextInput
                        multiline
                        value={title}
                        aria-label={t('editor.title')}
                        placeholder={t('editor.title')}
                        maxLength={MAX_DRAFT_TITLE_LENGTH}
                        returnKeyType="next"
                        submitBehavior="submit"
                        textAlignVertical="top"
                        onSubmitEditing={() => inputRef.current?.focus()}
                        onChangeText={(text) => editor.changeTitle(text)}
                        className={`absolute inset-0 px-0 py-1.5 ${TEXT_VARIANTS.title}`}
                    />
                </View>
                <SaveStatus editor={editor} />
            </View>
            <BodyInput editor={editor} inputRef={inputRef} onFocusChange={setIsBodyFocused} />
            <ParagraphSources editor={editor} handlers={handlers} />
        </View>
    );
};

export default EditPane;
