import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Skeleton from '@/src/components/common/Skeleton';

const PARAGRAPH_LINE_COUNTS = [5, 7, 4, 6];

const PageSkeleton: React.FC = () => {
    const { t } = useTranslation('reader');

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('opening')}
            className="flex-1 overflow-hidden bg-background p-1.5"
        >
            <View className="gap-6 bg-surface px-8 py-10">
                <Skeleton className="h-4 w-3/4 self-center" />
                {PARAGRAPH_LINE_COUNTS.map((lineCount) => (
                    <View key={lineCount} className="gap-2.5">
                        {Array.from({ length: lineCount }, (_, index) => (
                            <Skeleton
                                key={index}
                                className={index === lineCount - 1 ? 'h-2 w-2/3' : 'h-2'}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </View>
    );
};

export default PageSkeleton;
