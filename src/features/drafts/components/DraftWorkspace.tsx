import React, { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import Button from '@/src/components/common/Button';
import Screen from '@/src/components/layout/Screen';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';
import { showToast } from '@/src/components/toast/showToast';

import type { Selection } from '../editor/citedText';
import { getSentenceRange, stripMarkdown } from '../editor/formatting';
import { useDraftEditor } from '../hooks/useDraftEditor';
import DraftHeader, { type DraftMode } from './DraftHeader';
import DraftPreview from './DraftPreview';
import DraftSheets, { type DraftSheet } from './DraftSheets';
import EditPane from './EditPane';
import FormatBar from './FormatBar';
import NoticeBanner from './NoticeBanner';

interface DraftWorkspaceProps {
    draftId: string;
    handlers: CitationHandlers;
    onClose: () => void;
}

const DraftWorkspace: React.FC<DraftWorkspaceProps> = ({ draftId, handlers, onClose }) => {
    const { t } = useTranslation('drafts');
    const editor = useDraftEditor(draftId);
    const inputRef = useRef<TextInput>(null);
    const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
    const [mode, setMode] = useState<DraftMode>('edit');
    const [sheet, setSheet] = useState<DraftSheet | null>(null);
    const isEditing = mode === 'edit';

    const openSheet = (nextSheet: DraftSheet) => {
        Keyboard.dismiss();
        void editor.save();
        setSheet(nextSheet);
    };

    const handleChangeMode = (nextMode: DraftMode) => {
        Keyboard.dismiss();
        setMode(nextMode);
    };

    const handleFindSource = () => {
        const { content, selection } = editor.state;
        const range = getSentenceRange(content.body, selection);
        if (stripMarkdown(content.body.slice(range.start, range.end)) === '') {
            showToast({ message: t('findSource.selectFirst') });
        } else {
            editor.requestSelection(range);
            openSheet('findSource');
        }
    };

    const handleShowRange = (range: Selection) => {
        setSheet(null);
        setMode('edit');
        editor.requestSelection(range);
        requestAnimationFrame(() => inputRef.current?.focus());
    };

    const footer = (
        <View className="gap-2.5">
            {isEditing && (
                <FormatBar
                    editor={editor}
                    onFormat={() => inputRef.current?.focus()}
                    onFindSource={handleFindSource}
                    onInsertPassage={isKeyboardVisible ? () => openSheet('passage') : undefined}
                />
            )}
            {!isKeyboardVisible && (
                <Button
                    icon="sparkles"
                    label={t('passage.title')}
                    onPress={() => openSheet('passage')}
                />
            )}
        </View>
    );

    return (
        <Screen
            background="surface"
            header={
                <DraftHeader
                    editor={editor}
                    mode={mode}
                    onChangeMode={handleChangeMode}
                    onOpenSheet={openSheet}
                    onClose={onClose}
                />
            }
            footer={footer}
        >
            <NoticeBanner editor={editor} onOpenVersions={() => openSheet('versions')} />
            {/* The editor stays mounted, so that it keeps its cursor and scroll position. */}
            <View className={isEditing ? 'flex-1' : 'hidden'}>
                <EditPane
                    editor={editor}
                    inputRef={inputRef}
                    handlers={handlers}
                    isKeyboardVisible={isKeyboardVisible}
                />
            </View>
            {!isEditing && (
                <DraftPreview
                    editor={editor}
                    handlers={handlers}
                    onOpenCheck={() => openSheet('check')}
                />
            )}
            <DraftSheets
                editor={editor}
                sheet={sheet}
                onOpenCitation={handlers.onOpenCitation}
                onShowRange={handleShowRange}
                onClose={() => setSheet(null)}
            />
        </Screen>
    );
};

export default DraftWorkspace;
