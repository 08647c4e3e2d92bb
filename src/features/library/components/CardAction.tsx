import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import AppText from '@/src/components/common/AppText';

interface CardActionProps {
    label: string;
    /** The card's title, which tells this button from the same one on other cards. */
    title: string;
    onPress: () => void;
}

/** A text button whose 44 pt target extends into the padding of its `CardStatusRow`. */
const CardAction: React.FC<CardActionProps> = ({ label, title, onPress }) => {
    const { t } = useTranslation('library');

    return (
        <Pressable
            role="button"
            aria-label={t('actions.forItem', { action: label, title })}
            onPress={() => onPress()}
            className="-my-2.5 min-h-11 min-w-11 shrink justify-center active:opacity-50"
        >
            <AppText variant="secondaryStrong" color="primary">
                {label}
            </AppText>
        </Pressable>
    );
};

export default CardAction;
