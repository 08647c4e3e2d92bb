import React from 'react';
import { View } from 'react-native';

import AppText from './AppText';

interface SectionTitleProps {
    title: string;
    trailing?: React.ReactNode;
    className?: string;
}

const SectionTitle: React.FC<SectionTitleProps> = ({ title, trailing, className = '' }) => (
    <View className={`flex-row items-center justify-between gap-3 ${className}`}>
        <AppText variant="overline" role="heading" className="shrink">
            {title}
        </AppText>
        {trailing}
    </View>
);

export default SectionTitle;
