import type { Document, Schemas } from '@/src/api/types';
import type { Account } from '../Account';
import { applyBatch, isSuperseded } from '../batches';
import { buildDocument } from '../builders';
import { defineRoute, type MultipartBody } from '../routing';
import { resolveCollectionIds } from './collections';

const updateDocument = (account: Account, id: string, changes: Partial<Document>): Document =>
    account.documents.update(id, { ...changes, updatedAt: account.getTimestamp() });

const addDocument = (account: Account, values: Partial<Document> & { id: string }): Document =>
    account.documents.find(values.id) ??
    account.documents.save(
        buildDocument({
            userId: account.user.id,
            authors: [],
            year: null,
            processing: 'queued',
            addedAt: account.getTimestamp(),
            updatedAt: account.getTimestamp(),
            ...values,
        }),
    );

/** `fileKey` holds the file's content, which stands in for its hash. */
const uploadDocument = (account: Account, { fields, fileName, content }: MultipartBody): Document =>
    account.documents
        .getAll()
        .find(({ fileKey, deletedAt }) => fileKey === content && !deletedAt) ??
    addDocument(account, {
        id: fields.id,
        source: fields.source as Document['source'],
        title: fields.title ?? fileName.replace(/\.pdf$/, ''),
        fileKey: content,
    });

/** The latest edit wins per field. */
const applyDocumentEdit = (account: Account, edit: Schemas['DocumentEdit']) => {
    const { id, updatedAt, ...fields } = edit;
    const editTimes = account.getTable<{ id: string; updatedAt: string }>('documentEditTimes');
    const winningFields = Object.entries(fields).filter(
        ([field]) => !isSuperseded(edit, editTimes.find(`${id}/${field}`)),
    );
    if (winningFields.length === 0) return 'superseded';

    winningFields.forEach(([field]) => editTimes.save({ id: `${id}/${field}`, updatedAt }));
    const changes: Partial<Document> = Object.fromEntries(winningFields);
    changes.collectionIds &&= resolveCollectionIds(account, changes.collectionIds);
    updateDocument(account, id, changes);
    return 'applied';
};

export const documentRoutes = [
    defineRoute('get', '/documents', ({ account, query }) =>
        account.documents.listChanges(query.since),
    ),
    defineRoute('put', '/documents', ({ account, body }) =>
        applyBatch(account, account.documents, body.items, (edit) =>
            applyDocumentEdit(account, edit),
        ),
    ),
    defineRoute('post', '/documents', ({ account, multipart }) =>
        uploadDocument(account, multipart),
    ),
    defineRoute('post', '/documents/link', ({ account, body: { id, url, source, title } }) =>
        addDocument(account, { id, url, source, title: title ?? url, fileVersion: 0 }),
    ),
    defineRoute('get', '/documents/{document_id}', ({ account, path }) =>
        account.documents.get(path.document_id),
    ),
    defineRoute('delete', '/documents/{document_id}', ({ account, path }) =>
        updateDocument(account, path.document_id, { deletedAt: account.getTimestamp() }),
    ),
    defineRoute('post', '/documents/{document_id}/restore', ({ account, path }) =>
        updateDocument(account, path.document_id, { deletedAt: null }),
    ),
    defineRoute('post', '/documents/{document_id}/retry', ({ account, path }) =>
        updateDocument(account, path.document_id, { processing: 'queued', failureCode: null }),
    ),
    defineRoute('get', '/documents/{document_id}/file', ({ account, path }) => {
        account.documents.get(path.document_id);
        return undefined;
    }),
    defineRoute('put', '/documents/{document_id}/file', ({ account, path, multipart }) =>
        updateDocument(account, path.document_id, {
            fileKey: multipart.content,
            fileVersion: account.documents.get(path.document_id).fileVersion + 1,
            isAbstractOnly: false,
            processing: 'queued',
        }),
    ),
];
