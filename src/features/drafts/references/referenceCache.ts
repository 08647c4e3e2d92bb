import { requestApi } from '@/src/api/client';
import type { ReferenceLists, ReferenceStyle } from '@/src/api/draftTypes';
import type { Citation, Document } from '@/src/api/types';
import { documentTable, resolveDocumentId } from '@/src/stores/useDocumentsStore';
import { getOpenUserId } from '@/src/sync/lifecycle';
import { createLocalTable } from '@/src/sync/localTable';

export const REFERENCE_STYLES: ReferenceStyle[] = ['apa', 'ieee', 'vancouver'];
const STYLE_RECORD_ID = 'style';
/** Longer than the server's limit for Pandoc. */
const FORMAT_TIMEOUT_MS = 45_000;

interface CachedReferences {
    /** The draft's id. */
    id: string;
    /** The sources and their metadata when `lists` was formatted. */
    fingerprint: string;
    lists: ReferenceLists;
}

export const referenceTable = createLocalTable<CachedReferences>('references');
const styleTable = createLocalTable<{ id: string; style: ReferenceStyle }>('referenceStyle');
const runningRequests = new Map<string, Promise<void>>();

export const useReferenceStyle = (): ReferenceStyle =>
    styleTable.useStore(({ records }) => records.get(STYLE_RECORD_ID)?.style ?? 'apa');

export const setReferenceStyle = (style: ReferenceStyle): Promise<void> =>
    styleTable.save({ id: STYLE_RECORD_ID, style });

export const getSourceId = ({ documentId, url }: Citation): string =>
    documentId ? resolveDocumentId(documentId) : (url ?? '');

export const getCitedDocument = (citation: Citation): Document | undefined =>
    documentTable.getIncludingDeleted(getSourceId(citation));

/** Returns one citation of each source, in order of first use. */
export const listSources = (citations: Citation[]): Citation[] => [
    ...new Map(citations.map((citation) => [getSourceId(citation), citation])).values(),
];

function describeSource(citation: Citation): string {
    const { title, authors, year, venue, volume, pages, doi } = getCitedDocument(citation) ?? {};
    return JSON.stringify([getSourceId(citation), title, authors, year, venue, volume, pages, doi]);
}

async function fetchReferences(id: string, sources: Citation[], fingerprint: string) {
    const userId = getOpenUserId();
    const body = {
        documentIds: sources.filter(({ documentId }) => documentId).map(getSourceId),
        webSources: sources.flatMap(({ documentId, url, title }) =>
            url && !documentId ? [{ url, title }] : [],
        ),
    };
    const options = { body, timeoutMs: FORMAT_TIMEOUT_MS };
    const lists = await requestApi('post', '/drafts/references', options);
    if (getOpenUserId() === userId) await referenceTable.save({ id, fingerprint, lists });
}

/** Has the server format the draft's sources in every style, unless the cached lists are current. */
export async function refreshReferences(draftId: string, citations: Citation[]): Promise<void> {
    const sources = listSources(citations);
    const fingerprint = sources.map(describeSource).sort().join();
    if (sources.length === 0 || referenceTable.get(draftId)?.fingerprint === fingerprint) return;

    const key = draftId + fingerprint;
    if (!runningRequests.has(key)) {
        const request = fetchReferences(draftId, sources, fingerprint);
        runningRequests.set(
            key,
            request.finally(() => runningRequests.delete(key)),
        );
    }
    await runningRequests.get(key);
}
