import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from './Card';
import Skeleton from './Skeleton';

interface SkeletonListProps {
    rowCount?: number;
}

const SkeletonList: React.FC<SkeletonListProps> = ({ rowCount = 5 }) => {
    const { t } = useTranslation();

    return (
        <View accessible role="progressbar" aria-label={t('loading')} className="gap-2.5 p-4">
            {Array.from({ length: rowCount }, (_, rowIndex) => (
                <Card key={rowIndex} className="flex-row items-center gap-3 p-3.5">
                    <Skeleton className="h-12 w-11" />
                    <View className="flex-1 gap-2.5">
                        <Skeleton className={`h-3.5 ${rowIndex % 2 === 0 ? 'w-11/12' : 'w-3/4'}`} />
                        <Skeleton className="h-3 w-2/5" />
                    </View>
                </Card>
            ))}
        </View>
    );
};

export default SkeletonList;
