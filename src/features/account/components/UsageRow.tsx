import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import ProgressBar from '@/src/components/common/ProgressBar';

interface UsageRowProps {
    label: string;
    value: string;
    /** Draws a bar when given, from 0 to 1. */
    progress?: number;
    isAtLimit?: boolean;
}

const UsageRow: React.FC<UsageRowProps> = ({ label, value, progress, isAtLimit = false }) => (
    <View className="gap-1.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <AppText>{label}</AppText>
            <AppText variant="secondary" color={isAtLimit ? 'error' : undefined}>
                {value}
            </AppText>
        </View>
        {progress !== undefined && (
            <ProgressBar
                progress={progress}
                label={label}
                color={isAtLimit ? 'error' : 'primary'}
            />
        )}
    </View>
);

export default UsageRow;
