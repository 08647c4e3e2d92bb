import React from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/src/components/common/AppText';
import type { IconName } from '@/src/components/common/Icon';
import ListRow from '@/src/components/common/ListRow';

import type { CreditChange } from '../creditHistory';

const REASON_ICONS: Record<CreditChange['reason'], IconName> = {
    answer: 'chatbubble-outline',
    refund: 'arrow-undo-outline',
    purchase: 'card-outline',
    grant: 'gift-outline',
    monthly_reset: 'calendar-outline',
    plan_change: 'swap-vertical-outline',
};
const TIME_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

interface CreditChangeRowProps {
    change: CreditChange;
}

const CreditChangeRow: React.FC<CreditChangeRowProps> = ({
    change: { reason, credits, createdAt },
}) => {
    const { t } = useTranslation('account');

    return (
        <ListRow
            icon={REASON_ICONS[reason]}
            title={t(`history.reason.${reason}`)}
            subtitle={new Date(createdAt).toLocaleString(undefined, TIME_FORMAT)}
            trailing={
                <AppText variant="bodyStrong" color={credits > 0 ? 'success' : 'on-surface'}>
                    {credits > 0 ? '+' : '−'}
                    {Math.abs(credits).toLocaleString()}
                </AppText>
            }
        />
    );
};

export default CreditChangeRow;
