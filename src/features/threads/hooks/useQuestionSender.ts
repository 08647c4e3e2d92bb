import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { toApiError, type ApiError } from '@/src/api/ApiError';
import { getServices } from '@/src/services/registry';
import { askQuestion, type Question } from '@/src/stores/answerActions';
import { reportUnexpectedError } from '@/src/sync/worker';

interface QuestionSender {
    /** Resolves to whether the server accepted the question. */
    send: (question: Question) => Promise<boolean>;
    /** The question whose request is under way. */
    pendingQuestion: Question | null;
    /** The latest question, if it was not accepted. */
    failure: { question: Question; error: ApiError } | null;
    clearFailure: () => void;
}

/** Sends questions, and opens the paywall when the user has no credits for one. */
export function useQuestionSender(): QuestionSender {
    const navigation = useNavigation();
    const [pendingQuestion, setPendingQuestion] = useState<Question | null>(null);
    const [failure, setFailure] = useState<QuestionSender['failure']>(null);

    const send = async (question: Question) => {
        Keyboard.dismiss();
        setPendingQuestion(question);
        setFailure(null);
        try {
            await askQuestion(question);
            // Asked here, where the user can see why: the answer may finish in the background.
            getServices().notifications.requestPermission().catch(reportUnexpectedError);
            return true;
        } catch (thrown) {
            const error = toApiError(thrown);
            if (error.code === 'out_of_credits') {
                navigation.navigate('Paywall', { reason: 'credits' });
            } else {
                setFailure({ question, error });
            }
            return false;
        } finally {
            setPendingQuestion(null);
        }
    };

    return { send, pendingQuestion, failure, clearFailure: () => setFailure(null) };
}
