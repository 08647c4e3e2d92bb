import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import Spinner from '@/src/components/common/Spinner';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

interface WaitingRowProps {
    message: string;
    onCancel: () => void;
}

/** Replaces a sheet's main button while its action runs. */
const WaitingRow: React.FC<WaitingRowProps> = ({ message, onCancel }) => {
    const { t } = useTranslation();
    useAnnouncement(message);

    return (
        <>
            <View className="min-h-[50px] flex-row items-center justify-center gap-3">
                <Spinner />
                <AppText color="on-surface-variant" className="shrink">
                    {message}
                </AppText>
            </View>
            <Button variant="tonal" label={t('cancel')} onPress={onCancel} />
        </>
    );
};

export default WaitingRow;
