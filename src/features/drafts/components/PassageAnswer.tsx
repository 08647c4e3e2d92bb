import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '@/src/api/threadTypes';
import type { Citation } from '@/src/api/types';
import Banner from '@/src/components/common/Banner';
import CitedMarkdown from '@/src/components/markdown/CitedMarkdown';
import ConnectionLostBanner from '@/src/features/threads/components/ConnectionLostBanner';
import InterruptionBanner from '@/src/features/threads/components/InterruptionBanner';
import StatusLine from '@/src/features/threads/components/StatusLine';
import { describeSearch } from '@/src/features/threads/describeSearch';
import { attachToAnswer, type AnswerRun } from '@/src/stores/useAnswerRunsStore';
import { joinLabels } from '@/src/utils/labels';

interface PassageAnswerProps {
    answer: Message;
    /** Undefined once the answer has ended. */
    run: AnswerRun | undefined;
    onOpenCitation: (citation: Citation) => void;
}

const PassageAnswer: React.FC<PassageAnswerProps> = ({ answer, run, onOpenCitation }) => {
    const { t } = useTranslation(['drafts', 'threads']);
    const { content, citations, status, search, creditsUsed } = answer;
    const isComplete = status === 'complete';
    const summary = joinLabels(
        search && describeSearch(search, citations),
        creditsUsed > 0 && t('passage.cost', { count: creditsUsed }),
    );

    return (
        <>
            {run && !run.isConnectionLost && (
                <StatusLine status="busy" text={t(`threads:stages.${run.stage}`)} />
            )}
            {!run && summary !== '' && <StatusLine status="done" text={summary} />}
            {isComplete && citations.length === 0 ? (
                <Banner tone="warning" message={t('threads:answer.noSource')} />
            ) : (
                <CitedMarkdown
                    content={content}
                    citations={citations}
                    isPartial={!isComplete}
                    onOpenCitation={onOpenCitation}
                    onPreviewCitation={onOpenCitation}
                />
            )}
            {run?.isConnectionLost && (
                <ConnectionLostBanner onResume={() => void attachToAnswer(answer)} />
            )}
            {!run && !isComplete && <InterruptionBanner answer={answer} canResume />}
        </>
    );
};

export default PassageAnswer;
