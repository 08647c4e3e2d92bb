import React, { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import type { DraftVersion } from '@/src/api/draftTypes';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import { showToast } from '@/src/components/toast/showToast';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { formatListTime } from '@/src/i18n/format';
import { translateError } from '@/src/i18n/translateError';
import { markConflictSeen } from '@/src/stores/useDraftsStore';
import { joinLabels } from '@/src/utils/labels';

import { formatDraftSize, getDraftTitle, getExcerpt } from '../draftLabels';
import type { DraftEditor } from '../editor/DraftEditor';
import { useRequest } from '../hooks/useRequest';
import RequestPlaceholder from './RequestPlaceholder';

const SHORT_BODY_LENGTH = 160;

interface VersionsPanelProps {
    editor: DraftEditor;
    onClose: () => void;
}

async function fetchVersions(draftId: string, signal: AbortSignal): Promise<DraftVersion[]> {
    try {
        const options = { path: { draft_id: draftId }, signal };
        const { items } = await requestApi('get', '/drafts/{draft_id}/versions', options);
        await markConflictSeen(draftId);
        return items;
    } catch (error) {
        // The server does not know a draft that has not synced yet.
        if (toApiError(error).code === 'not_found') return [];
        throw error;
    }
}

const VersionsPanel: React.FC<VersionsPanelProps> = ({ editor, onClose }) => {
    const { t } = useTranslation('drafts');
    const { draftId } = editor;
    const request = useRequest(useCallback((signal) => fetchVersions(draftId, signal), [draftId]));
    const [expandedId, setExpandedId] = useState<string | null>(null);

    const restoration = useAsyncAction(async (version: DraftVersion) => {
        const options = { path: { draft_id: draftId }, body: editor.state.content };
        await requestApi('post', '/drafts/{draft_id}/versions', options);
        editor.replaceContent(version);
        onClose();
        showToast({ message: t('versions.restored'), tone: 'success' });
    });

    const renderVersion = (version: DraftVersion) => {
        const isExpanded = version.id === expandedId || version.body.length <= SHORT_BODY_LENGTH;
        return (
            <View key={version.id} className="gap-1.5 rounded-card bg-background p-3.5 pb-2.5">
                <AppText variant="paperTitle">{getDraftTitle(version)}</AppText>
                <AppText variant="secondary">
                    {joinLabels(formatListTime(version.editedAt), formatDraftSize(version))}
                </AppText>
                <AppText variant="quote" selectable numberOfLines={isExpanded ? undefined : 4}>
                    {isExpanded ? version.body : getExcerpt(version.body)}
                </AppText>
                <View className="flex-row flex-wrap justify-end gap-x-2">
                    {!isExpanded && (
                        <Button
                            variant="text"
                            size="compact"
                            label={t('versions.read')}
                            onPress={() => setExpandedId(version.id)}
                        />
                    )}
                    <Button
                        variant="tonal"
                        size="compact"
                        label={t('versions.restore')}
                        isDisabled={restoration.isPending}
                        onPress={() => void restoration.run(version)}
                    />
                </View>
            </View>
        );
    };

    return (
        <>
            {Boolean(restoration.error) && (
                <Banner tone="error" message={translateError(restoration.error)} />
            )}
            {request.value?.map(renderVersion) ?? <RequestPlaceholder request={request} />}
            {request.value?.length === 0 && (
                <Banner icon="time-outline" message={t('versions.empty')} />
            )}
        </>
    );
};

export default VersionsPanel;
