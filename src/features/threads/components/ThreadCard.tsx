import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/src/api/threadTypes';
import AppText from '@/src/components/common/AppText';
import Card from '@/src/components/common/Card';
import IconTile from '@/src/components/common/IconTile';
import { formatListTime } from '@/src/i18n/format';
import { useAnswerRunsStore } from '@/src/stores/useAnswerRunsStore';
import { getLastActivityTime } from '@/src/stores/useThreadsStore';

import { getScopeIcon, useScopeLabel } from '../scope';
import { showThreadMenu } from '../showThreadMenu';

interface ThreadCardProps {
    thread: Thread;
    isSelected: boolean;
    onPress: (thread: Thread) => void;
}

/** A long press is a shortcut to the menu in the thread's header. */
const ThreadCard: React.FC<ThreadCardProps> = ({ thread, isSelected, onPress }) => {
    const { t } = useTranslation('threads');
    const scopeLabel = useScopeLabel(thread.scope);
    const isAnswering = useAnswerRunsStore(
        ({ runs }) => runs.get(thread.id)?.isConnectionLost === false,
    );
    const scopeText = thread.scope.web ? t('scope.withWeb', { scope: scopeLabel }) : scopeLabel;
    const subtitle = isAnswering ? t('list.answering') : scopeText;
    const time = formatListTime(getLastActivityTime(thread));

    return (
        <Card
            isSelected={isSelected}
            accessibilityLabel={[thread.title, subtitle, time].join(', ')}
            onPress={() => onPress(thread)}
            onLongPress={() => showThreadMenu(thread)}
            className="flex-row items-center gap-3 p-3.5"
        >
            <IconTile name={getScopeIcon(thread.scope)} />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
                <View className="shrink grow basis-[8rem]">
                    <AppText variant="bodyStrong" numberOfLines={2}>
                        {thread.title}
                    </AppText>
                    <AppText
                        variant="secondary"
                        color={isAnswering ? 'primary' : 'on-surface-variant'}
                        numberOfLines={1}
                    >
                        {subtitle}
                    </AppText>
                </View>
                <AppText variant="secondary">{time}</AppText>
            </View>
        </Card>
    );
};

export default ThreadCard;
