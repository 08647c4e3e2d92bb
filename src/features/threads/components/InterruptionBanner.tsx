import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/src/api/ApiError';
import type { Message } from '@/src/api/threadTypes';
import Banner from '@/src/components/common/Banner';
import { showErrorToast } from '@/src/components/toast/showToast';
import { translateError } from '@/src/i18n/translateError';
import { resumeAnswer } from '@/src/stores/answerActions';

import StatusLine from './StatusLine';

interface InterruptionBannerProps {
    /** An answer whose status is `stopped` or `error`. */
    answer: Message;
    canResume: boolean;
}

const InterruptionBanner: React.FC<InterruptionBannerProps> = ({ answer, canResume }) => {
    const { t } = useTranslation(['threads', 'common']);
    const navigation = useNavigation();
    const [isResuming, setIsResuming] = useState(false);
    const hasFailed = answer.status === 'error';

    const handleResume = async () => {
        setIsResuming(true);
        await resumeAnswer(answer).catch((error: unknown) =>
            toApiError(error).code === 'out_of_credits'
                ? navigation.navigate('Paywall', { reason: 'credits' })
                : showErrorToast(error),
        );
        setIsResuming(false);
    };

    if (isResuming) {
        return <StatusLine status="busy" text={t('stages.queued')} />;
    }
    return (
        <Banner
            tone={hasFailed ? 'error' : 'neutral'}
            icon={hasFailed ? 'alert-circle-outline' : 'pause-circle-outline'}
            message={answer.errorCode ? translateError(answer.errorCode) : t('answer.stopped')}
            actionLabel={hasFailed ? t('common:retry') : t('answer.resume')}
            onAction={canResume ? handleResume : undefined}
        />
    );
};

export default InterruptionBanner;
