import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '@/src/api/threadTypes';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';
import CitedMarkdown from '@/src/components/markdown/CitedMarkdown';
import { useAnswerRunsStore } from '@/src/stores/useAnswerRunsStore';

import { describeSearch, listSearchWarnings } from '../describeSearch';
import AnswerFooter from './AnswerFooter';
import InterruptionBanner from './InterruptionBanner';
import StatusLine from './StatusLine';

/** The server's whole reply when it has nothing to cite. The banner shows it instead. */
const NO_SOURCE_CONTENT = 'No supporting source found';

interface AnswerProps {
    message: Message;
    handlers: CitationHandlers;
    /** False while another answer of the thread is streaming. */
    canResume: boolean;
}

/** Subscribes to its own run, so that a delta renders nothing else. */
const Answer: React.FC<AnswerProps> = ({ message, handlers, canResume }) => {
    const { t } = useTranslation('threads');
    const run = useAnswerRunsStore(({ runs }) => {
        const threadRun = runs.get(message.threadId);
        return threadRun?.answer.id === message.id ? threadRun : undefined;
    });
    const answer = run?.answer ?? message;
    const { content, citations, status, search } = answer;
    const isStreaming = status === 'streaming';
    const isComplete = status === 'complete';
    const hasText = !NO_SOURCE_CONTENT.startsWith(content.trim());

    return (
        <View className="gap-2.5">
            {isStreaming && !run?.isConnectionLost && (
                <StatusLine status="busy" text={t(`stages.${run?.stage ?? 'queued'}`)} />
            )}
            {!isStreaming && search && (
                <StatusLine status="done" text={describeSearch(search, citations)} />
            )}
            {search &&
                listSearchWarnings(search).map((warning) => (
                    <StatusLine key={warning} status="warning" text={warning} />
                ))}
            {hasText && (
                <CitedMarkdown
                    content={content}
                    citations={citations}
                    isPartial={!isComplete}
                    {...handlers}
                />
            )}
            {isComplete && citations.length === 0 && (
                <>
                    <Banner tone="warning" message={t('answer.noSource')} />
                    <AppText variant="secondary">{t('answer.noSourceHint')}</AppText>
                </>
            )}
            {isComplete && content.includes('[^?]') && (
                <StatusLine status="warning" text={t('answer.unverifiedHint')} />
            )}
            {!isStreaming && !isComplete && (
                <InterruptionBanner answer={answer} canResume={canResume} />
            )}
            {!isStreaming && (
                <AnswerFooter
                    answer={answer}
                    hasText={hasText}
                    onPreviewCitation={handlers.onPreviewCitation}
                />
            )}
        </View>
    );
};

export default React.memo(Answer);
