import type { Schemas } from '@/src/api/types';
import type { Account } from '../Account';
import { applyBatch, isSuperseded } from '../batches';
import { defineRoute } from '../routing';

const applyHighlightEdit = (account: Account, edit: Schemas['HighlightEdit']) => {
    if (isSuperseded(edit, account.highlights.find(edit.id))) return 'superseded';
    const document = account.documents.get(edit.documentId);
    account.highlights.save({
        id: edit.id,
        userId: account.user.id,
        documentId: document.mergedIntoId ?? document.id,
        fileVersion: edit.fileVersion ?? document.fileVersion,
        page: edit.page,
        quads: edit.quads,
        text: edit.text,
        color: edit.color,
        note: edit.note ?? null,
        createdAt: edit.createdAt ?? edit.updatedAt,
        updatedAt: edit.updatedAt,
        deletedAt: edit.deletedAt ? edit.updatedAt : null,
    });
    return 'applied';
};

export const highlightRoutes = [
    defineRoute('get', '/highlights', ({ account, query }) =>
        account.highlights.listChanges(query.since),
    ),
    defineRoute('put', '/highlights', ({ account, body }) =>
        applyBatch(account, account.highlights, body.items, (edit) =>
            applyHighlightEdit(account, edit),
        ),
    ),
];
