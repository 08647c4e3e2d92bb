import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

export interface PagePoint {
    page: number;
    /** Fractions of the displayed page. */
    x: number;
    y: number;
}

export const getPageView = (viewer: PDFViewer, page: number): PDFPageView =>
    viewer.getPageView(page - 1) as PDFPageView;

export const getPageNumber = (pageElement: HTMLElement): number =>
    Number(pageElement.dataset.pageNumber);

/** The client rectangle of a page without its border, which is the gap between pages. */
export const getPageRect = (pageElement: HTMLElement): DOMRect => {
    const { x, y, width, height } = pageElement.getBoundingClientRect();
    const border = pageElement.clientLeft;
    return new DOMRect(x + border, y + border, width - 2 * border, height - 2 * border);
};

/** Converts client coordinates to a point of the page under them, or else of the current page. */
export const findPagePoint = (viewer: PDFViewer, clientX: number, clientY: number): PagePoint => {
    const pageElement =
        document.elementFromPoint(clientX, clientY)?.closest<HTMLElement>('.page') ??
        getPageView(viewer, viewer.currentPageNumber).div;
    const rect = getPageRect(pageElement);
    return {
        page: getPageNumber(pageElement),
        x: (clientX - rect.x) / rect.width,
        y: (clientY - rect.y) / rect.height,
    };
};
