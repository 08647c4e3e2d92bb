import type { SearchSummary } from '@/src/api/threadTypes';
import { buildCitation } from '@/src/testing/inMemoryApi';

import { describeSearch, listSearchWarnings } from './describeSearch';

const SEARCH: SearchSummary = {
    engine: 'extractive',
    documentCount: 48,
    passageCount: 12,
    webPageCount: 0,
    pendingDocumentCount: 0,
    failedDocumentCount: 0,
    failedSources: [],
};
const CITATIONS = ['a', 'a', 'b'].map((documentId) => buildCitation({ documentId }));

it('counts the distinct papers that the built-in engine quoted', () => {
    expect(describeSearch(SEARCH, CITATIONS)).toBe('Quoted from 2 of your 48 papers');
});

it('counts the papers, web pages and passages that a model was given', () => {
    expect(describeSearch({ ...SEARCH, engine: 'model', webPageCount: 1 }, CITATIONS)).toBe(
        'Searched 48 papers and 1 web page, read 12 passages',
    );
});

it('names a web source that failed', () => {
    expect(listSearchWarnings({ ...SEARCH, failedSources: ['arXiv'] })).toEqual([
        'No response from arXiv',
    ]);
});
