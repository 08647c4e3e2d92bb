import {
    AnnotationEditorType,
    AnnotationMode,
    type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import type { Destination, Passage, ReadingPosition } from '../protocol';
import { labelUntitledLinks, repairStructureTrees } from './accessibility';
import { sendEvent } from './bridge';
import { enableDoubleTapZoom, enablePinchZoom } from './gestures';
import { BridgeLinkService, type PdfDestination, resolveLinkTarget } from './links';
import { Overlays } from './overlays';
import { findPagePoint, getPageView } from './pageElements';
import { PageText } from './passages';
import { Search } from './search';
import { reportSelectionChanges } from './selection';
import { loadDestination, type LoadedDestination, Viewport } from './viewport';

/** iOS ends the web process when canvases grow. Above this, only the visible area is sharp. */
const MAX_CANVAS_PIXELS = 2 ** 22;
const POSITION_REPORT_INTERVAL_MS = 100;

interface PageEvent {
    pageNumber: number;
}

/** Shows one PDF and reports what the user does with it. */
export class DocumentViewer {
    readonly overlays: Overlays;
    readonly search: Search;
    readonly viewport: Viewport;
    linkLabel = '';

    private readonly eventBus = new EventBus();
    private readonly linkService: BridgeLinkService;
    private readonly viewer: PDFViewer;
    private jumpCount = 0;

    constructor(private readonly container: HTMLDivElement) {
        this.linkService = new BridgeLinkService(this.eventBus, (link) => this.followLink(link));
        this.search = new Search(this.eventBus, this.linkService);
        // Without a scripting manager, pdf.js runs none of a PDF's JavaScript.
        this.viewer = new PDFViewer({
            container,
            eventBus: this.eventBus,
            linkService: this.linkService,
            findController: this.search.findController,
            annotationMode: AnnotationMode.ENABLE,
            annotationEditorMode: AnnotationEditorType.DISABLE,
            maxCanvasPixels: MAX_CANVAS_PIXELS,
        });
        this.linkService.setViewer(this.viewer);
        this.viewport = new Viewport(this.viewer);
        this.overlays = new Overlays(this.viewer);
        this.eventBus.on('annotationlayerrendered', ({ pageNumber }: PageEvent) =>
            labelUntitledLinks(getPageView(this.viewer, pageNumber).div, this.linkLabel),
        );
    }

    get pdfDocument(): PDFDocumentProxy {
        if (!this.viewer.pdfDocument) {
            throw new Error('pdfDocument was read before the "opened" event');
        }
        return this.viewer.pdfDocument;
    }

    /** Resolves when a page at `destination` is drawn. */
    async openDocument(pdfDocument: PDFDocumentProxy, destination: Destination): Promise<void> {
        const loadedDestination = await loadDestination(pdfDocument, destination);
        // Scrolling within this event keeps pdf.js from drawing page 1 first.
        this.eventBus.on('pagesinit', () => {
            this.showDestination(loadedDestination);
            this.trackPosition();
            this.enableInteraction();
        });
        this.linkService.setDocument(pdfDocument);
        this.viewer.setDocument(pdfDocument);
        await this.viewer.pagesPromise;
    }

    async goTo(destination: Destination): Promise<void> {
        const jumpNumber = ++this.jumpCount;
        const loadedDestination = await loadDestination(this.pdfDocument, destination);
        if (jumpNumber === this.jumpCount) {
            this.showDestination(loadedDestination);
        }
    }

    /** `page` must be in view, since only drawn pages have a text layer. */
    async listSentences(page: number): Promise<Passage[]> {
        const pageElement = getPageView(this.viewer, page).div;
        while (!pageElement.querySelector('.textLayer:not([hidden]) .endOfContent')) {
            await new Promise((resolve) =>
                this.eventBus.on('textlayerrendered', resolve, { once: true }),
            );
        }
        return new PageText(pageElement).listSentences();
    }

    private showDestination(loadedDestination: LoadedDestination): void {
        const { destination, page } = loadedDestination;
        this.viewport.showDestination(loadedDestination);
        if (destination.kind === 'quote') {
            this.overlays.showFlash(page, destination.boxes);
        }
    }

    private async followLink(link: PdfDestination): Promise<void> {
        const target = await resolveLinkTarget(this.pdfDocument, link);
        if (target) {
            sendEvent({ type: 'internalLinkFollowed', origin: this.viewport.getPosition() });
            await this.goTo({ kind: 'page', ...target });
        }
    }

    /** Reports the position, and restores it when the viewport's width changes. */
    private trackPosition(): void {
        let width = this.container.clientWidth;
        let position: ReadingPosition = this.viewport.getPosition();
        let timer: number | undefined;

        const reportPosition = (): void => {
            timer = undefined;
            sendEvent({ type: 'positionChanged', position });
            this.viewport.releaseDistantPages();
        };
        reportPosition();

        this.eventBus.on('updateviewarea', () => {
            if (width > 0 && this.container.clientWidth === width) {
                position = this.viewport.getPosition();
                timer ??= window.setTimeout(reportPosition, POSITION_REPORT_INTERVAL_MS);
            }
        });

        new ResizeObserver(() => {
            const { clientWidth } = this.container;
            if (clientWidth > 0 && clientWidth !== width) {
                this.viewport.showPosition(position);
            }
            width = clientWidth;
            this.viewer.update();
        }).observe(this.container);
    }

    private enableInteraction(): void {
        enablePinchZoom(this.viewer, this.viewport);
        enableDoubleTapZoom(this.viewer, this.viewport);
        reportSelectionChanges(this.container);
        repairStructureTrees(this.container);
        this.container.addEventListener('click', (event) => this.handleClick(event));
    }

    private handleClick({ target, clientX, clientY }: MouseEvent): void {
        const isLink = target instanceof Element && target.closest('a');
        if (isLink || !document.getSelection()?.isCollapsed) {
            return;
        }
        this.overlays.clearFlash();
        const highlight = this.overlays.findHighlight(findPagePoint(this.viewer, clientX, clientY));
        if (highlight) {
            sendEvent({ type: 'highlightPressed', highlightId: highlight.id });
        }
    }
}
