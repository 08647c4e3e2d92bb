import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';

interface QuestionBubbleProps {
    content: string;
}

const QuestionBubble: React.FC<QuestionBubbleProps> = ({ content }) => {
    const { t } = useTranslation('threads');

    return (
        <View className="max-w-[86%] self-end rounded-[18px] rounded-br-[4px] bg-primary px-3.5 py-2.5">
            <AppText
                selectable
                role="heading"
                aria-label={t('thread.yourQuestion', { content })}
                variant="control"
                color="on-primary"
            >
                {content}
            </AppText>
        </View>
    );
};

export default QuestionBubble;
