import type { DraftContent } from '@/src/api/draftTypes';
import i18n from '@/src/i18n';
import { joinLabels } from '@/src/utils/labels';
import { memoizeByReference } from '@/src/utils/memoize';
import { foldText, matchesAllTerms, parseSearchTerms } from '@/src/utils/text';

import { countWords, stripMarkdown } from './editor/formatting';

const EXCERPT_LENGTH = 400;

export const getDraftTitle = ({ title }: DraftContent): string =>
    title.trim() || i18n.t('drafts:untitled');

export const getExcerpt = (markdown: string): string =>
    stripMarkdown(markdown.slice(0, EXCERPT_LENGTH));

export const formatWordCount = memoizeByReference(({ body }: DraftContent): string =>
    i18n.t('drafts:wordCount', { count: countWords(body) }),
);

/** Returns "212 words · 3 citations". */
export const formatDraftSize = (content: DraftContent): string =>
    joinLabels(
        formatWordCount(content),
        content.citations.length > 0 &&
            i18n.t('drafts:citationCount', { count: content.citations.length }),
    );

const getSearchText = memoizeByReference(({ title, body, citations }: DraftContent) =>
    foldText([title, body, ...citations.map(({ sourceLabel }) => sourceLabel)].join(' ')),
);

export function searchDrafts<T extends DraftContent>(drafts: T[], query: string): T[] {
    const terms = parseSearchTerms(query);
    return terms.length === 0
        ? drafts
        : drafts.filter((draft) => matchesAllTerms(getSearchText(draft), terms));
}
