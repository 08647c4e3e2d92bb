import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Draft } from '@/src/api/draftTypes';
import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import { formatListTime } from '@/src/i18n/format';
import { useDraftsStore, useHasUnseenConflict } from '@/src/stores/useDraftsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { formatDraftSize, getDraftTitle, getExcerpt } from '../draftLabels';

interface DraftCardProps {
    draft: Draft;
    isSelected: boolean;
    onPress: (draft: Draft) => void;
}

const DraftCard: React.FC<DraftCardProps> = ({ draft, isSelected, onPress }) => {
    const { t } = useTranslation('drafts');
    const isOnline = useSyncStore((state) => state.isOnline);
    const pendingEdit = useDraftsStore(({ pending }) => pending.get(draft.id));
    const hasConflict = useHasUnseenConflict(draft.id);
    const isUnsynced = pendingEdit && (!isOnline || pendingEdit.errorCode !== null);
    const notice = hasConflict ? t('list.conflict') : isUnsynced && t('list.notSynced');
    const title = getDraftTitle(draft);
    const excerpt = getExcerpt(draft.body);
    const size = formatDraftSize(draft);
    const time = formatListTime(draft.updatedAt);

    return (
        <Card
            isSelected={isSelected}
            accessibilityLabel={[title, size, time, notice].filter(Boolean).join(', ')}
            onPress={() => onPress(draft)}
            className="gap-1 p-3.5"
        >
            <AppText variant="paperTitle" numberOfLines={2}>
                {title}
            </AppText>
            {excerpt !== '' && (
                <AppText variant="quote" color="on-surface-variant" numberOfLines={2}>
                    {excerpt}
                </AppText>
            )}
            <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1">
                <AppText variant="secondary" className="shrink grow">
                    {size}
                </AppText>
                {notice && <Badge label={notice} tone={hasConflict ? 'warning' : 'neutral'} />}
                <AppText variant="secondary">{time}</AppText>
            </View>
        </Card>
    );
};

export default DraftCard;
