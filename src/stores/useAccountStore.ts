import { create } from 'zustand';
import { requestApi } from '@/src/api/client';
import type { User } from '@/src/api/types';
import { onRemoteChange } from '@/src/sync/engine';
import { getOpenUserId } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';
import { reportUnexpectedError } from '@/src/sync/worker';

const accountTable = createLocalTable<User>('account');

/** The last known account, also available offline. */
export const useAccountStore = create<{ user: User | null }>(() => ({ user: null }));

accountTable.useStore.subscribe(() =>
    useAccountStore.setState({ user: accountTable.getAll()[0] ?? null }),
);

export const setAccount = async (user: User): Promise<void> => {
    if (user.id === getOpenUserId()) await accountTable.save(user);
};

export const refreshAccount = async (): Promise<void> =>
    setAccount(await requestApi('get', '/account'));

// Uploads and deletions change the storage used, and answers change the credits.
onRemoteChange(() => void refreshAccount().catch(reportUnexpectedError));
