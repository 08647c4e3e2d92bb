import React from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/src/i18n/translateError';

import Banner from './Banner';

interface RetryBannerProps {
    error: unknown;
    onRetry: () => void;
}

/** Renders nothing while there is no `error`. */
const RetryBanner: React.FC<RetryBannerProps> = ({ error, onRetry }) => {
    const { t } = useTranslation();

    return error ? (
        <Banner
            tone="error"
            message={translateError(error)}
            actionLabel={t('retry')}
            onAction={onRetry}
        />
    ) : null;
};

export default RetryBanner;
