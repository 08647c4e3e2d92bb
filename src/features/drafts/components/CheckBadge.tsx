import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { DraftContent } from '@/src/api/draftTypes';
import Badge from '@/src/components/common/Badge';
import { trackPress } from '@/src/hooks/useFocusReturn';

import { useCitationReport } from '../hooks/useCitationReport';

interface CheckBadgeProps {
    content: DraftContent;
    onPress: () => void;
}

/** Checks `content`, and shows the outcome. */
const CheckBadge: React.FC<CheckBadgeProps> = ({ content, onPress }) => {
    const { t } = useTranslation('drafts');
    const report = useCitationReport(content).value;

    const getBadge = (): React.ComponentProps<typeof Badge> => {
        if (!report) return { label: t('check.title'), icon: 'shield-checkmark-outline' };
        const { issues, citationCount } = report;
        return issues.length > 0
            ? {
                  label: t('check.issueCount', { count: issues.length }),
                  tone: 'warning',
                  icon: 'alert-circle-outline',
              }
            : {
                  label: t('check.checked', { count: citationCount }),
                  tone: 'success',
                  icon: 'checkmark',
              };
    };
    const badge = getBadge();

    return (
        <Pressable
            role="button"
            aria-label={badge.label}
            onPress={trackPress(onPress)}
            className="min-h-11 max-w-full justify-center active:opacity-60"
        >
            <Badge {...badge} />
        </Pressable>
    );
};

export default CheckBadge;
