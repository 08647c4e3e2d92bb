import * as Haptics from 'expo-haptics';
import React, { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showErrorToast } from '@/src/components/toast/showToast';
import { useThemeColors } from '@/src/theme/useThemeColors';

/** Returns a list's `refreshControl`. A rejection of `refresh` is shown as a toast. */
export function usePullToRefresh(
    refresh: () => Promise<unknown>,
): React.ReactElement<RefreshControlProps> {
    const colors = useThemeColors();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const handleRefresh = async () => {
        setIsRefreshing(true);
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
        await refresh().catch(showErrorToast);
        setIsRefreshing(false);
    };

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
