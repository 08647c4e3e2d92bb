import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestApi } from '@/src/api/client';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import ChoiceRow from '@/src/components/common/ChoiceRow';
import RetryBanner from '@/src/components/common/RetryBanner';
import SheetScreen from '@/src/components/layout/SheetScreen';
import { showToast } from '@/src/components/toast/showToast';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useAccountStore } from '@/src/stores/useAccountStore';
import { signOut } from '@/src/stores/useSessionStore';

import IconList from '../components/IconList';

const DeleteAccountScreen: React.FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const user = useAccountStore((account) => account.user);
    const [isAcknowledged, setIsAcknowledged] = useState(false);

    const deletion = useAsyncAction(async () => {
        await requestApi('delete', '/account');
        await signOut();
        showToast({ message: t('deletion.done') });
    });

    if (!user) {
        return null;
    }
    const footer = (
        <>
            <RetryBanner error={deletion.error} onRetry={deletion.run} />
            <Button
                variant="destructive"
                label={t('deletion.label')}
                isDisabled={!isAcknowledged}
                isLoading={deletion.isPending}
                onPress={deletion.run}
            />
            <Button
                variant="text"
                label={t('deletion.exportFirst')}
                isDisabled={deletion.isPending}
                onPress={() => navigation.navigate('ExportLibrary')}
            />
        </>
    );

    return (
        <SheetScreen title={t('deletion.title')} onClose={navigation.goBack} footer={footer}>
            <AppText color="on-surface-variant">
                {t('deletion.message', { email: user.email })}
            </AppText>
            <IconList
                color="error"
                items={[
                    { icon: 'document-text-outline', text: t('deletion.papers') },
                    { icon: 'chatbubbles-outline', text: t('deletion.writing') },
                    { icon: 'wallet-outline', text: t('deletion.credits') },
                ]}
            />
            {user.plan === 'pro' && <Banner tone="warning" message={t('deletion.subscription')} />}
            <ChoiceRow
                role="checkbox"
                title={t('deletion.acknowledge')}
                isChecked={isAcknowledged}
                onPress={() => setIsAcknowledged(!isAcknowledged)}
            />
        </SheetScreen>
    );
};

export default DeleteAccountScreen;
