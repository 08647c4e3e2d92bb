import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Skeleton from '@/src/components/common/Skeleton';

const ROW_WIDTHS = ['w-2/3', 'w-5/6', 'w-1/2', 'w-3/4', 'w-3/5'];

const PanelSkeleton: React.FC = () => {
    const { t } = useTranslation();

    return (
        <View accessible role="progressbar" aria-label={t('loading')} className="gap-7 py-4">
            {ROW_WIDTHS.map((width) => (
                <Skeleton key={width} className={`h-4 ${width}`} />
            ))}
        </View>
    );
};

export default PanelSkeleton;
