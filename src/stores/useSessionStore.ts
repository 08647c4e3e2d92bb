import { create } from 'zustand';
import { requestApi, setCredentials } from '@/src/api/client';
import type { User } from '@/src/api/types';
import { getServices } from '@/src/services/registry';
import { scheduleStartupSync, syncEverything } from '@/src/sync/engine';
import { closeUserData, deleteUserData, openUserData } from '@/src/sync/lifecycle';
import { reportUnexpectedError } from '@/src/sync/worker';
import { setAccount } from './useAccountStore';

const SESSION_KEY = 'session';

interface Session {
    token: string;
    userId: string;
}

export interface SessionState {
    status: 'restoring' | 'signedOut' | 'signedIn';
    userId: string | null;
    /** Whether the server ended the last session. Its unsynced work is still on the device. */
    isExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
    status: 'restoring',
    userId: null,
    isExpired: false,
}));

let lastTransition: Promise<unknown> = Promise.resolve();

/** Runs `transition` after the previous one, so that two users' data is never open at once. */
const runTransition = (transition: () => Promise<void>): Promise<void> => {
    const result = lastTransition.then(transition);
    lastTransition = Promise.allSettled([result]);
    return result;
};

const closeSession = async ({ isExpired }: { isExpired: boolean }): Promise<void> => {
    setCredentials(null);
    useSessionStore.setState({ status: 'signedOut', userId: null, isExpired });
    await closeUserData();
    await getServices().secureStore.deleteItem(SESSION_KEY);
};

const expireSession = (): void => {
    setCredentials(null);
    runTransition(() => closeSession({ isExpired: true })).catch(reportUnexpectedError);
};

const openSession = async ({ token, userId }: Session, user?: User): Promise<void> => {
    await openUserData(userId);
    if (user) await setAccount(user);
    setCredentials({ token, onUnauthorized: expireSession });
    useSessionStore.setState({ status: 'signedIn', userId, isExpired: false });
    scheduleStartupSync();
};

/** Opens the stored session without using the network. Never rejects. */
export const restoreSession = (): Promise<void> =>
    runTransition(async () => {
        if (useSessionStore.getState().status !== 'restoring') return;
        try {
            const storedSession = await getServices().secureStore.getItem(SESSION_KEY);
            if (storedSession) return await openSession(JSON.parse(storedSession) as Session);
        } catch (error) {
            reportUnexpectedError(error);
        }
        useSessionStore.setState({ status: 'signedOut' });
    });

export const signIn = ({ token, user }: { token: string; user: User }): Promise<void> =>
    runTransition(async () => {
        const session: Session = { token, userId: user.id };
        await closeUserData();
        await getServices().secureStore.setItem(SESSION_KEY, JSON.stringify(session));
        await openSession(session, user);
    });

/** Revokes the session if the server is reachable, and deletes the user's data from the device. */
export const signOut = (): Promise<void> => {
    const { userId } = useSessionStore.getState();
    return runTransition(async () => {
        requestApi('post', '/auth/sign-out').catch(reportUnexpectedError);
        await closeSession({ isExpired: false });
        if (userId) await deleteUserData(userId);
    });
};

/** The body of the background task, which may run without any component mounted. */
export const runBackgroundSync = async (): Promise<void> => {
    await restoreSession();
    await syncEverything();
};
