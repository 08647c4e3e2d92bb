import type { Message } from '@/src/api/threadTypes';
import { escapeMarkdown } from '@/src/utils/markdown';

import type { CitedText } from './citedText';

/** The headings of the built-in engine's cards, which are not sections of a manuscript. */
const CARD_HEADING = /^(?:### Closest passages|#### .*(?=\n+> “))\n+/gm;
const QUOTE_BLOCK = /^> “.*$/gm;
const CITED_QUOTATION_END = /” ?\[\^(\d+)\]/g;
const LABEL_YEAR = / \d{4}$/;

/** Prepares an answer or a highlight for a draft: each quotation gets its author's name beside it. */
export function attributeQuotations({ body, citations }: CitedText): CitedText {
    const attributeLine = (line: string) =>
        line.replace(CITED_QUOTATION_END, (match, n: string, offset: number) => {
            const citation = citations.find((one) => one.n === Number(n));
            if (!citation) return match;
            const label = escapeMarkdown(citation.sourceLabel);
            const ownWords = line.slice(0, offset).replace(/“[^”]*”?/g, '');
            return ownWords.includes(label.replace(LABEL_YEAR, ''))
                ? match
                : `” (${label}) [^${n}]`;
        });

    const lines = body
        .replace(CARD_HEADING, '')
        // The engine sets quantities in bold, which the paper did not.
        .replace(QUOTE_BLOCK, (block) => block.replace(/(\\.)|\*\*/g, '$1'))
        .split('\n');
    return { body: lines.map(attributeLine).join('\n'), citations };
}

/**
 * Returns the part of `answer` that may enter a draft, or null if it cites nothing. An interrupted
 * answer is cut after its last marker, so that no quotation is left open or uncited.
 */
export function getInsertableText({ content, citations, status }: Message): CitedText | null {
    const citedPart = /^[^]*\[\^\d+\][.,;]?/.exec(content)?.[0];
    if (!citedPart || citations.length === 0) return null;
    return { body: status === 'complete' ? content : citedPart, citations };
}
