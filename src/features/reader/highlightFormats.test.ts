import { convertBoxToQuad } from '@/pdf-viewer/geometry';
import { buildDocument, buildHighlight } from '@/src/testing/inMemoryApi';

import {
    createCitedQuote,
    formatHighlightsMarkdown,
    getExportFileName,
    sortHighlights,
} from './highlightFormats';

const document = buildDocument();
const documentId = document.id;

const buildHighlightAt = (id: string, page: number, top: number) =>
    buildHighlight({
        id,
        documentId,
        page,
        quads: [convertBoxToQuad([0.1, top, 0.4, top + 0.02])],
    });

describe('sortHighlights', () => {
    const highlights = [
        buildHighlightAt('second-page', 2, 0.1),
        buildHighlightAt('low', 1, 0.8),
        buildHighlightAt('high', 1, 0.2),
    ];

    it('orders by page and height before the viewer has replied', () => {
        const ids = sortHighlights(highlights, []).map(({ id }) => id);

        expect(ids).toEqual(['high', 'low', 'second-page']);
    });

    it('follows the viewer’s order within a page', () => {
        const ids = sortHighlights(highlights, ['low', 'high']).map(({ id }) => id);

        expect(ids).toEqual(['low', 'high', 'second-page']);
    });
});

describe('formatHighlightsMarkdown', () => {
    it('lists each quote with its page and note', () => {
        const highlight = buildHighlight({ documentId, text: 'Naps help.', note: 'Check the n' });

        expect(formatHighlightsMarkdown(document, [highlight], ['1246', '1247'])).toBe(
            [
                '# A short nap improves recall',
                'Ngozi Okafor, Jonas Brandt · 2024',
                '> “Naps help.” — Page 2 (p. 1247)',
                'Check the n\n',
            ].join('\n\n'),
        );
    });

    it('keeps Markdown syntax in a quote as text', () => {
        const highlight = buildHighlight({ documentId, text: 'a*b costs $5 [^2]' });

        expect(formatHighlightsMarkdown(document, [highlight], null)).toContain(
            String.raw`a\*b costs \$5 \[^2\]`,
        );
    });
});

it('names the export without path characters', () => {
    const fileName = getExportFileName(
        buildDocument({ authors: [], title: '../Sleep/wake: why?' }),
    );

    expect(fileName).toBe('Sleep wake why highlights.md');
});

it('cites a highlight by its page and boxes', () => {
    const highlight = buildHighlight({ documentId, text: 'Naps help.' });

    expect(createCitedQuote(document, highlight, ['i', 'ii'])).toMatchObject({
        markdown: '> “Naps help.” [^1]',
        citations: [
            {
                n: 1,
                documentId,
                quote: 'Naps help.',
                page: 2,
                pageLabel: 'ii',
                bbox: [[0.1, 0.2, 0.5, 0.22]],
            },
        ],
    });
});
