import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Icon, { type IconName } from '@/src/components/common/Icon';

const TypeIcon = React.memo(Icon);

interface CardStatusRowProps extends React.PropsWithChildren {
    icon: IconName;
    trailing: React.ReactNode;
    /** Why the upload or the processing failed. */
    errorMessage?: string;
}

/** The bottom of a library card: the type icon, then `children`, which wrap. */
const CardStatusRow: React.FC<CardStatusRowProps> = ({
    icon,
    trailing,
    errorMessage,
    children,
}) => (
    <View className="pl-[76px]">
        {errorMessage !== undefined && (
            <AppText variant="secondary" color="error" className="pr-3 pt-1">
                {errorMessage}
            </AppText>
        )}
        <View className="-mt-1.5 min-h-11 flex-row items-center gap-1.5">
            <TypeIcon name={icon} size={16} color="on-surface-variant" />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-2.5">
                {children}
            </View>
            <View className="flex-row items-center">{trailing}</View>
        </View>
    </View>
);

export default CardStatusRow;
