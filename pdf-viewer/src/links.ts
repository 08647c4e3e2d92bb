import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { type EventBus, PDFLinkService } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { clampValue } from '../geometry';
import { isWebUrl, type OutlineEntry } from '../protocol';
import { sendEvent } from './bridge';
import { convertPdfPoint } from './pageLines';

const MAX_OUTLINE_ENTRIES = 1000;

/** A destination's name, or its array of page, view mode and coordinates. */
export type PdfDestination = string | unknown[] | null;
type LinkTarget = Pick<OutlineEntry, 'page' | 'left' | 'top'>;
type PageReference = Parameters<PDFDocumentProxy['getPageIndex']>[0];

/** Returns the x and y of the top left corner that a view mode asks for, where it gives them. */
const getViewCorner = (mode: string, parameters: unknown[]): unknown[] => {
    switch (mode) {
        case 'XYZ':
            return parameters;
        case 'FitH':
        case 'FitBH':
            return [null, parameters[0]];
        case 'FitR':
            return [parameters[0], parameters[3]];
        default:
            return [];
    }
};

/** Returns null for a destination that names no page of the document. */
export const resolveLinkTarget = async (
    pdfDocument: PDFDocumentProxy,
    destination: PdfDestination,
): Promise<LinkTarget | null> => {
    try {
        const array: unknown[] | null =
            typeof destination === 'string'
                ? await pdfDocument.getDestination(destination)
                : destination;
        const [reference, mode, ...parameters] = array ?? [];
        const pageIndex =
            typeof reference === 'number'
                ? reference
                : await pdfDocument.getPageIndex(reference as PageReference);
        const pdfPage = await pdfDocument.getPage(pageIndex + 1);
        const [x, y] = getViewCorner((mode as { name: string }).name, parameters);
        if (typeof y !== 'number') {
            return { page: pageIndex + 1, left: 0, top: 0 };
        }
        const [left, top] = convertPdfPoint(pdfPage, typeof x === 'number' ? x : 0, y);
        return { page: pageIndex + 1, left: clampValue(left, 0, 1), top: clampValue(top, 0, 1) };
    } catch {
        return null;
    }
};

interface OutlineNode {
    title: string;
    dest: PdfDestination;
    items: OutlineNode[];
}

const flattenOutline = (nodes: OutlineNode[], depth: number): [OutlineNode, number][] =>
    nodes.flatMap((node) => [[node, depth], ...flattenOutline(node.items, depth + 1)]);

export const loadOutline = async (pdfDocument: PDFDocumentProxy): Promise<OutlineEntry[]> => {
    const nodes = ((await pdfDocument.getOutline()) as OutlineNode[] | null) ?? [];
    const entries = await Promise.all(
        flattenOutline(nodes, 0)
            .slice(0, MAX_OUTLINE_ENTRIES)
            .map(async ([{ title, dest }, depth]) => {
                const target = await resolveLinkTarget(pdfDocument, dest);
                return target && title.trim() ? [{ title: title.trim(), depth, ...target }] : [];
            }),
    );
    return entries.flat();
};

/** Hands every link to the app or to `onInternalLink`, so that the page itself never navigates. */
export class BridgeLinkService extends PDFLinkService {
    constructor(
        eventBus: EventBus,
        private readonly onInternalLink: (destination: PdfDestination) => Promise<void>,
    ) {
        super({ eventBus });
    }

    override goToDestination(destination: PdfDestination): Promise<void> {
        return this.onInternalLink(destination);
    }

    override addLinkAttributes(link: HTMLAnchorElement, url: string): void {
        if (!isWebUrl(url)) {
            link.hidden = true;
            return;
        }
        link.href = '#';
        link.title = url;
        link.onclick = (event) => {
            event.preventDefault();
            sendEvent({ type: 'externalLinkPressed', url });
        };
    }
}
