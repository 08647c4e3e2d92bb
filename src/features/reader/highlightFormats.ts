import { convertQuadToBox } from '@/pdf-viewer/geometry';
import type { Citation, Document, Highlight } from '@/src/api/types';
import i18n from '@/src/i18n';
import { formatSourceLabel, joinLabels } from '@/src/utils/labels';
import { escapeMarkdown } from '@/src/utils/markdown';

import { formatPage, getPrintedLabel, type PageLabels } from './pageLabels';

const MAX_FILE_NAME_LENGTH = 60;

/** Whether the highlight's quads apply to the file on screen. */
export const isLocatedInFile = (highlight: Highlight, fileVersion: number): boolean =>
    highlight.fileVersion === fileVersion && highlight.quads.length > 0;

/**
 * Orders by page and then by `orderedIds`, the viewer's reading order. Highlights that it does
 * not list come last on their page, from top to bottom.
 */
export const sortHighlights = <T extends Highlight>(highlights: T[], orderedIds: string[]): T[] => {
    const ranks = new Map(orderedIds.map((id, index) => [id, index]));
    const getRank = ({ id }: T) => ranks.get(id) ?? orderedIds.length;
    const getTop = ({ quads }: T) => quads[0]?.[1] ?? 1;
    return [...highlights].sort(
        (a, b) => a.page - b.page || getRank(a) - getRank(b) || getTop(a) - getTop(b),
    );
};

const formatQuote = ({ text, note }: Highlight, source: string): string =>
    [`> “${escapeMarkdown(text)}” ${source}`, note && escapeMarkdown(note)]
        .filter(Boolean)
        .join('\n\n');

export const formatHighlightsMarkdown = (
    { title, authors, year, doi }: Document,
    highlights: Highlight[],
    labels: PageLabels,
): string => {
    const blocks = [
        `# ${escapeMarkdown(title)}`,
        escapeMarkdown(joinLabels(authors.join(', '), year, doi && `doi:${doi}`)),
        ...highlights.map((highlight) =>
            formatQuote(highlight, `— ${escapeMarkdown(formatPage(labels, highlight.page))}`),
        ),
    ];
    return `${blocks.filter(Boolean).join('\n\n')}\n`;
};

export const getExportFileName = (document: Document): string => {
    const name = formatSourceLabel(document).replace(/[^\p{L}\p{N}]+/gu, ' ');
    return i18n.t('reader:highlights.fileName', {
        name: [...name].slice(0, MAX_FILE_NAME_LENGTH).join('').trim(),
    });
};

/** Returns the highlight as a block quote with its citation, for a draft. */
export const createCitedQuote = (
    document: Document,
    highlight: Highlight,
    labels: PageLabels,
): { markdown: string; citations: Citation[] } => ({
    markdown: formatQuote(highlight, '[^1]'),
    citations: [
        {
            n: 1,
            kind: 'document',
            title: document.title,
            sourceLabel: formatSourceLabel(document),
            quote: highlight.text,
            contextBefore: '',
            contextAfter: '',
            section: null,
            documentId: document.id,
            fileVersion: highlight.fileVersion,
            page: highlight.page,
            pageLabel: getPrintedLabel(labels, highlight.page),
            bbox: highlight.quads.map(convertQuadToBox),
            url: null,
        },
    ],
});
