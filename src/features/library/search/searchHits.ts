import { convertQuadToBox } from '@/pdf-viewer/geometry';
import type { Citation, Document, Highlight } from '@/src/api/types';

import type { ReaderTarget } from '../types';

/** A highlight or a passage that matches the search. */
export interface SearchHit {
    document: Document;
    text: string;
    highlight?: Highlight;
    target: ReaderTarget & { page: number };
}

export const createHighlightHit = (highlight: Highlight, document: Document): SearchHit => ({
    document,
    highlight,
    text: highlight.text,
    target: {
        documentId: document.id,
        page: highlight.page,
        bbox: highlight.quads.map(convertQuadToBox),
        quote: highlight.text,
        fileVersion: highlight.fileVersion,
    },
});

export const createPassageHit = (passage: Citation, document: Document): SearchHit => ({
    document,
    text: passage.quote,
    target: {
        documentId: document.id,
        page: passage.page ?? 1,
        bbox: passage.bbox ?? undefined,
        quote: passage.quote,
        fileVersion: passage.fileVersion ?? undefined,
    },
});
