import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Spinner from '@/src/components/common/Spinner';
import { translateError } from '@/src/i18n/translateError';

import type { PassageSearch } from '../search/usePassageSearch';

const PassageSearchStatus: React.FC<{ search: PassageSearch }> = ({ search }) => {
    const { t } = useTranslation(['library', 'common']);

    if (search.status === 'offline') {
        return <Banner icon="cloud-offline-outline" message={t('search.offline')} />;
    }
    if (search.status === 'failed') {
        return (
            <Banner
                tone="error"
                message={translateError(search.error)}
                actionLabel={t('common:retry')}
                onAction={search.retry}
            />
        );
    }
    return (
        <View className="min-h-11 flex-row items-center gap-2.5">
            <Spinner label={t('search.searching')} />
            <AppText variant="secondary" aria-hidden className="flex-1">
                {t('search.searching')}
            </AppText>
        </View>
    );
};

export default PassageSearchStatus;
