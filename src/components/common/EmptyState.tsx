import React from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Icon, { type IconName } from './Icon';

interface EmptyStateProps extends React.PropsWithChildren {
    icon?: IconName;
    illustration?: React.ReactNode;
    title: string;
    message?: string;
    actionLabel?: string;
    onAction?: () => void;
    refreshControl?: ScrollViewProps['refreshControl'];
}

/** Fills its parent and scrolls when large text overflows it. */
const EmptyState: React.FC<EmptyStateProps> = ({
    icon,
    illustration,
    title,
    message,
    actionLabel,
    onAction,
    refreshControl,
    children,
}) => (
    <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center justify-center gap-5 px-4 py-8"
    >
        {illustration}
        {icon && (
            <View className="h-20 w-20 items-center justify-center rounded-full bg-primary-container">
                <Icon name={icon} size={36} color="on-primary-container" />
            </View>
        )}
        <View className="w-full max-w-dialog gap-1.5 px-2">
            <AppText variant="title" role="heading" className="text-center">
                {title}
            </AppText>
            {Boolean(message) && (
                <AppText color="on-surface-variant" className="text-center">
                    {message}
                </AppText>
            )}
        </View>
        {actionLabel !== undefined && onAction && (
            <Button label={actionLabel} onPress={onAction} className="min-w-44 max-w-full" />
        )}
        {Boolean(children) && <View className="w-full max-w-column gap-2.5">{children}</View>}
    </ScrollView>
);

export default EmptyState;
