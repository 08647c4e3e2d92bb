import { AppState } from 'react-native';
import { getServices } from '@/src/services/registry';
import type { Unsubscribe } from '@/src/services/types';
import { syncEverything } from './engine';
import { useSyncStore } from './useSyncStore';
import { setSchedulingEnabled } from './worker';

/** Syncs on reconnect and on foreground, and enables the poll and backoff timers. */
export const startAutoSync = (): Unsubscribe => {
    setSchedulingEnabled(AppState.currentState !== 'background');

    const unsubscribeFromNetwork = getServices().network.subscribe((isOnline) => {
        useSyncStore.setState({ isOnline });
        if (isOnline) void syncEverything();
    });

    // Entering the background also syncs, to send an edit that is still being debounced.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active' && state !== 'background') return;
        setSchedulingEnabled(state === 'active');
        void syncEverything();
    });

    return () => {
        setSchedulingEnabled(false);
        unsubscribeFromNetwork();
        appStateSubscription.remove();
    };
};
