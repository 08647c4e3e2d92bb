import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RetryBanner from '@/src/components/common/RetryBanner';
import Skeleton from '@/src/components/common/Skeleton';
import StatusLine from '@/src/features/threads/components/StatusLine';

import type { RequestState } from '../hooks/useRequest';

interface RequestPlaceholderProps {
    request: RequestState<unknown>;
    loadingText?: string;
}

/** What a sheet shows until its request has a value. */
const RequestPlaceholder: React.FC<RequestPlaceholderProps> = ({ request, loadingText }) => {
    const { t } = useTranslation();

    return request.error ? (
        <RetryBanner error={request.error} onRetry={request.retry} />
    ) : (
        <View className="gap-3">
            <StatusLine status="busy" text={loadingText ?? t('loading')} />
            <Skeleton className="h-24 rounded-card" />
            <Skeleton className="h-24 rounded-card" />
        </View>
    );
};

export default RequestPlaceholder;
