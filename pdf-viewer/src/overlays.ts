import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { containsPoint, convertQuadToBox } from '../geometry';
import type { Box, ViewerHighlight } from '../protocol';
import { getPageNumber, getPageView, type PagePoint } from './pageElements';

interface Flash {
    page: number;
    boxes: Box[];
    hasPulsed: boolean;
}

const createBoxElement = ([left, top, right, bottom]: Box, className: string): HTMLElement => {
    const element = document.createElement('div');
    element.className = className;
    element.style.left = `${left * 100}%`;
    element.style.top = `${top * 100}%`;
    element.style.width = `${(right - left) * 100}%`;
    element.style.height = `${(bottom - top) * 100}%`;
    return element;
};

const createHighlightElements = ({ quads, color, hasNote }: ViewerHighlight): HTMLElement[] =>
    quads.map((quad, index) => {
        const element = createBoxElement(convertQuadToBox(quad), 'highlight-box');
        element.style.setProperty('--color', `var(--highlight-${color})`);
        element.classList.toggle('has-note', hasNote && index === 0);
        return element;
    });

/** Draws highlights and the quote flash in percentages of the page, so they follow any zoom. */
export class Overlays {
    private highlights: ViewerHighlight[] = [];
    private flash: Flash | null = null;

    constructor(private readonly viewer: PDFViewer) {
        viewer.eventBus.on('pagerendered', ({ pageNumber }: { pageNumber: number }) => {
            if (!this.getCanvasWrapper(pageNumber)?.querySelector('.highlight-box')) {
                this.drawHighlights(pageNumber);
            }
            this.drawFlash(pageNumber);
        });
    }

    getHighlights(): ViewerHighlight[] {
        return this.highlights;
    }

    setHighlights(highlights: ViewerHighlight[]): void {
        this.highlights = highlights;
        for (const pageView of this.viewer.getCachedPageViews() as Set<PDFPageView>) {
            this.drawHighlights(getPageNumber(pageView.div));
        }
    }

    /** The flash starts once its page is drawn, and stays as a tint until `clearFlash`. */
    showFlash(page: number, boxes: Box[]): void {
        this.clearFlash();
        this.flash = { page, boxes, hasPulsed: false };
        if (getPageView(this.viewer, page).div.querySelector('canvas')) {
            this.drawFlash(page);
        }
    }

    clearFlash(): void {
        this.flash = null;
        this.viewer.container.querySelectorAll('.flash-box').forEach((box) => box.remove());
    }

    /** Returns the topmost highlight at `point`. */
    findHighlight({ page, x, y }: PagePoint): ViewerHighlight | undefined {
        return this.highlights.findLast(
            (highlight) =>
                highlight.page === page &&
                highlight.quads.some((quad) => containsPoint(convertQuadToBox(quad), x, y)),
        );
    }

    /** pdf.js keeps this element during a zoom and removes it with the page's canvas. */
    private getCanvasWrapper(page: number): Element | null {
        return getPageView(this.viewer, page).div.querySelector('.canvasWrapper');
    }

    private drawHighlights(page: number): void {
        const wrapper = this.getCanvasWrapper(page);
        wrapper?.querySelectorAll('.highlight-box').forEach((box) => box.remove());
        const highlights = this.highlights.filter((highlight) => highlight.page === page);
        wrapper?.append(...highlights.flatMap(createHighlightElements));
    }

    private drawFlash(page: number): void {
        const wrapper = this.getCanvasWrapper(page);
        if (this.flash?.page !== page || !wrapper || wrapper.querySelector('.flash-box')) {
            return;
        }
        const className = this.flash.hasPulsed ? 'flash-box' : 'flash-box is-pulsing';
        wrapper.append(...this.flash.boxes.map((box) => createBoxElement(box, className)));
        this.flash.hasPulsed = true;
    }
}
