import { createLocalTable } from '@/src/sync/localTable';
import { reportUnexpectedError } from '@/src/sync/worker';

/** The key of the text typed before a thread exists. Other keys are thread ids. */
export const NEW_THREAD_KEY = 'new';

const unsentQuestionTable = createLocalTable<{ id: string; text: string }>('unsentQuestions');

export const useUnsentQuestion = (key: string): string =>
    unsentQuestionTable.useStore(({ records }) => records.get(key)?.text ?? '');

/** Keeps the composer's text across navigation and restarts. */
export function setUnsentQuestion(key: string, text: string): void {
    const write = text
        ? unsentQuestionTable.save({ id: key, text })
        : unsentQuestionTable.remove(key);
    write.catch(reportUnexpectedError);
}
