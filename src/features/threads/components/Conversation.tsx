import * as Haptics from 'expo-haptics';
import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Message, Scope } from '@/src/api/threadTypes';
import IconButton from '@/src/components/common/IconButton';
import RetryBanner from '@/src/components/common/RetryBanner';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';
import { showErrorToast } from '@/src/components/toast/showToast';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { refreshThread, stopAnswer, type Question } from '@/src/stores/answerActions';
import { attachToAnswer, useAnswerRunsStore } from '@/src/stores/useAnswerRunsStore';
import { findOpenClarification, useThreadMessages } from '@/src/stores/useMessagesStore';
import { useThread } from '@/src/stores/useThreadsStore';
import {
    NEW_THREAD_KEY,
    setUnsentQuestion,
    useUnsentQuestion,
} from '@/src/stores/useUnsentQuestionsStore';

import { useQuestionSender } from '../hooks/useQuestionSender';
import { useThreadRefresh } from '../hooks/useThreadRefresh';
import { WHOLE_LIBRARY } from '../scope';
import { showThreadMenu } from '../showThreadMenu';
import Answer from './Answer';
import ClarifyCard from './ClarifyCard';
import Composer from './Composer';
import ComposerNotice from './ComposerNotice';
import ConnectionLostBanner from './ConnectionLostBanner';
import MessageList, { type MessageListHandle } from './MessageList';
import ScopeChips from './ScopeChips';
import SuggestedQuestions from './SuggestedQuestions';
import ThreadPlaceholder from './ThreadPlaceholder';

interface ConversationProps {
    threadId: string;
    /** Whether `threadId` was made up on this device for a first question. */
    isNew: boolean;
    initialScope?: Scope;
    initialQuestion?: string;
    handlers: CitationHandlers;
    onClose: () => void;
}

const Conversation: React.FC<ConversationProps> = ({
    threadId,
    isNew,
    initialScope,
    initialQuestion,
    handlers,
    onClose,
}) => {
    const { t } = useTranslation(['threads', 'common']);
    const thread = useThread(threadId);
    const messages = useThreadMessages(threadId);
    const runningAnswerId = useAnswerRunsStore(({ runs }) => runs.get(threadId)?.answer.id);
    const disconnectedAnswer = useAnswerRunsStore(({ runs }) => {
        const run = runs.get(threadId);
        return run?.isConnectionLost ? run.answer : undefined;
    });
    const { send, pendingQuestion, failure, clearFailure } = useQuestionSender();
    const isBlank = isNew && messages.length === 0;
    const refresh = useThreadRefresh(threadId, !isBlank && !pendingQuestion);
    const refreshControl = usePullToRefresh(() => refreshThread(threadId));
    const listRef = useRef<MessageListHandle>(null);
    const [chosenScope, setChosenScope] = useState(initialScope);
    const textKey = isBlank ? NEW_THREAD_KEY : threadId;
    const text = useUnsentQuestion(textKey);

    useEffect(() => {
        if (initialQuestion) {
            setUnsentQuestion(isNew ? NEW_THREAD_KEY : threadId, initialQuestion);
        }
    }, [initialQuestion, isNew, threadId]);

    const scope = chosenScope ?? thread?.scope ?? WHOLE_LIBRARY;
    const openCard = pendingQuestion ? undefined : findOpenClarification(messages);
    const stoppableMessage = openCard ?? messages.find(({ id }) => id === runningAnswerId);
    const isUnavailable = !isBlank && messages.length === 0;

    const handleSend = async (question: Question) => {
        const isAccepted = await send(question);
        if (isAccepted) {
            setChosenScope(undefined);
        }
        if (isAccepted && question.content === text.trim()) {
            setUnsentQuestion(textKey, '');
        }
    };

    const handleChangeText = (nextText: string) => {
        setUnsentQuestion(textKey, nextText);
        clearFailure();
    };

    const handleStop = async (message: Message) => {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
        await stopAnswer(message).catch(showErrorToast);
    };

    const handleReplyFocus = () => {
        const subscription = Keyboard.addListener('keyboardDidShow', () => {
            subscription.remove();
            listRef.current?.scrollToEnd();
        });
    };

    const renderReply = (message: Message) =>
        message.role === 'clarify' ? (
            <ClarifyCard
                message={message}
                isOpen={message === openCard}
                onReply={(content) =>
                    void handleSend({ threadId, scope, content, replyTo: message.id })
                }
                onReplyFocus={handleReplyFocus}
            />
        ) : (
            <Answer message={message} handlers={handlers} canResume={!runningAnswerId} />
        );

    const renderBody = () => {
        if (isUnavailable) {
            return (
                <ThreadPlaceholder
                    error={refresh.error}
                    onRetry={refresh.retry}
                    onClose={onClose}
                />
            );
        }
        if (isBlank && !pendingQuestion) {
            return (
                <SuggestedQuestions
                    scope={scope}
                    onSelect={(suggestion) => void handleSend({ threadId, ...suggestion })}
                />
            );
        }
        return (
            <MessageList
                ref={listRef}
                messages={messages}
                pendingQuestion={pendingQuestion?.content}
                renderReply={renderReply}
                refreshControl={refreshControl}
            />
        );
    };

    const idlePlaceholder = isBlank ? t('composer.question') : t('composer.followUp');
    const footer = (
        <View className="gap-1">
            {disconnectedAnswer && (
                <ConnectionLostBanner onResume={() => void attachToAnswer(disconnectedAnswer)} />
            )}
            {failure ? (
                <RetryBanner
                    error={failure.error}
                    onRetry={() =>
                        void handleSend({
                            ...failure.question,
                            scope: chosenScope ?? failure.question.scope,
                        })
                    }
                />
            ) : (
                !stoppableMessage && <ComposerNotice scope={scope} />
            )}
            <ScopeChips scope={scope} onChange={setChosenScope} />
            <Composer
                text={pendingQuestion || openCard ? '' : text}
                placeholder={openCard ? t('composer.waitingForReply') : idlePlaceholder}
                isEditable={!pendingQuestion && !openCard}
                onChangeText={handleChangeText}
                onSend={() => void handleSend({ threadId, scope, content: text.trim() })}
                onStop={stoppableMessage && (() => void handleStop(stoppableMessage))}
            />
        </View>
    );

    return (
        <Screen
            header={
                <Header
                    title={thread?.title || (isNew ? t('newQuestion') : t('title'))}
                    onBack={onClose}
                    right={
                        thread?.lastMessageAt && (
                            <IconButton
                                icon="ellipsis-horizontal"
                                label={t('common:more')}
                                onPress={() => showThreadMenu(thread, onClose)}
                            />
                        )
                    }
                />
            }
            footer={!isUnavailable && footer}
        >
            {renderBody()}
        </Screen>
    );
};

export default Conversation;
