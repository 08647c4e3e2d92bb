import { useFocusEffect, useNavigation } from '@react-navigation/native';
import React, { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/src/components/common/Banner';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import Skeleton from '@/src/components/common/Skeleton';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { refreshAccount, useAccountStore } from '@/src/stores/useAccountStore';
import { signOut } from '@/src/stores/useSessionStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { reportUnexpectedError } from '@/src/sync/worker';

import BillingSection from '../components/BillingSection';
import ProfileCard from '../components/ProfileCard';
import SettingsSection from '../components/SettingsSection';
import UsageCard from '../components/UsageCard';
import { confirmSignOut } from '../confirmSignOut';
import { resendPurchases, useHasPendingPurchase } from '../purchases';

const AccountScreen: React.FC = () => {
    const { t } = useTranslation(['account', 'common']);
    const navigation = useNavigation();
    const user = useAccountStore((account) => account.user);
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const hasPendingPurchase = useHasPendingPurchase();
    const refreshControl = usePullToRefresh(refreshAccount);

    useFocusEffect(
        useCallback(() => {
            refreshAccount().catch(reportUnexpectedError);
        }, []),
    );

    const handleSignOut = async () => {
        if (await confirmSignOut()) {
            await signOut().catch(showErrorToast);
        }
    };

    return (
        <Screen isScrollable header={<Header title={t('title')} />} refreshControl={refreshControl}>
            {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
            {hasPendingPurchase && (
                <Banner
                    tone="warning"
                    icon="time-outline"
                    message={t('purchases.pending')}
                    actionLabel={t('common:retry')}
                    onAction={() => resendPurchases().catch(showErrorToast)}
                />
            )}
            {user ? (
                <>
                    <ProfileCard user={user} />
                    <UsageCard
                        user={user}
                        onBuyCredits={() => navigation.navigate('Paywall', { reason: 'packs' })}
                        onUpgrade={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
                    />
                </>
            ) : (
                <Skeleton className="h-72" />
            )}
            <BillingSection planExpiresAt={user?.planExpiresAt ?? null} />
            <SettingsSection />
            <ListGroup>
                <ListRow
                    icon="log-out-outline"
                    title={t('signOut.label')}
                    onPress={handleSignOut}
                />
                <ListRow
                    isDestructive
                    icon="trash-outline"
                    title={t('deletion.label')}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </ListGroup>
        </Screen>
    );
};

export default AccountScreen;
