import { AppState } from 'react-native';

import type { Message } from '@/src/api/threadTypes';
import { announce } from '@/src/hooks/useAnnouncement';
import i18n from '@/src/i18n';
import { createThreadLink } from '@/src/navigation/linking';
import { getServices } from '@/src/services/registry';
import type { Unsubscribe } from '@/src/services/types';
import { fetchFinishedAnswers } from '@/src/stores/answerActions';
import { useAnswerRunsStore, type AnswerRun } from '@/src/stores/useAnswerRunsStore';
import { messageTable } from '@/src/stores/useMessagesStore';
import { threadTable } from '@/src/stores/useThreadsStore';
import { reportUnexpectedError } from '@/src/sync/worker';

const MAX_TITLE_LENGTH = 120;

const isQuestion = ({ threadId }: Message) => threadTable.get(threadId)?.purpose === 'question';

function getTitle({ replyTo }: Message): string {
    const question = replyTo ? messageTable.get(replyTo) : undefined;
    return question?.content.slice(0, MAX_TITLE_LENGTH) ?? i18n.t('appName');
}

function describeOutcome({ role, status, content, citations }: Message): string {
    if (role === 'clarify') {
        return i18n.t('threads:outcomes.clarify', { question: content });
    }
    if (status === 'complete') {
        return i18n.t('threads:outcomes.complete', { count: citations.length });
    }
    return i18n.t(status === 'error' ? 'threads:outcomes.error' : 'threads:outcomes.stopped');
}

async function reportOutcome(answer: Message): Promise<void> {
    if (AppState.currentState === 'active') {
        announce(describeOutcome(answer));
    } else if (isQuestion(answer)) {
        await getServices().notifications.show({
            id: answer.id,
            title: getTitle(answer),
            body: describeOutcome(answer),
            deepLink: createThreadLink(answer.threadId),
        });
    }
}

const getVisibleStage = (run: AnswerRun | undefined) =>
    run && !run.isConnectionLost ? run.stage : null;

function handleRunChange(run: AnswerRun | undefined, previousRun: AnswerRun | undefined): void {
    const { answerProgress } = getServices();
    const stage = getVisibleStage(run);
    if (stage !== getVisibleStage(previousRun)) {
        if (run && stage && isQuestion(run.answer)) {
            void answerProgress.show(run.answer.id, {
                title: getTitle(run.answer),
                status: i18n.t(`threads:stages.${stage}`),
                deepLink: createThreadLink(run.answer.threadId),
            });
        } else if (previousRun) {
            void answerProgress.end(previousRun.answer.id);
        }
    }
    const endedAnswer = !run && previousRun && messageTable.get(previousRun.answer.id);
    if (endedAnswer && endedAnswer.status !== 'streaming') {
        reportOutcome(endedAnswer).catch(reportUnexpectedError);
    }
}

/** Mirrors each run's stage, never its deltas, to the system, and reports how the run ends. */
export function subscribeToAnswerRuns(): Unsubscribe {
    return useAnswerRunsStore.subscribe(({ runs }, { runs: previousRuns }) => {
        new Set([...runs.keys(), ...previousRuns.keys()]).forEach((threadId) =>
            handleRunChange(runs.get(threadId), previousRuns.get(threadId)),
        );
    });
}

/** Part of the background task: notifies of answers that finished while the app was not running. */
export async function notifyOfFinishedAnswers(): Promise<void> {
    for (const answer of await fetchFinishedAnswers()) {
        await reportOutcome(answer);
        await getServices().answerProgress.end(answer.id);
    }
}
