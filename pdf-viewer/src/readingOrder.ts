import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { convertQuadToBox, findNearestLineIndex } from '../geometry';
import type { ViewerHighlight } from '../protocol';
import { loadPageLines } from './pageLines';

/** Orders by page, then by the PDF's own order of lines, which follows its columns. */
export const sortHighlightIds = async (
    pdfDocument: PDFDocumentProxy,
    highlights: ViewerHighlight[],
): Promise<string[]> => {
    const pages = [...new Set(highlights.map(({ page }) => page))].sort((a, b) => a - b);
    const highlightIds: string[] = [];
    for (const page of pages) {
        const pageHighlights = highlights.filter((highlight) => highlight.page === page);
        const lines = pageHighlights.length > 1 ? await loadPageLines(pdfDocument, page) : [];
        const sortKeys = pageHighlights.map(({ id, quads }) => {
            const box = convertQuadToBox(quads[0] ?? []);
            return { id, lineIndex: findNearestLineIndex(box, lines), left: box[0] };
        });
        sortKeys.sort((a, b) => a.lineIndex - b.lineIndex || a.left - b.left);
        highlightIds.push(...sortKeys.map(({ id }) => id));
    }
    return highlightIds;
};
