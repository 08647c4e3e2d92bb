import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import RetryBanner from '@/src/components/common/RetryBanner';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { getServices } from '@/src/services/registry';
import type { SignInProvider } from '@/src/services/types';
import { reportUnexpectedError } from '@/src/sync/worker';

import { fetchProviders, signInWithProvider } from '../signInRequests';

const ProviderButtons: React.FC = () => {
    const { t } = useTranslation('auth');
    // The build's own providers show at once, and stay if the server cannot be asked.
    const [providers, setProviders] = useState(getServices().platformSignIn.providers);
    const [lastProvider, setLastProvider] = useState<SignInProvider | null>(null);
    const authorize = useAsyncAction((provider: SignInProvider) => {
        setLastProvider(provider);
        return signInWithProvider(provider);
    });

    useEffect(() => {
        fetchProviders().then(setProviders, reportUnexpectedError);
    }, []);

    if (providers.length === 0) {
        return null;
    }
    return (
        <View className="gap-3.5">
            <View className="flex-row items-center gap-3 py-1">
                <View className="h-px flex-1 bg-divider" />
                <AppText variant="secondary">{t('or')}</AppText>
                <View className="h-px flex-1 bg-divider" />
            </View>
            {lastProvider && (
                <RetryBanner error={authorize.error} onRetry={() => authorize.run(lastProvider)} />
            )}
            {providers.map((provider) => (
                <Button
                    key={provider}
                    variant="outlined"
                    icon={`logo-${provider}`}
                    label={t(`continueWith.${provider}`)}
                    isLoading={authorize.isPending && provider === lastProvider}
                    isDisabled={authorize.isPending && provider !== lastProvider}
                    onPress={() => authorize.run(provider)}
                />
            ))}
        </View>
    );
};

export default ProviderButtons;
