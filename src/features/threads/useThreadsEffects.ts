import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getServices } from '@/src/services/registry';
import { attachToUnfinishedAnswers } from '@/src/stores/answerActions';
import { markConnectionLost, useAnswerRunsStore } from '@/src/stores/useAnswerRunsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { subscribeToAnswerRuns } from './answerNotices';

/** Picks up unfinished answers on launch, on return to the foreground and on reconnection. */
export function useThreadsEffects(): void {
    useEffect(() => {
        const { answerProgress } = getServices();
        void answerProgress.endAll();
        const unsubscribeFromRuns = subscribeToAnswerRuns();
        void attachToUnfinishedAnswers();

        const unsubscribeFromNetwork = useSyncStore.subscribe(({ isOnline }, previous) => {
            if (isOnline && !previous.isOnline) {
                void attachToUnfinishedAnswers();
            } else if (!isOnline && previous.isOnline) {
                [...useAnswerRunsStore.getState().runs.keys()].forEach(markConnectionLost);
            }
        });
        // A socket can die unnoticed while the app is suspended.
        const appStateSubscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') {
                void attachToUnfinishedAnswers();
            }
        });

        return () => {
            unsubscribeFromRuns();
            unsubscribeFromNetwork();
            appStateSubscription.remove();
            void answerProgress.endAll();
        };
    }, []);
}
