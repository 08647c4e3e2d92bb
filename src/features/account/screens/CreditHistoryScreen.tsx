import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/src/components/common/AppText';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import ListGroup from '@/src/components/common/ListGroup';
import OfflineState from '@/src/components/common/OfflineState';
import SkeletonList from '@/src/components/common/SkeletonList';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { translateError } from '@/src/i18n/translateError';
import { useSyncStore } from '@/src/sync/useSyncStore';

import CreditChangeRow from '../components/CreditChangeRow';
import { fetchCreditChanges } from '../creditHistory';
import { useLoadedValue } from '../useLoadedValue';

const CreditHistoryScreen: React.FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const { value: changes, error, retry, refresh } = useLoadedValue(fetchCreditChanges);
    const refreshControl = usePullToRefresh(refresh);
    const header = <Header title={t('history.title')} onBack={navigation.goBack} />;

    const renderPlaceholder = () => {
        if (changes) {
            return (
                <EmptyState
                    icon="time-outline"
                    title={t('history.emptyTitle')}
                    message={t('history.emptyMessage')}
                    actionLabel={t('history.askQuestion')}
                    onAction={() => navigation.navigate('Tabs', { screen: 'Ask' }, { pop: true })}
                    refreshControl={refreshControl}
                />
            );
        }
        if (!error) {
            return <SkeletonList />;
        }
        return isOnline ? (
            <ErrorState message={translateError(error)} onRetry={retry} />
        ) : (
            <OfflineState onRetry={retry} />
        );
    };

    if (!changes?.length) {
        return <Screen header={header}>{renderPlaceholder()}</Screen>;
    }
    return (
        <Screen isScrollable header={header} refreshControl={refreshControl}>
            <ListGroup>
                {changes.map((change) => (
                    <CreditChangeRow key={change.id} change={change} />
                ))}
            </ListGroup>
            <AppText variant="secondary" className="px-1">
                {t('history.footnote')}
            </AppText>
        </Screen>
    );
};

export default CreditHistoryScreen;
