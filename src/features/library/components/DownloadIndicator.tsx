import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import Icon from '@/src/components/common/Icon';
import type { DownloadState } from '@/src/stores/useDownloadsStore';
import { useThemeColors } from '@/src/theme/useThemeColors';

const SIZE = 18;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 6.5, strokeWidth: 2.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const ICONS = {
    queued: { name: 'arrow-down-circle-outline', color: 'outline' },
    downloaded: { name: 'arrow-down-circle', color: 'success' },
    failed: { name: 'alert-circle', color: 'error' },
} as const;

const DownloadIndicator: React.FC<Pick<DownloadState, 'status' | 'progress'>> = ({
    status,
    progress,
}) => {
    const { t } = useTranslation('library');
    const colors = useThemeColors();

    if (status === 'none') return null;
    return (
        <View accessible role="img" aria-label={t(`download.${status}`)}>
            {status === 'downloading' ? (
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...RING} stroke={colors.divider} />
                    <Circle
                        {...RING}
                        stroke={colors.primary}
                        strokeDasharray={[(progress ?? 0) * CIRCUMFERENCE, CIRCUMFERENCE]}
                        transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
                    />
                </Svg>
            ) : (
                <Icon size={SIZE} {...ICONS[status]} />
            )}
        </View>
    );
};

export default DownloadIndicator;
