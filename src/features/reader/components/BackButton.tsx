import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';

interface BackButtonProps {
    page: number;
    onPress: () => void;
    onDismiss: () => void;
}

/** Floats over the pages after a jump, and returns to the position before it. */
const BackButton: React.FC<BackButtonProps> = ({ page, onPress, onDismiss }) => {
    const { t } = useTranslation(['reader', 'common']);

    return (
        <View className="absolute bottom-3 left-3 max-w-[92%] flex-row items-center rounded-[22px] bg-surface shadow-float">
            <Button
                variant="text"
                size="compact"
                icon="arrow-undo"
                label={t('backToPage', { page })}
                className="-mr-3 shrink"
                onPress={onPress}
            />
            <IconButton
                icon="close"
                label={t('common:dismiss')}
                size={18}
                color="on-surface-variant"
                onPress={onDismiss}
            />
        </View>
    );
};

export default BackButton;
