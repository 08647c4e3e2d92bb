import type { Schemas } from '@/src/api/types';
import type { Account } from '../Account';
import { applyBatch, isSuperseded } from '../batches';
import { defineRoute, HttpError } from '../routing';

/** Follows merges, and drops the ids of unknown and deleted collections. */
export const resolveCollectionIds = ({ collections }: Account, ids: string[]): string[] => {
    const targetIds = ids.map((id) => collections.find(id)?.mergedIntoId ?? id);
    return [...new Set(targetIds)].filter((id) => collections.find(id)?.deletedAt === null);
};

const applyCollectionEdit = (account: Account, edit: Schemas['CollectionEdit']) => {
    const { collections, documents } = account;
    const existing = collections.find(edit.id);
    if (isSuperseded(edit, existing) || existing?.mergedIntoId) return 'superseded';

    const duplicate = collections
        .getAll()
        .filter(({ id, deletedAt }) => id !== edit.id && !deletedAt && !edit.deletedAt)
        .find(({ name }) => name.toLowerCase() === edit.name.toLowerCase());
    if (duplicate && existing) throw new HttpError(409, 'collection_name_taken');

    collections.save({
        id: edit.id,
        userId: account.user.id,
        name: edit.name,
        mergedIntoId: duplicate?.id ?? null,
        createdAt: existing?.createdAt ?? account.getTimestamp(),
        updatedAt: edit.updatedAt,
        deletedAt: edit.deletedAt || duplicate ? edit.updatedAt : null,
    });
    for (const { id, collectionIds } of edit.deletedAt ? documents.getAll() : []) {
        if (collectionIds.includes(edit.id)) {
            documents.update(id, { collectionIds: resolveCollectionIds(account, collectionIds) });
        }
    }
    return 'applied';
};

export const collectionRoutes = [
    defineRoute('get', '/collections', ({ account, query }) =>
        account.collections.listChanges(query.since),
    ),
    defineRoute('put', '/collections', ({ account, body }) =>
        applyBatch(account, account.collections, body.items, (edit) =>
            applyCollectionEdit(account, edit),
        ),
    ),
];
