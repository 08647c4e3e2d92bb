import { create } from 'zustand';
import type { ApiError } from '@/src/api/ApiError';

export interface SyncState {
    isOnline: boolean;
    isSyncing: boolean;
    /** Whether this device has ever finished a pull for the user, so that empty means empty. */
    hasSynced: boolean;
    /** Why the latest sync failed. */
    error: ApiError | null;
}

export const useSyncStore = create<SyncState>(() => ({
    isOnline: true,
    isSyncing: false,
    hasSynced: false,
    error: null,
}));
