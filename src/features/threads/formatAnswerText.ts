import type { Message } from '@/src/api/threadTypes';
import type { Citation } from '@/src/api/types';
import i18n from '@/src/i18n';
import { documentTable, getDocument, resolveDocumentId } from '@/src/stores/useDocumentsStore';

/** An escape, maths, a citation marker, or Markdown syntax that plain text does without. */
const SYNTAX = /\\([!-/:-@[-`{-~])|(\$\$?[^$]+\$\$?)|\[\^(\d+|\?)\]|\*\*|^#+ |^> ?/gm;

function formatMarker(marker: string, citations: Citation[]): string {
    const isCited = citations.some(({ n }) => n === Number(marker));
    return isCited ? `[${marker}]` : i18n.t('threads:answer.unverifiedMark');
}

/** Formats a citation as "Okafor 2024, A short nap, p. 4", with the page number as printed. */
export function formatReference(citation: Citation): string {
    const { documentId, sourceLabel, title, pageLabel, page, url } = citation;
    if (documentId && documentTable.getIncludingDeleted(resolveDocumentId(documentId))?.deletedAt) {
        return i18n.t('citation.removed');
    }
    const document = documentId ? getDocument(documentId) : undefined;
    return [
        sourceLabel !== title && sourceLabel,
        title,
        page !== null && i18n.t('threads:answer.referencePage', { page: pageLabel ?? page }),
        document?.doi ? `https://doi.org/${document.doi}` : url,
        document?.isRetracted && i18n.t('threads:source.retracted'),
    ]
        .filter(Boolean)
        .join(', ');
}

/** Returns an answer as plain text with `[n]` markers, followed by its references. */
export function formatAnswerText({
    content,
    citations,
}: Pick<Message, 'content' | 'citations'>): string {
    const body = content
        .replace(SYNTAX, (_, escaped?: string, maths?: string, marker?: string) =>
            marker ? formatMarker(marker, citations) : (escaped ?? maths ?? ''),
        )
        .trim();
    if (citations.length === 0) {
        return body;
    }
    const references = citations.map((citation) => `[${citation.n}] ${formatReference(citation)}`);
    return [body, '', i18n.t('threads:answer.references'), ...references].join('\n');
}
