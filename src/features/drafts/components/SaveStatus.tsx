import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import AppText from '@/src/components/common/AppText';
import Icon, { type IconName } from '@/src/components/common/Icon';
import { useDraftsStore } from '@/src/stores/useDraftsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { joinLabels } from '@/src/utils/labels';

import { formatWordCount } from '../draftLabels';
import type { DraftEditor } from '../editor/DraftEditor';

const ICONS = {
    new: 'create-outline',
    saving: 'cloud-upload-outline',
    saved: 'cloud-done-outline',
    local: 'cloud-offline-outline',
    failed: 'alert-circle-outline',
    rejected: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface SaveStatusProps {
    editor: DraftEditor;
}

/** Counts the words of the saved text, so that a keystroke does not have to. */
const SaveStatus: React.FC<SaveStatusProps> = ({ editor }) => {
    const { t } = useTranslation('drafts');
    const isDirty = useStore(editor.store, (state) => state.isDirty);
    const hasFailed = useStore(editor.store, ({ saveError }) => Boolean(saveError));
    const draft = useDraftsStore(({ records }) => records.get(editor.draftId));
    const pendingEdit = useDraftsStore(({ pending }) => pending.get(editor.draftId));
    const canSync = useSyncStore(({ isOnline, error }) => isOnline && !error);

    const getStatus = (): keyof typeof ICONS => {
        if (hasFailed) return 'failed';
        if (isDirty) return 'saving';
        if (pendingEdit?.errorCode) return 'rejected';
        if (pendingEdit) return canSync ? 'saving' : 'local';
        return draft ? 'saved' : 'new';
    };
    const status = getStatus();

    return (
        <View className="shrink flex-row items-center gap-2">
            <Icon name={ICONS[status]} size={17} color="on-surface-variant" />
            <AppText variant="secondary" className="shrink">
                {joinLabels(t(`status.${status}`), draft && formatWordCount(draft))}
            </AppText>
        </View>
    );
};

export default SaveStatus;
