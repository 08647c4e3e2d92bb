import React from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { TEXT_VARIANTS } from '@/src/components/common/AppText';
import AppTextInput from '@/src/components/common/AppTextInput';
import { MAX_DRAFT_BODY_LENGTH } from '@/src/stores/useDraftsStore';

import type { DraftEditor } from '../editor/DraftEditor';

interface BodyInputProps {
    editor: DraftEditor;
    inputRef: React.RefObject<TextInput | null>;
    onFocusChange: (isFocused: boolean) => void;
}

/** Scrolls by itself, so that the platform keeps the cursor in view above the keyboard. */
const BodyInput: React.FC<BodyInputProps> = ({ editor, inputRef, onFocusChange }) => {
    const { t } = useTranslation('drafts');
    const body = useStore(editor.store, ({ content }) => content.body);
    const requestedSelection = useStore(editor.store, (state) => state.requestedSelection);

    return (
        <AppTextInput
            ref={inputRef}
            multiline
            value={body}
            selection={requestedSelection}
            aria-label={t('editor.body')}
            placeholder={t('editor.placeholder')}
            maxLength={MAX_DRAFT_BODY_LENGTH}
            textAlignVertical="top"
            onChangeText={(text) => editor.changeBody(text)}
            onSelectionChange={({ nativeEvent }) => editor.trackSelection(nativeEvent.selection)}
            onFocus={() => onFocusChange(true)}
            onBlur={() => onFocusChange(false)}
            className={`mt-2 flex-1 px-5 py-2 ${TEXT_VARIANTS.reading}`}
        />
    );
};

export default BodyInput;
