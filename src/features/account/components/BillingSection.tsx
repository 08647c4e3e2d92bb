import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import Spinner from '@/src/components/common/Spinner';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { formatLongDate } from '@/src/i18n/format';
import { getServices } from '@/src/services/registry';

import { restoreWithFeedback, showPurchaseError } from '../purchaseFeedback';

interface BillingSectionProps {
    planExpiresAt: string | null;
}

const BillingSection: React.FC<BillingSectionProps> = ({ planExpiresAt }) => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const restore = useAsyncAction(restoreWithFeedback);

    return (
        <ListGroup>
            <ListRow
                icon="time-outline"
                title={t('history.title')}
                onPress={() => navigation.navigate('CreditHistory')}
            />
            <ListRow
                icon="card-outline"
                title={t('manageSubscription')}
                subtitle={
                    planExpiresAt
                        ? t('proUntil', { date: formatLongDate(planExpiresAt) })
                        : undefined
                }
                onPress={() => getServices().billing.manage().catch(showPurchaseError)}
            />
            <ListRow
                icon="refresh-outline"
                title={t('purchases.restore')}
                trailing={restore.isPending && <Spinner />}
                onPress={restore.isPending ? undefined : restore.run}
            />
        </ListGroup>
    );
};

export default BillingSection;
