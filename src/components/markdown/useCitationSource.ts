import type { Citation, Document } from '@/src/api/types';
import { useDocument, useIsDocumentRemoved } from '@/src/stores/useDocumentsStore';

interface CitationSource {
    document: Document | undefined;
    isRemoved: boolean;
    isRetracted: boolean;
}

/** Returns the current state of the cited paper. A web citation has none. */
export function useCitationSource({ documentId }: Citation): CitationSource {
    const document = useDocument(documentId);
    const isRemoved = useIsDocumentRemoved(documentId);
    return { document, isRemoved, isRetracted: document?.isRetracted ?? false };
}
