import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/src/components/common/AppText';
import Chip from '@/src/components/common/Chip';
import IconButton from '@/src/components/common/IconButton';
import { showErrorToast } from '@/src/components/toast/showToast';

import type { DraftEditor } from '../editor/DraftEditor';
import type { Format } from '../editor/formatting';

const GLYPHS = { bold: 'B', italic: 'I', heading: 'H' };
/** In a narrower window, measured in unscaled points, the last action is only an icon. */
const MIN_WIDTH_WITH_LABEL = 375;

interface FormatBarProps {
    editor: DraftEditor;
    onFormat: () => void;
    onFindSource: () => void;
    /** When given, it replaces "Find a source" while no text is selected. */
    onInsertPassage?: () => void;
}

const FormatBar: React.FC<FormatBarProps> = ({
    editor,
    onFormat,
    onFindSource,
    onInsertPassage,
}) => {
    const { t } = useTranslation(['drafts', 'common']);
    const { width, fontScale } = useWindowDimensions();
    const canUndo = useStore(editor.store, ({ undoStack }) => undoStack.length > 0);
    const hasSelection = useStore(editor.store, ({ selection }) => selection.start < selection.end);
    const action =
        onInsertPassage && !hasSelection
            ? {
                  icon: 'sparkles' as const,
                  label: t('passage.shortTitle'),
                  onPress: onInsertPassage,
              }
            : { icon: 'search' as const, label: t('findSource.title'), onPress: onFindSource };

    const handleFormat = (format: Format) => {
        try {
            editor.toggleFormat(format);
            onFormat();
        } catch (error) {
            showErrorToast(error);
        }
    };

    const renderGlyphButton = (format: keyof typeof GLYPHS) => (
        <Pressable
            role="button"
            aria-label={t(`editor.${format}`)}
            onPress={() => handleFormat(format)}
            className="min-h-11 w-11 items-center justify-center active:opacity-50"
        >
            <AppText
                aria-hidden
                variant="header"
                maxFontSizeMultiplier={1.4}
                className={format === 'italic' ? '-skew-x-12' : ''}
            >
                {GLYPHS[format]}
            </AppText>
        </Pressable>
    );

    return (
        <View className="-my-1.5 -ml-3.5 flex-row items-center">
            {renderGlyphButton('bold')}
            {renderGlyphButton('italic')}
            {renderGlyphButton('heading')}
            <IconButton icon="list" label={t('editor.list')} onPress={() => handleFormat('list')} />
            <IconButton
                icon="arrow-undo-outline"
                label={t('common:undo')}
                size={22}
                isDisabled={!canUndo}
                onPress={() => editor.undo()}
            />
            <View className="flex-1 flex-row justify-end">
                {width / fontScale < MIN_WIDTH_WITH_LABEL ? (
                    <IconButton color="primary" {...action} />
                ) : (
                    <Chip isSelected {...action} />
                )}
            </View>
        </View>
    );
};

export default FormatBar;
