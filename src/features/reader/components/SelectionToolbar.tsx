import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HighlightColor, TextSelection } from '@/pdf-viewer/protocol';
import IconButton from '@/src/components/common/IconButton';

import { HIGHLIGHT_COLORS } from '../highlightActions';
import ColorSwatch from './ColorSwatch';

const TOOLBAR_HEIGHT = 48;
/** Leaves the system's selection handles free. */
const HANDLE_CLEARANCE = 26;
const EDGE_MARGIN = 8;

/** Below the selection, or else above it, or else at the bottom of the viewport. */
export const getToolbarTop = ({ top, bottom }: TextSelection, viewportHeight: number): number => {
    const maxTop = viewportHeight - TOOLBAR_HEIGHT - EDGE_MARGIN;
    const topBelow = bottom + HANDLE_CLEARANCE;
    const topAbove = top - HANDLE_CLEARANCE - TOOLBAR_HEIGHT;
    if (topBelow <= maxTop) {
        return topBelow;
    }
    return topAbove >= EDGE_MARGIN ? topAbove : maxTop;
};

interface SelectionToolbarProps {
    selection: TextSelection;
    viewportHeight: number;
    onHighlight: (color: HighlightColor) => void;
    onAddNote: () => void;
    onCopy: () => void;
    onAsk: () => void;
}

const SelectionToolbar: React.FC<SelectionToolbarProps> = ({
    selection,
    viewportHeight,
    onHighlight,
    onAddNote,
    onCopy,
    onAsk,
}) => {
    const { t } = useTranslation('reader');

    return (
        <View
            role="toolbar"
            aria-label={t('highlight.toolbar')}
            className="absolute h-12 flex-row items-center self-center rounded-full bg-surface px-0.5 shadow-float"
            style={{ top: getToolbarTop(selection, viewportHeight) }}
        >
            {HIGHLIGHT_COLORS.map((color) => (
                <ColorSwatch
                    key={color}
                    color={color}
                    label={t('highlight.create', { color: t(`colors.${color}`) })}
                    onPress={() => onHighlight(color)}
                />
            ))}
            <View className="h-6 w-px bg-divider" />
            <IconButton
                icon="chatbox-outline"
                size={22}
                label={t('highlight.addNote')}
                onPress={onAddNote}
            />
            <IconButton icon="copy-outline" size={22} label={t('copy')} onPress={onCopy} />
            <IconButton
                icon="sparkles-outline"
                size={22}
                label={t('askAboutPassage')}
                onPress={onAsk}
            />
        </View>
    );
};

export default SelectionToolbar;
