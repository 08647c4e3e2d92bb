import type { Scope } from '@/src/api/threadTypes';
import type { Document } from '@/src/api/types';
import type { IconName } from '@/src/components/common/Icon';
import i18n from '@/src/i18n';
import {
    collectionTable,
    resolveCollectionId,
    useCollectionsStore,
} from '@/src/stores/useCollectionsStore';
import { getDocument, resolveDocumentId, useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { formatSourceLabel } from '@/src/utils/labels';

export const MAX_SCOPE_DOCUMENT_COUNT = 1000;

export const WHOLE_LIBRARY: Scope = {
    wholeLibrary: true,
    documentIds: [],
    collectionId: null,
    web: false,
};

/** An empty `documentIds` gives the whole library. */
export function createDocumentScope(documentIds: string[], web = false): Scope {
    return { wholeLibrary: documentIds.length === 0, documentIds, collectionId: null, web };
}

export function filterDocumentsInScope(documents: Document[], scope: Scope): Document[] {
    if (scope.wholeLibrary) {
        return documents;
    }
    const chosenIds = new Set(scope.documentIds.map(resolveDocumentId));
    const collectionId = scope.collectionId && resolveCollectionId(scope.collectionId);
    return documents.filter(
        ({ id, collectionIds }) =>
            chosenIds.has(id) || (collectionId && collectionIds.includes(collectionId)),
    );
}

function formatScope({ wholeLibrary, collectionId, documentIds }: Scope): string {
    if (wholeLibrary) {
        return i18n.t('threads:scope.wholeLibrary');
    }
    if (collectionId) {
        const collection = collectionTable.get(resolveCollectionId(collectionId));
        return collection?.name ?? i18n.t('threads:scope.removedCollection');
    }
    const document = documentIds.length === 1 ? getDocument(documentIds[0]) : undefined;
    return document
        ? formatSourceLabel(document)
        : i18n.t('threads:scope.papers', { count: documentIds.length });
}

/** Names the library part of `scope`: "Whole library", a collection, "Okafor 2024" or "2 papers". */
export function useScopeLabel(scope: Scope): string {
    // The label depends on both stores.
    useCollectionsStore(() => formatScope(scope));
    return useDocumentsStore(() => formatScope(scope));
}

export function getScopeIcon({ wholeLibrary, collectionId }: Scope): IconName {
    if (wholeLibrary) {
        return 'library-outline';
    }
    return collectionId ? 'folder-outline' : 'document-text-outline';
}
