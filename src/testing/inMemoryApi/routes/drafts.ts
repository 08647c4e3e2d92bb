import type { Draft } from '@/src/api/draftTypes';
import type { Account } from '../Account';
import { applyBatch, isSuperseded } from '../batches';
import { defineRoute } from '../routing';

export const getDraftTable = (account: Account) => account.getTable<Draft>('drafts');

export const draftRoutes = [
    defineRoute('get', '/drafts', ({ account, query }) =>
        getDraftTable(account).listChanges(query.since),
    ),
    defineRoute('put', '/drafts', ({ account, body }) => {
        const table = getDraftTable(account);
        return applyBatch(account, table, body.items, (edit) => {
            const stored = table.find(edit.id);
            if (isSuperseded(edit, stored)) return 'superseded';
            table.save({
                ...edit,
                userId: account.user.id,
                deviceId: edit.deviceId ?? null,
                baseUpdatedAt: edit.baseUpdatedAt ?? null,
                conflictAt: stored?.conflictAt ?? null,
                deletedAt: edit.deletedAt ? edit.updatedAt : null,
            });
            return 'applied';
        });
    }),
];
