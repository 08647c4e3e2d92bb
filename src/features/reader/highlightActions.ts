import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';

import type { HighlightColor, Passage } from '@/pdf-viewer/protocol';
import type { Highlight } from '@/src/api/types';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { announce } from '@/src/hooks/useAnnouncement';
import i18n from '@/src/i18n';
import {
    createHighlight,
    deleteHighlight,
    highlightTable,
    restoreHighlight,
} from '@/src/stores/useHighlightsStore';

import type { PdfFile } from './viewer/pdfFile';

export const HIGHLIGHT_COLORS: HighlightColor[] = ['yellow', 'green', 'blue', 'pink'];
export const DEFAULT_HIGHLIGHT_COLOR: HighlightColor = 'yellow';
/** The server's limits for a highlight's text and note, and for a citation's boxes. */
export const MAX_TEXT_LENGTH = 10_000;
const MAX_QUAD_COUNT = 500;

const showSaveFailure = (): void =>
    showToast({ message: i18n.t('reader:highlight.saveFailed'), tone: 'error' });

/** Creates one highlight per passage. Resolves to the first, or to undefined if saving fails. */
export const highlightPassages = async (
    { documentId, fileVersion }: PdfFile,
    passages: Passage[],
    color: HighlightColor,
): Promise<Highlight | undefined> => {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    try {
        const [firstHighlight] = await Promise.all(
            passages.map(({ page, text, quads }) =>
                createHighlight({
                    documentId,
                    fileVersion,
                    page,
                    color,
                    text: [...text].slice(0, MAX_TEXT_LENGTH).join(''),
                    quads: quads.slice(0, MAX_QUAD_COUNT),
                }),
            ),
        );
        announce(i18n.t('reader:highlight.created'));
        return firstHighlight;
    } catch {
        showSaveFailure();
        return undefined;
    }
};

/** Also brings `highlight` back if another device deleted it during the edit. */
export const editHighlight = (
    highlight: Highlight,
    changes: Partial<Pick<Highlight, 'color' | 'note'>>,
): void => {
    const current = highlightTable.get(highlight.id) ?? highlight;
    restoreHighlight({ ...current, ...changes }).catch(showSaveFailure);
};

export const deleteHighlightWithUndo = (id: string): void => {
    const highlight = highlightTable.get(id);
    if (!highlight) {
        return;
    }
    deleteHighlight(id).catch(showSaveFailure);
    showToast({
        message: i18n.t('reader:highlight.deleted'),
        actionLabel: i18n.t('undo'),
        onAction: () => editHighlight(highlight, {}),
    });
};

export const copyText = (text: string): void =>
    void Clipboard.setStringAsync(text).then(
        () => showToast({ message: i18n.t('reader:copied'), tone: 'success' }),
        showErrorToast,
    );
