import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Highlight } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import ListRow from '@/src/components/common/ListRow';
import TextField from '@/src/components/common/TextField';

import {
    copyText,
    deleteHighlightWithUndo,
    editHighlight,
    HIGHLIGHT_COLORS,
    MAX_TEXT_LENGTH,
} from '../highlightActions';
import { useDebouncedSave } from '../hooks/useDebouncedSave';
import { formatPage, type PageLabels } from '../pageLabels';
import ColorSwatch from './ColorSwatch';
import HighlightQuote from './HighlightQuote';

interface HighlightEditorProps {
    highlight: Highlight;
    labels: PageLabels;
    isNoteFocused?: boolean;
    onAsk: (text: string) => void;
    onAddToDraft: (highlight: Highlight) => void;
    onDeleted: () => void;
}

/** Saves each change as it is made. The note is local state, so a sync never resets it. */
const HighlightEditor: React.FC<HighlightEditorProps> = ({
    highlight,
    labels,
    isNoteFocused = false,
    onAsk,
    onAddToDraft,
    onDeleted,
}) => {
    const { t } = useTranslation('reader');
    const [note, setNote] = useState(highlight.note ?? '');
    const { scheduleSave, flushSave } = useDebouncedSave();

    const handleChangeNote = (text: string) => {
        setNote(text);
        scheduleSave(() => editHighlight(highlight, { note: text.trim() || null }));
    };

    const handleDelete = () => {
        flushSave();
        onDeleted();
        deleteHighlightWithUndo(highlight.id);
    };

    return (
        <>
            <View className="rounded-card bg-background p-3.5">
                <HighlightQuote highlight={highlight} maxLineCount={4}>
                    <AppText variant="secondary">{formatPage(labels, highlight.page)}</AppText>
                </HighlightQuote>
            </View>
            <View
                role="radiogroup"
                aria-label={t('highlight.colorGroup')}
                className="-my-1 -ml-2 flex-row"
            >
                {HIGHLIGHT_COLORS.map((color) => (
                    <ColorSwatch
                        key={color}
                        color={color}
                        label={t(`colors.${color}`)}
                        isChecked={color === highlight.color}
                        onPress={() => editHighlight(highlight, { color })}
                    />
                ))}
            </View>
            <TextField
                multiline
                autoFocus={isNoteFocused}
                maxLength={MAX_TEXT_LENGTH}
                label={t('highlight.note')}
                placeholder={t('highlight.notePlaceholder')}
                value={note}
                onChangeText={handleChangeNote}
                onBlur={flushSave}
            />
            <View className="-mx-3.5">
                <ListRow
                    icon="copy-outline"
                    title={t('copy')}
                    showChevron={false}
                    onPress={() => copyText(highlight.text)}
                />
                <ListRow
                    icon="sparkles-outline"
                    title={t('askAboutPassage')}
                    showChevron={false}
                    onPress={() => onAsk(highlight.text)}
                />
                {highlight.quads.length > 0 && (
                    <ListRow
                        icon="create-outline"
                        title={t('highlights.addToDraft')}
                        showChevron={false}
                        onPress={() => onAddToDraft({ ...highlight, note: note.trim() })}
                    />
                )}
                <ListRow
                    isDestructive
                    icon="trash-outline"
                    title={t('highlight.delete')}
                    showChevron={false}
                    onPress={handleDelete}
                />
            </View>
        </>
    );
};

export default HighlightEditor;
