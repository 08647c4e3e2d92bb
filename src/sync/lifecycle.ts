import { getServices } from '@/src/services/registry';
import { deleteAllRecords, readTables } from './recordStorage';

interface OpenUser {
    id: string;
    abortController: AbortController;
}

type TableLoader = (storedRecords: unknown[]) => void;
type CloseListener = () => void | Promise<void>;

const tableLoaders = new Map<string, TableLoader>();
const closeListeners: CloseListener[] = [];
let openUser: OpenUser | null = null;

/** `load` receives the table's stored records on sign-in, and an empty list on sign-out. */
export const registerTable = (tableName: string, load: TableLoader): void => {
    tableLoaders.set(tableName, load);
};

/** `listener` runs on sign-out and on session expiry. The next sign-in waits for it. */
export const onUserClosed = (listener: CloseListener): void => {
    closeListeners.push(listener);
};

export const getOpenUserId = (): string | null => openUser?.id ?? null;

export const requireUserId = (): string => {
    if (!openUser) throw new Error('requireUserId() was called while signed out');
    return openUser.id;
};

/** Returns a signal that aborts when the user's data is closed, or `null` while signed out. */
export const getUserSignal = (): AbortSignal | null => openUser?.abortController.signal ?? null;

const getUserDirectory = (userId: string): string => `users/${userId}`;

/** Returns a `FileStorage` path inside the directory that sign-out deletes. */
export const getUserFilePath = (relativePath: string): string =>
    `${getUserDirectory(requireUserId())}/${relativePath}`;

export const openUserData = async (userId: string): Promise<void> => {
    const tables = await readTables(userId);
    tableLoaders.forEach((load, tableName) => load(tables.get(tableName) ?? []));
    openUser = { id: userId, abortController: new AbortController() };
};

/** Stops the user's work and empties every table in memory. Stored records remain. */
export const closeUserData = async (): Promise<void> => {
    const closingUser = openUser;
    openUser = null;
    closingUser?.abortController.abort();
    await Promise.all(closeListeners.map((listener) => listener()));
    tableLoaders.forEach((load) => load([]));
};

export const deleteUserData = async (userId: string): Promise<void> => {
    const { files, clearImageCache, notifications } = getServices();
    await Promise.all([
        deleteAllRecords(userId),
        files.deleteDirectory(getUserDirectory(userId)),
        clearImageCache(),
        notifications.dismissAll(),
    ]);
};
