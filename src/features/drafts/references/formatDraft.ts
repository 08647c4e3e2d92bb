import type Token from 'markdown-it/lib/token';

import type { DraftContent } from '@/src/api/draftTypes';
import type { Citation } from '@/src/api/types';
import { markdownParser } from '@/src/components/markdown/markdownParser';
import i18n from '@/src/i18n';

import { formatInTextCitation, type Bibliography } from './bibliography';

const { escapeHtml } = markdownParser.utils;
const REFERENCE_STYLE = 'margin-left:36pt;text-indent:-36pt';

/** Returns the markers that follow one another from `startIndex`, with any space between them. */
function takeMarkerGroup(tokens: Token[], startIndex: number): Token[] {
    let endIndex = startIndex;
    while (
        tokens[endIndex]?.type === 'citation' ||
        (tokens[endIndex]?.content === ' ' && tokens[endIndex + 1]?.type === 'citation')
    ) {
        endIndex += 1;
    }
    return tokens.slice(startIndex, endIndex);
}

function convertToText(token: Token, content: string): void {
    Object.assign(token, { type: 'text', content, children: null });
}

/** Turns markers, maths and images into text tokens, in place. */
function resolveInlineTokens(tokens: Token[], citations: Citation[], bibliography: Bibliography) {
    tokens.forEach((token, index) => {
        if (token.type === 'math' || token.type === 'image') {
            convertToText(token, token.type === 'math' ? `$${token.content}$` : token.content);
        }
        if (token.type !== 'citation') return;

        const group = takeMarkerGroup(tokens, index);
        const markers = group.filter(({ type }) => type === 'citation');
        const cited = markers.flatMap(({ content }) => citations.filter((c) => c.n === +content));
        const previous = tokens[index - 1];
        const attribution = `(${cited[0]?.sourceLabel}) `;
        // An APA citation names the author, who would otherwise be printed twice.
        if (bibliography.style === 'apa' && previous?.content.endsWith(attribution)) {
            previous.content = previous.content.slice(0, -attribution.length);
        }
        const text = [
            formatInTextCitation(cited, bibliography),
            cited.length < markers.length && i18n.t('drafts:references.unverified'),
        ];
        const space = previous && !previous.content.endsWith(' ') ? ' ' : '';
        group.forEach((member) => convertToText(member, ''));
        token.content = space + text.filter(Boolean).join(' ');
    });
}

function parseDraft({ body, citations }: DraftContent, bibliography: Bibliography): Token[] {
    const tokens: Token[] = markdownParser.parse(body, {});
    for (const token of tokens) {
        if (token.type === 'math_block') {
            Object.assign(token, { type: 'code_block', content: `$$${token.content}$$\n` });
        }
        resolveInlineTokens(token.children ?? [], citations, bibliography);
    }
    return tokens;
}

function renderInlineText(tokens: Token[]): string {
    let linkUrl: string | null = null;
    const parts = tokens.map((token) => {
        if (token.type === 'link_open') linkUrl = token.attrGet('href');
        if (token.type === 'link_close') return ` (${linkUrl})`;
        return token.type.endsWith('break') ? '\n' : token.content;
    });
    return parts.join('');
}

function renderPlainText(tokens: Token[]): string {
    /** The next number of each open list, or null for bullets. */
    const listNumbers: (number | null)[] = [];
    let text = '';
    for (const token of tokens) {
        if (token.type.endsWith('_list_open')) {
            listNumbers.push(token.tag === 'ol' ? Number(token.attrGet('start') ?? 1) : null);
        } else if (token.type.endsWith('_list_close')) {
            listNumbers.pop();
        } else if (token.type === 'list_item_open') {
            const n = listNumbers.pop() ?? null;
            text += `${'    '.repeat(listNumbers.length)}${n === null ? '•' : `${n}.`} `;
            listNumbers.push(n === null ? null : n + 1);
        } else if (token.type === 'th_close' || token.type === 'td_close') {
            text += '\t';
        } else if (token.type === 'tr_close') {
            text = `${text.slice(0, -1)}\n`;
        } else if (token.type === 'paragraph_close' && token.level > 0) {
            text += '\n';
        } else {
            text += token.children ? renderInlineText(token.children) : token.content;
        }
        if (token.level === 0 && token.nesting <= 0) text = `${text.trimEnd()}\n\n`;
    }
    return text.trim();
}

export function formatDraftAsText(content: DraftContent, bibliography: Bibliography): string {
    const references = bibliography.entries.map(({ runs }) => runs.map((run) => run.text).join(''));
    return [
        content.title.trim(),
        renderPlainText(parseDraft(content, bibliography)),
        references.length > 0 && i18n.t('drafts:references.title'),
        ...references,
    ]
        .filter(Boolean)
        .join('\n\n');
}

export function formatDraftAsHtml(content: DraftContent, bibliography: Bibliography): string {
    const references = bibliography.entries.map(({ runs }) => {
        const parts = runs.map(({ text, isItalic }) =>
            isItalic ? `<i>${escapeHtml(text)}</i>` : escapeHtml(text),
        );
        return `<p style="${REFERENCE_STYLE}">${parts.join('')}</p>`;
    });
    return [
        '<meta charset="utf-8">',
        content.title.trim() && `<h1>${escapeHtml(content.title)}</h1>`,
        markdownParser.renderer.render(parseDraft(content, bibliography), {}, {}),
        references.length > 0 && `<h2>${i18n.t('drafts:references.title')}</h2>`,
        ...references,
    ]
        .filter(Boolean)
        .join('\n');
}
