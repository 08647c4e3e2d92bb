import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { clampValue, containsPoint, findQuoteColumn } from '../geometry';
import { findPagePoint, type PagePoint } from './pageElements';
import { loadPageLines } from './pageLines';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from './viewport';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 30;
/** The zoom of a double tap outside the text. */
const DOUBLE_TAP_ZOOM = 2;
/** Above this zoom, a double tap zooms out. */
const ZOOMED_IN_THRESHOLD = 1.05;

interface TouchSpan {
    x: number;
    y: number;
    distance: number;
}

interface Pinch {
    start: TouchSpan;
    latest: TouchSpan;
    anchor: PagePoint;
    startZoom: number;
}

const measureTouches = ([first, second]: TouchList): TouchSpan | null =>
    first && second
        ? {
              x: (first.clientX + second.clientX) / 2,
              y: (first.clientY + second.clientY) / 2,
              distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
          }
        : null;

const getPinchZoom = ({ start, latest, startZoom }: Pinch): number =>
    clampValue((startZoom * latest.distance) / Math.max(1, start.distance), MIN_ZOOM, MAX_ZOOM);

/** A pinch scales the drawn pages with a CSS transform; pdf.js redraws once, when it ends. */
export const enablePinchZoom = (viewer: PDFViewer, viewport: Viewport): void => {
    const { container } = viewer;
    const content = viewer.viewer as HTMLElement;
    let pinch: Pinch | null = null;

    const handleTouchStart = (event: TouchEvent): void => {
        const start = measureTouches(event.touches);
        if (!start || pinch) {
            return;
        }
        const anchor = findPagePoint(viewer, start.x, start.y);
        pinch = { start, latest: start, anchor, startZoom: viewport.getZoom(anchor.page) };
        const { x, y } = content.getBoundingClientRect();
        content.style.transformOrigin = `${start.x - x}px ${start.y - y}px`;
    };

    const handleTouchMove = (event: TouchEvent): void => {
        const latest = measureTouches(event.touches);
        if (!pinch || !latest) {
            return;
        }
        if (event.cancelable) {
            event.preventDefault();
        }
        pinch.latest = latest;
        const translation = `${latest.x - pinch.start.x}px, ${latest.y - pinch.start.y}px`;
        const scale = getPinchZoom(pinch) / pinch.startZoom;
        content.style.transform = `translate(${translation}) scale(${scale})`;
    };

    const handleTouchEnd = (event: TouchEvent): void => {
        if (!pinch || event.touches.length >= 2) {
            return;
        }
        content.style.transform = '';
        viewport.zoomAtPoint(pinch.anchor, getPinchZoom(pinch), pinch.latest.x, pinch.latest.y);
        pinch = null;
    };

    container.addEventListener('touchstart', handleTouchStart, { passive: true });
    container.addEventListener('touchmove', handleTouchMove, { passive: false });
    container.addEventListener('touchend', handleTouchEnd);
    container.addEventListener('touchcancel', handleTouchEnd);
};

const toggleZoom = async (viewer: PDFViewer, viewport: Viewport, x: number, y: number) => {
    const point = findPagePoint(viewer, x, y);
    if (viewport.getZoom(point.page) > ZOOMED_IN_THRESHOLD) {
        viewport.zoomAtPoint(point, MIN_ZOOM, x, y);
        return;
    }
    const lines = viewer.pdfDocument ? await loadPageLines(viewer.pdfDocument, point.page) : [];
    const line = lines.find((box) => containsPoint(box, point.x, point.y));
    if (line) {
        viewport.zoomToColumn(point.page, findQuoteColumn([line], lines), line, point.y, y);
    }
    if (viewport.getZoom(point.page) <= ZOOMED_IN_THRESHOLD) {
        viewport.zoomAtPoint(point, DOUBLE_TAP_ZOOM, x, y);
    }
};

/** A double tap zooms to the tapped column, or back to the page's width. */
export const enableDoubleTapZoom = (viewer: PDFViewer, viewport: Viewport): void => {
    let previousTap: { x: number; y: number; time: number } | null = null;
    let isTap = false;

    viewer.container.addEventListener('touchstart', (event) => {
        isTap = event.touches.length === 1;
    });
    viewer.container.addEventListener('scroll', () => {
        isTap = false;
    });
    viewer.container.addEventListener('touchend', (event) => {
        const [touch] = event.changedTouches;
        const tap = isTap && touch && { x: touch.clientX, y: touch.clientY, time: event.timeStamp };
        const isDoubleTap =
            tap &&
            previousTap &&
            tap.time - previousTap.time < DOUBLE_TAP_INTERVAL_MS &&
            Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE;
        previousTap = isDoubleTap ? null : tap || null;
        if (isDoubleTap) {
            // Keeps the second tap from selecting a word.
            event.preventDefault();
            void toggleZoom(viewer, viewport, tap.x, tap.y);
        }
    });
};
