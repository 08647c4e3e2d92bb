import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

interface ConnectionLostBannerProps {
    onResume: () => void;
}

const ConnectionLostBanner: React.FC<ConnectionLostBannerProps> = ({ onResume }) => {
    const { t } = useTranslation('threads');
    const label = `${t('answer.connectionLost')}${t('answer.resume')}`;
    useAnnouncement(label);

    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={() => onResume()}
            className="min-h-11 flex-row items-center gap-2.5 rounded-card bg-error-container px-3.5 py-2.5 active:opacity-70"
        >
            <Icon name="cloud-offline-outline" size={20} color="on-error-container" />
            <AppText color="on-error-container" className="flex-1">
                {t('answer.connectionLost')}
                <AppText variant="bodyStrong" color="on-error-container">
                    {t('answer.resume')}
                </AppText>
            </AppText>
        </Pressable>
    );
};

export default ConnectionLostBanner;
