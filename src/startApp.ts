import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import App from '@/src/App';
import { notifyOfFinishedAnswers } from '@/src/features/threads/answerNotices';
import { setServices } from '@/src/services/registry';
import type { AppServices } from '@/src/services/types';
import { runBackgroundSync } from '@/src/stores/useSessionStore';

/**
 * Starts the app on `services`. Call at an entry file's module scope: a background launch runs
 * the registered task without rendering `Root`.
 */
export function startApp(services: AppServices, Root: ComponentType = App): void {
    setServices(services);
    services.backgroundTask.register(async () => {
        await runBackgroundSync();
        await notifyOfFinishedAnswers();
    });
    void SplashScreen.preventAutoHideAsync();
    registerRootComponent(Root);
}
