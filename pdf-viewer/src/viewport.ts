import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { clampValue, findQuoteColumn } from '../geometry';
import type { Box, Destination, ReadingPosition } from '../protocol';
import {
    findPagePoint,
    getPageNumber,
    getPageRect,
    getPageView,
    type PagePoint,
} from './pageElements';
import { loadPageLines } from './pageLines';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
/** The space beside a column that fills the viewport, in CSS pixels. */
const COLUMN_MARGIN = 14;
/** Zooming to a column stops when its lines are this high, in CSS pixels. */
const MAX_LINE_HEIGHT = 22;
/** The share of the free height that lies above a quote. */
const QUOTE_OFFSET = 0.35;
/** Pages more than this many viewport heights away release their canvas. */
const CANVAS_RETENTION_DISTANCE = 2;

/** A destination with everything loaded that is needed to scroll to it synchronously. */
export interface LoadedDestination {
    destination: Destination;
    page: number;
    /** The page and its neighbours, whose sizes would otherwise shift it after scrolling. */
    pdfPages: PDFPageProxy[];
    column: Box | null;
}

export const loadDestination = async (
    pdfDocument: PDFDocumentProxy,
    destination: Destination,
): Promise<LoadedDestination> => {
    const requestedPage =
        destination.kind === 'position' ? destination.position.page : destination.page;
    const page = clampValue(Math.round(requestedPage), 1, pdfDocument.numPages);
    const results = await Promise.allSettled(
        [page, page - 1, page + 1].map((pageNumber) => pdfDocument.getPage(pageNumber)),
    );
    const pdfPages = results.flatMap((result) => ('value' in result ? [result.value] : []));
    const [firstBox, ...otherBoxes] = destination.kind === 'quote' ? destination.boxes : [];
    if (!firstBox) {
        return { destination, page, pdfPages, column: null };
    }
    const lines = await loadPageLines(pdfDocument, page);
    const column = findQuoteColumn([firstBox, ...otherBoxes], lines);
    return { destination, page, pdfPages, column };
};

/** Scrolls and zooms the viewer in page fractions, which are independent of rotation and crop. */
export class Viewport {
    /** The target of the last jump is the current page until the user scrolls. */
    private lastJump: { page: number; scrollTop: number } | null = null;

    constructor(private readonly viewer: PDFViewer) {}

    getPosition(): ReadingPosition {
        const isAtJump = this.lastJump?.scrollTop === this.viewer.container.scrollTop;
        const page = this.lastJump && isAtJump ? this.lastJump.page : this.viewer.currentPageNumber;
        const rect = this.getRect(page);
        return {
            page,
            left: -rect.x / rect.width,
            top: -rect.y / rect.height,
            zoom: this.getZoom(page),
        };
    }

    getZoom(page: number): number {
        return getPageView(this.viewer, page).width / this.getFittedWidth(page);
    }

    showDestination({ destination, page, pdfPages, column }: LoadedDestination): void {
        for (const pdfPage of pdfPages) {
            const pageView = getPageView(this.viewer, pdfPage.pageNumber);
            if (!pageView.pdfPage) {
                pageView.setPdfPage(pdfPage);
            }
        }
        if (destination.kind === 'position') {
            this.showPosition({ ...destination.position, page });
        } else if (destination.kind === 'page') {
            this.showPoint({ page, x: destination.left ?? 0, y: destination.top ?? 0 });
        } else if (column && destination.boxes[0]) {
            this.showColumn(page, column, destination.boxes[0]);
        } else {
            this.showPoint({ page, x: 0, y: 0 });
        }
    }

    showPosition({ page, left, top, zoom }: ReadingPosition): void {
        this.setZoom(page, zoom);
        this.alignPoint({ page, x: left, y: top }, 0, 0);
    }

    /** Sets the zoom and scrolls so that `point` lies at the given client coordinates. */
    zoomAtPoint(point: PagePoint, zoom: number, clientX: number, clientY: number): void {
        this.setZoom(point.page, zoom);
        this.alignPoint(point, clientX, clientY);
    }

    zoomBy(factor: number): void {
        const { clientWidth, clientHeight } = this.viewer.container;
        const point = findPagePoint(this.viewer, clientWidth / 2, clientHeight / 2);
        const zoom = this.getZoom(point.page) * factor;
        this.zoomAtPoint(point, zoom, clientWidth / 2, clientHeight / 2);
    }

    /** Fills the viewport's width with `column`; the page's `y` fraction lands on `clientY`. */
    zoomToColumn(page: number, column: Box, line: Box, y: number, clientY: number): void {
        const centerX = (column[0] + column[2]) / 2;
        const zoom = this.getColumnZoom(page, column, line);
        const { clientWidth } = this.viewer.container;
        this.zoomAtPoint({ page, x: centerX, y }, zoom, clientWidth / 2, clientY);
    }

    releaseDistantPages(): void {
        const { clientHeight } = this.viewer.container;
        const maxDistance = clientHeight * CANVAS_RETENTION_DISTANCE;
        for (const pageView of this.viewer.getCachedPageViews() as Set<PDFPageView>) {
            const page = getPageNumber(pageView.div);
            const { top, bottom } = this.getRect(page);
            const isDistant = bottom < -maxDistance || top > clientHeight + maxDistance;
            if (isDistant && Math.abs(page - this.viewer.currentPageNumber) > 1) {
                pageView.destroy();
            }
        }
    }

    private showPoint(point: PagePoint): void {
        // pdf.js has no scale until the first destination is shown.
        if (!this.viewer.currentScaleValue) {
            this.setZoom(point.page, MIN_ZOOM);
        }
        const { clientLeft } = getPageView(this.viewer, point.page).div;
        this.alignPoint(point, COLUMN_MARGIN, point.y > 0 ? COLUMN_MARGIN : clientLeft);
    }

    private showColumn(page: number, column: Box, firstLine: Box): void {
        const pageHeight = this.getFittedHeight(page) * this.getColumnZoom(page, column, firstLine);
        const freeHeight =
            this.viewer.container.clientHeight - (column[3] - column[1]) * pageHeight;
        const clientY = Math.max(COLUMN_MARGIN, freeHeight * QUOTE_OFFSET);
        this.zoomToColumn(page, column, firstLine, column[1], clientY);
    }

    private getColumnZoom(page: number, column: Box, line: Box): number {
        const availableWidth = this.viewer.container.clientWidth - 2 * COLUMN_MARGIN;
        const widthZoom = availableWidth / ((column[2] - column[0]) * this.getFittedWidth(page));
        const lineZoom = MAX_LINE_HEIGHT / ((line[3] - line[1]) * this.getFittedHeight(page));
        return clampValue(Math.min(widthZoom, lineZoom), MIN_ZOOM, MAX_ZOOM);
    }

    private setZoom(page: number, zoom: number): void {
        const factor = clampValue(zoom, MIN_ZOOM, MAX_ZOOM) / this.getZoom(page);
        // A scale change draws the current page, so the target is made current first.
        this.viewer.currentPageNumber = page;
        this.viewer.currentScale = this.viewer.currentScale * factor;
    }

    private alignPoint({ page, x, y }: PagePoint, clientX: number, clientY: number): void {
        const { container } = this.viewer;
        const rect = this.getRect(page);
        container.scrollBy(rect.x + x * rect.width - clientX, rect.y + y * rect.height - clientY);
        this.lastJump = { page, scrollTop: container.scrollTop };
        this.viewer.update();
    }

    private getRect(page: number): DOMRect {
        return getPageRect(getPageView(this.viewer, page).div);
    }

    private getFittedWidth(page: number): number {
        return (
            this.viewer.container.clientWidth - 2 * getPageView(this.viewer, page).div.clientLeft
        );
    }

    private getFittedHeight(page: number): number {
        const { width, height } = getPageView(this.viewer, page);
        return (this.getFittedWidth(page) * height) / width;
    }
}
