import { createId } from '@/src/utils/ids';

export interface SyncedRecord {
    id: string;
    updatedAt: string;
    deletedAt?: string | null;
}

export interface Edit<T> {
    editId: string;
    changes: Partial<T>;
    updatedAt: string;
    /** Set when the server rejected the edit, which is then not sent again until retried. */
    errorCode?: string;
}

/** One storage value. The server's copy and the edits share it, so that a write is atomic. */
export interface Entry<T> {
    id: string;
    serverRecord: T | null;
    /** Oldest first. No two edits change the same field. */
    edits: Edit<T>[];
}

/** Returns the record as the user sees it. An entry without a server copy has a complete edit. */
export const applyEdits = <T extends SyncedRecord>({ serverRecord, edits }: Entry<T>): T | null =>
    edits.reduce(
        (record, { changes, updatedAt }) => ({ ...record, ...changes, updatedAt }) as T,
        serverRecord,
    );

/** Fields that `changes` leaves alone keep their earlier time, and so lose to later remote edits. */
export const appendEdit = <T>(
    entry: Entry<T>,
    changes: Partial<T>,
    updatedAt: string,
): Entry<T> => {
    const remainingEdits = entry.edits.flatMap((edit) => {
        const fields = Object.entries(edit.changes).filter(([field]) => !(field in changes));
        return fields.length > 0
            ? [{ ...edit, changes: Object.fromEntries(fields) as Partial<T> }]
            : [];
    });
    return { ...entry, edits: [...remainingEdits, { editId: createId(), changes, updatedAt }] };
};

export const mapEdits = <T>(entry: Entry<T>, transform: (edit: Edit<T>) => Edit<T>): Entry<T> => ({
    ...entry,
    edits: entry.edits.map(transform),
});

export const filterEdits = <T>(
    entry: Entry<T>,
    predicate: (edit: Edit<T>) => boolean,
): Entry<T> => ({ ...entry, edits: entry.edits.filter(predicate) });
