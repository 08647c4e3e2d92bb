import type { SearchSummary } from '@/src/api/threadTypes';
import type { Citation } from '@/src/api/types';
import i18n from '@/src/i18n';

const t = i18n.getFixedT(null, 'threads', 'search');

function formatSources(paperCount: number, webPageCount: number): string {
    const papers = t('papers', { count: paperCount });
    const webPages = t('webPages', { count: webPageCount });
    if (webPageCount === 0) {
        return papers;
    }
    return paperCount === 0 ? webPages : t('both', { papers, webPages });
}

const countDistinct = (values: (string | null)[]): number => new Set(values.filter(Boolean)).size;

/** Says what a finished answer is based on, such as "Quoted from 2 of your 48 papers". */
export function describeSearch(search: SearchSummary, citations: Citation[]): string {
    const sources = formatSources(search.documentCount, search.webPageCount);
    if (citations.length === 0) {
        return t('searched', { sources });
    }
    if (search.engine === 'model') {
        return t('searchedAndRead', { sources, count: search.passageCount });
    }
    const citedCount = countDistinct(citations.map(({ documentId }) => documentId));
    const webPageCount = countDistinct(
        citations.map(({ kind, url }) => (kind === 'web' ? url : null)),
    );
    return webPageCount === 0 && citedCount < search.documentCount
        ? t('quotedFromLibrary', { citedCount, total: search.documentCount })
        : t('quoted', { sources: formatSources(citedCount, webPageCount) });
}

/** Lists what was in scope but could not be searched. */
export function listSearchWarnings(search: SearchSummary): string[] {
    const { pendingDocumentCount, failedDocumentCount, failedSources } = search;
    return [
        pendingDocumentCount > 0 && t('pending', { count: pendingDocumentCount }),
        failedDocumentCount > 0 && t('failed', { count: failedDocumentCount }),
        failedSources.length > 0 && t('failedSources', { sources: failedSources.join(', ') }),
    ].filter((warning) => warning !== false);
}
