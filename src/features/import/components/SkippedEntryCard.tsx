import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import { joinLabels } from '@/src/utils/labels';

import type { SkippedEntry } from '../importRequests';

/** A warning marks a paper that the library does not have. */
const REASON_TONES = {
    unreadable: 'warning',
    missing_title: 'warning',
    duplicate_in_file: 'neutral',
    already_in_library: 'neutral',
} as const;

const SkippedEntryCard: React.FC<{ entry: SkippedEntry }> = ({ entry }) => {
    const { t } = useTranslation('import');

    return (
        <Card className="gap-1.5 p-3.5">
            <AppText variant="paperTitle" numberOfLines={3}>
                {entry.title ?? t('skipped.untitled')}
            </AppText>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
                <AppText variant="secondary" className="shrink">
                    {joinLabels(t('skipped.line', { line: entry.line }), entry.citationKey)}
                </AppText>
                <Badge
                    label={t(`skipped.reasons.${entry.reason}`)}
                    tone={REASON_TONES[entry.reason]}
                />
            </View>
        </Card>
    );
};

export default SkippedEntryCard;
