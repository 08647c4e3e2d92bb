import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Icon from '@/src/components/common/Icon';
import Spinner from '@/src/components/common/Spinner';

const INDICATORS = {
    done: <Icon name="checkmark-circle" size={17} color="success" />,
    warning: <Icon name="alert-circle-outline" size={17} color="on-secondary-container" />,
};

interface StatusLineProps {
    text: string;
    status: 'busy' | keyof typeof INDICATORS;
}

const StatusLine: React.FC<StatusLineProps> = ({ text, status }) => (
    <View className="min-h-5 flex-row items-center gap-1.5">
        <View aria-hidden className="w-5 items-center">
            {status === 'busy' ? <Spinner /> : INDICATORS[status]}
        </View>
        <AppText variant="secondary" className="flex-1">
            {text}
        </AppText>
    </View>
);

export default StatusLine;
