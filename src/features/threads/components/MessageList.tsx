import React, { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import type { Message } from '@/src/api/threadTypes';
import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';

import QuestionBubble from './QuestionBubble';
import StatusLine from './StatusLine';

const TURNS_PER_PAGE = 10;
/** The scroll-to-end button appears when more than this is below the viewport. */
const END_DISTANCE = 160;

export interface MessageListHandle {
    scrollToEnd: () => void;
}

interface MessageListProps {
    ref: React.Ref<MessageListHandle>;
    messages: Message[];
    /** The text of a question that the server has not accepted yet. */
    pendingQuestion?: string;
    renderReply: (message: Message) => React.ReactNode;
    refreshControl: ScrollViewProps['refreshControl'];
}

/** A turn is a question and the reply to it. */
function groupIntoTurns(messages: Message[]): { question: string; reply?: Message }[] {
    return messages.flatMap((message, index) => {
        const next = messages.at(index + 1);
        const reply = next?.role === 'user' ? undefined : next;
        return message.role === 'user' ? [{ question: message.content, reply }] : [];
    });
}

/**
 * Scrolls a new question to the top once, and lets its answer grow below it. It never follows the
 * stream, so text does not move while it is being read.
 */
const MessageList: React.FC<MessageListProps> = ({
    ref,
    messages,
    pendingQuestion,
    renderReply,
    refreshControl,
}) => {
    const { t } = useTranslation('threads');
    const animated = !useReducedMotion();
    const scrollViewRef = useRef<ScrollView>(null);
    const scrollState = useRef({ offset: 0, contentHeight: 0, scrolledTurnIndex: -1 });
    const [viewportHeight, setViewportHeight] = useState(0);
    const [lastTurn, setLastTurn] = useState<{ index: number; y: number } | null>(null);
    const [isFarFromEnd, setIsFarFromEnd] = useState(false);

    const turns = groupIntoTurns(messages);
    // The accepted question reaches `messages` one render before `pendingQuestion` is cleared.
    if (pendingQuestion !== undefined && pendingQuestion !== turns.at(-1)?.question) {
        turns.push({ question: pendingQuestion });
    }
    const [firstTurnIndex, setFirstTurnIndex] = useState(
        Math.max(0, turns.length - TURNS_PER_PAGE),
    );

    const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated });
    useImperativeHandle(ref, () => ({ scrollToEnd }));

    const updateScrollState = (changes: Partial<typeof scrollState.current>) => {
        const { offset, contentHeight } = Object.assign(scrollState.current, changes);
        setIsFarFromEnd(contentHeight - offset - viewportHeight > END_DISTANCE);
    };

    // Waits for the viewport's height, which gives the last turn the room to reach the top.
    useEffect(() => {
        if (!lastTurn || viewportHeight === 0) {
            return;
        }
        const { scrolledTurnIndex } = scrollState.current;
        scrollState.current.scrolledTurnIndex = lastTurn.index;
        if (lastTurn.index > scrolledTurnIndex) {
            scrollViewRef.current?.scrollTo({
                y: lastTurn.y,
                animated: animated && scrolledTurnIndex >= 0,
            });
        }
    }, [animated, lastTurn, viewportHeight]);

    const renderTurn = ({ question, reply }: (typeof turns)[number], turnIndex: number) => {
        const isLast = turnIndex === turns.length - 1;
        return (
            <View
                key={turnIndex}
                className="w-full max-w-column gap-3 self-center px-4 pb-2 pt-4"
                style={isLast && { minHeight: viewportHeight }}
                onLayout={({ nativeEvent }) =>
                    isLast &&
                    lastTurn?.index !== turnIndex &&
                    setLastTurn({ index: turnIndex, y: nativeEvent.layout.y })
                }
            >
                <QuestionBubble content={question} />
                {reply
                    ? renderReply(reply)
                    : isLast && <StatusLine status="busy" text={t('stages.sending')} />}
            </View>
        );
    };

    return (
        <View
            className="flex-1"
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        >
            <ScrollView
                ref={scrollViewRef}
                tabIndex={0}
                refreshControl={refreshControl}
                keyboardDismissMode="interactive"
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={100}
                onScroll={({ nativeEvent }) =>
                    updateScrollState({ offset: nativeEvent.contentOffset.y })
                }
                onContentSizeChange={(_, contentHeight) => updateScrollState({ contentHeight })}
            >
                {firstTurnIndex > 0 && (
                    <Button
                        label={t('thread.showEarlier')}
                        variant="text"
                        onPress={() =>
                            setFirstTurnIndex(Math.max(0, firstTurnIndex - TURNS_PER_PAGE))
                        }
                    />
                )}
                {turns.map(renderTurn).slice(firstTurnIndex)}
            </ScrollView>
            {isFarFromEnd && (
                <View className="absolute bottom-3 right-4 rounded-full border border-divider bg-surface shadow-float">
                    <IconButton
                        icon="arrow-down"
                        label={t('thread.scrollToEnd')}
                        size={20}
                        onPress={scrollToEnd}
                    />
                </View>
            )}
        </View>
    );
};

export default MessageList;
