import type { Account, Table } from './Account';
import { HttpError } from './routing';

type WriteStatus = 'applied' | 'superseded' | 'rejected';

/** Answers a batch `PUT`. `applyEdit` gets a clamped time, and rejects by throwing `HttpError`. */
export const applyBatch = <T extends { id: string }, E extends { id: string; updatedAt: string }>(
    account: Account,
    table: Table<T>,
    edits: E[],
    applyEdit: (edit: E) => Exclude<WriteStatus, 'rejected'>,
) => ({
    results: edits.map((edit) => {
        let status: WriteStatus = 'rejected';
        let error = null;
        try {
            status = applyEdit({ ...edit, updatedAt: account.clampTimestamp(edit.updatedAt) });
        } catch (thrown) {
            if (!(thrown instanceof HttpError)) throw thrown;
            error = { code: thrown.code, message: thrown.message };
        }
        return { id: edit.id, status, error, record: table.find(edit.id) ?? null };
    }),
});

export const isSuperseded = (edit: { updatedAt: string }, record?: { updatedAt: string }) =>
    record !== undefined && edit.updatedAt < record.updatedAt;
