import * as Haptics from 'expo-haptics';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Citation } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import RetryBanner from '@/src/components/common/RetryBanner';
import Sheet from '@/src/components/layout/Sheet';
import { showErrorToast } from '@/src/components/toast/showToast';
import ClarifyCard from '@/src/features/threads/components/ClarifyCard';
import Composer from '@/src/features/threads/components/Composer';
import ComposerNotice from '@/src/features/threads/components/ComposerNotice';
import ScopeChips from '@/src/features/threads/components/ScopeChips';
import { useQuestionSender } from '@/src/features/threads/hooks/useQuestionSender';
import { WHOLE_LIBRARY } from '@/src/features/threads/scope';
import { announce } from '@/src/hooks/useAnnouncement';
import { stopAnswer } from '@/src/stores/answerActions';
import { useAnswerRunsStore } from '@/src/stores/useAnswerRunsStore';
import { findOpenClarification, useThreadMessages } from '@/src/stores/useMessagesStore';
import { createId } from '@/src/utils/ids';

import { getInsertableText } from '../editor/attribution';
import type { DraftEditor } from '../editor/DraftEditor';
import PassageAnswer from './PassageAnswer';

interface PassageSheetProps {
    editor: DraftEditor;
    isVisible: boolean;
    onOpenCitation: (citation: Citation) => void;
    onClose: () => void;
}

/** Closing the sheet keeps the prompt and the passage. Only Insert and Discard end a passage. */
const PassageSheet: React.FC<PassageSheetProps> = ({
    editor,
    isVisible,
    onOpenCitation,
    onClose,
}) => {
    const { t } = useTranslation(['drafts', 'threads']);
    const [threadId, setThreadId] = useState(createId);
    const [scope, setScope] = useState(WHOLE_LIBRARY);
    const [prompt, setPrompt] = useState('');
    const { send, pendingQuestion, failure, clearFailure } = useQuestionSender();
    const messages = useThreadMessages(threadId);
    const run = useAnswerRunsStore(({ runs }) => runs.get(threadId));
    const reply = run?.answer ?? messages.at(-1);
    const clarification = findOpenClarification(messages);
    const passage = reply && !run ? getInsertableText(reply) : null;

    const handleSend = (content: string, replyTo?: string) =>
        void send({ threadId, scope, content, replyTo, purpose: 'passage' });

    const handleStop = () => {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
        if (reply) stopAnswer(reply).catch(showErrorToast);
    };

    const handleDiscard = () => {
        clearFailure();
        setThreadId(createId());
    };

    const handleInsert = () => {
        try {
            if (passage) editor.insertPassage(passage);
        } catch (error) {
            showErrorToast(error);
            return;
        }
        announce(t('passage.inserted'));
        setPrompt('');
        handleDiscard();
        onClose();
    };

    const renderFooter = () => {
        if (!reply) {
            return (
                <View className="gap-1">
                    {!failure && <ComposerNotice scope={scope} />}
                    <ScopeChips scope={scope} onChange={setScope} />
                    <Composer
                        text={prompt}
                        placeholder={t('passage.prompt')}
                        isEditable={!pendingQuestion}
                        onChangeText={setPrompt}
                        onSend={() => handleSend(prompt.trim())}
                    />
                </View>
            );
        }
        if (run && !run.isConnectionLost) {
            const label = t('threads:composer.stop');
            return <Button variant="tonal" icon="stop" label={label} onPress={handleStop} />;
        }
        return (
            <View className="flex-row flex-wrap gap-2.5">
                <Button
                    variant="tonal"
                    label={t('passage.discard')}
                    className="grow"
                    onPress={handleDiscard}
                />
                {passage && (
                    <Button label={t('passage.insert')} className="grow" onPress={handleInsert} />
                )}
            </View>
        );
    };

    return (
        <Sheet
            isVisible={isVisible}
            title={t('passage.title')}
            footer={renderFooter()}
            onClose={onClose}
        >
            <AppText color="on-surface-variant" numberOfLines={reply ? 2 : undefined}>
                {reply ? prompt : t('passage.hint')}
            </AppText>
            {reply?.role === 'assistant' && (
                <PassageAnswer answer={reply} run={run} onOpenCitation={onOpenCitation} />
            )}
            {clarification && (
                <ClarifyCard
                    message={clarification}
                    isOpen={!pendingQuestion}
                    onReply={(content) => handleSend(content, clarification.id)}
                    onReplyFocus={clearFailure}
                />
            )}
            {failure && (
                <RetryBanner
                    error={failure.error}
                    onRetry={() => void send({ ...failure.question, scope })}
                />
            )}
        </Sheet>
    );
};

export default PassageSheet;
