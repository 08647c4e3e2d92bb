import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { getBoundingBox, mergeRunsIntoLines, type TextRun } from '../geometry';
import type { Box } from '../protocol';

/** Converts a point in PDF user space to fractions of the displayed page. */
export const convertPdfPoint = (pdfPage: PDFPageProxy, x: number, y: number): [number, number] => {
    const viewport = pdfPage.getViewport({ scale: 1 });
    const [left, top] = viewport.convertToViewportPoint(x, y) as [number, number];
    return [left / viewport.width, top / viewport.height];
};

const readLines = async (pdfPage: PDFPageProxy): Promise<Box[]> => {
    const { items } = await pdfPage.getTextContent();
    const runs = items.flatMap((item): TextRun[] => {
        if (!('str' in item) || item.str.trim() === '') {
            return [];
        }
        const [a = 1, b = 0, , , x = 0, y = 0] = item.transform as number[];
        const angle = Math.atan2(b, a);
        const start = convertPdfPoint(pdfPage, x, y);
        const end = convertPdfPoint(
            pdfPage,
            x + item.width * Math.cos(angle) - item.height * Math.sin(angle),
            y + item.width * Math.sin(angle) + item.height * Math.cos(angle),
        );
        const box = getBoundingBox([
            [...start, ...start],
            [...end, ...end],
        ]);
        return [{ box, isVertical: false }];
    });
    return mergeRunsIntoLines(runs);
};

/** Returns one box per line in the PDF's text order, or none if the page's text is unreadable. */
export const loadPageLines = (pdfDocument: PDFDocumentProxy, page: number): Promise<Box[]> =>
    pdfDocument
        .getPage(page)
        .then(readLines)
        .catch(() => []);
