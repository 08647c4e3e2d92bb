import React from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { showActionMenu } from '@/src/components/alert/dialogs';
import AppText from '@/src/components/common/AppText';
import IconButton from '@/src/components/common/IconButton';
import Header from '@/src/components/headers/Header';
import { showErrorToast } from '@/src/components/toast/showToast';

import { deleteDraftWithUndo } from '../deleteDraftWithUndo';
import { getDraftTitle } from '../draftLabels';
import type { DraftEditor } from '../editor/DraftEditor';
import type { DraftSheet } from './DraftSheets';

const MODES = ['edit', 'preview'] as const;

export type DraftMode = (typeof MODES)[number];

interface DraftHeaderProps {
    editor: DraftEditor;
    mode: DraftMode;
    onChangeMode: (mode: DraftMode) => void;
    onOpenSheet: (sheet: DraftSheet) => void;
    onClose: () => void;
}

const DraftHeader: React.FC<DraftHeaderProps> = ({
    editor,
    mode,
    onChangeMode,
    onOpenSheet,
    onClose,
}) => {
    const { t } = useTranslation(['drafts', 'common']);
    const isEmpty = useStore(editor.store, ({ content }) => content.body === '');

    const handleDelete = async () => {
        await editor.save();
        if (await deleteDraftWithUndo(editor.draftId)) onClose();
    };

    const handleOpenMenu = () => {
        Keyboard.dismiss();
        const redoAction = {
            label: t('editor.redo'),
            icon: 'arrow-redo-outline' as const,
            onPress: () => editor.redo(),
        };
        showActionMenu({
            title: getDraftTitle(editor.state.content),
            actions: [
                ...(editor.state.redoStack.length > 0 ? [redoAction] : []),
                {
                    label: t('check.title'),
                    icon: 'shield-checkmark-outline',
                    onPress: () => onOpenSheet('check'),
                },
                {
                    label: t('versions.title'),
                    icon: 'time-outline',
                    onPress: () => onOpenSheet('versions'),
                },
                {
                    label: t('common:delete'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () => void handleDelete().catch(showErrorToast),
                },
            ],
        });
    };

    const renderTab = (tabMode: DraftMode) => (
        <Pressable
            key={tabMode}
            role="tab"
            aria-selected={tabMode === mode}
            aria-label={t(`editor.${tabMode}`)}
            onPress={() => onChangeMode(tabMode)}
            className="min-h-11 min-w-11 justify-center active:opacity-60"
        >
            <View
                className={`min-h-8 justify-center rounded-full px-3 ${tabMode === mode ? 'bg-primary-container' : ''}`}
            >
                <AppText
                    variant="secondaryStrong"
                    color={tabMode === mode ? 'on-primary-container' : 'on-surface'}
                >
                    {t(`editor.${tabMode}`)}
                </AppText>
            </View>
        </Pressable>
    );

    return (
        <Header
            onBack={onClose}
            center={
                <View role="tablist" className="shrink flex-row flex-wrap justify-center">
                    {MODES.map(renderTab)}
                </View>
            }
            right={
                <>
                    <IconButton
                        icon="copy-outline"
                        label={t('export.title')}
                        isDisabled={isEmpty}
                        onPress={() => onOpenSheet('export')}
                    />
                    <IconButton
                        icon="ellipsis-horizontal"
                        label={t('common:more')}
                        onPress={handleOpenMenu}
                    />
                </>
            }
        />
    );
};

export default DraftHeader;
