import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';

interface ExcerptProps {
    text: string;
    numberOfLines?: number;
}

const Excerpt: React.FC<ExcerptProps> = ({ text, numberOfLines }) => (
    <View className="border-l-[3px] border-primary/30 pl-3">
        <AppText variant="quote" numberOfLines={numberOfLines}>
            {text}
        </AppText>
    </View>
);

export default Excerpt;
