import type { Scope } from '@/src/api/threadTypes';
import type { Document } from '@/src/api/types';
import i18n from '@/src/i18n';
import { formatSourceLabel } from '@/src/utils/labels';

import { createDocumentScope } from './scope';

const MAX_COMPARED_PAPER_COUNT = 6;

export interface Suggestion {
    content: string;
    /** The papers that `content` names. */
    scope: Scope;
}

const t = i18n.getFixedT(null, 'threads', 'suggestions');

/** Suggests questions about `readyDocuments`, the searchable papers of `scope`, newest first. */
export function suggestQuestions(readyDocuments: Document[], scope: Scope): Suggestion[] {
    const [first, second] = readyDocuments;
    if (!first) {
        return [];
    }
    if (!second) {
        return [t('summarize'), t('method'), t('results'), t('limitations')].map((content) => ({
            content,
            scope,
        }));
    }
    if (!scope.wholeLibrary && readyDocuments.length <= MAX_COMPARED_PAPER_COUNT) {
        return [t('compareMethods'), t('compareResults'), t('compareLimitations')].map(
            (content) => ({ content, scope }),
        );
    }
    const [firstLabel, secondLabel] = [first, second].map(formatSourceLabel);
    const narrowScope = (...documents: Document[]) =>
        createDocumentScope(
            documents.map(({ id }) => id),
            scope.web,
        );
    return [
        { content: t('summarizeNamed', { source: firstLabel }), scope: narrowScope(first) },
        { content: t('methodNamed', { source: secondLabel }), scope: narrowScope(second) },
        {
            content: t('compareNamed', { first: firstLabel, second: secondLabel }),
            scope: narrowScope(first, second),
        },
    ];
}
