import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import Banner from '@/src/components/common/Banner';
import RetryBanner from '@/src/components/common/RetryBanner';
import { showErrorToast } from '@/src/components/toast/showToast';
import { draftTable, useDraftsStore, useHasUnseenConflict } from '@/src/stores/useDraftsStore';

import type { DraftEditor } from '../editor/DraftEditor';

interface NoticeBannerProps {
    editor: DraftEditor;
    onOpenVersions: () => void;
}

/** Reports a failed save or, failing that, a conflict. */
const NoticeBanner: React.FC<NoticeBannerProps> = ({ editor, onOpenVersions }) => {
    const { t } = useTranslation('drafts');
    const saveError = useStore(editor.store, (state) => state.saveError);
    const rejectionCode = useDraftsStore(({ pending }) => pending.get(editor.draftId)?.errorCode);
    const hasConflict = useHasUnseenConflict(editor.draftId);
    const error = saveError ?? rejectionCode;

    const handleRetry = () =>
        void (saveError ? editor.save() : draftTable.retryRejectedEdits()).catch(showErrorToast);

    if (!error && !hasConflict) {
        return null;
    }
    return (
        <View className="w-full max-w-column self-center px-4 pt-3">
            {error ? (
                <RetryBanner error={error} onRetry={handleRetry} />
            ) : (
                <Banner
                    tone="warning"
                    icon="time-outline"
                    message={t('editor.conflict')}
                    actionLabel={t('editor.viewVersions')}
                    onAction={onOpenVersions}
                />
            )}
        </View>
    );
};

export default NoticeBanner;
