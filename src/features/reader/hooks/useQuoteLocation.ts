import { useEffect, useMemo, useState } from 'react';

import type { Box, Destination } from '@/pdf-viewer/protocol';
import { toApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import { useSyncStore } from '@/src/sync/useSyncStore';

import type { PdfFile } from '../viewer/pdfFile';

/** Where to open a paper. `page` and `bbox` refer to the file with `fileVersion`. */
export interface ReaderTarget {
    page?: number;
    bbox?: number[][];
    quote?: string;
    fileVersion?: number;
}

export interface QuoteLocation {
    /** Null if the target names no page. */
    destination: Destination | null;
    problem: 'quoteNotFound' | 'quoteUnchecked' | null;
}

const createQuoteDestination = (page: number, bbox: number[][]): Destination => ({
    kind: 'quote',
    page,
    boxes: bbox as Box[],
});

const locateQuote = async (
    documentId: string,
    text: string,
    page: number,
): Promise<QuoteLocation> => {
    try {
        const location = await requestApi('post', '/documents/{document_id}/locate', {
            path: { document_id: documentId },
            body: { text, page },
        });
        return { destination: createQuoteDestination(location.page, location.bbox), problem: null };
    } catch (error) {
        const isMissing = toApiError(error).code === 'text_not_found';
        return { destination: null, problem: isMissing ? 'quoteNotFound' : 'quoteUnchecked' };
    }
};

/** Boxes of another file version are never flashed: the server locates the quote again. */
export const useQuoteLocation = (file: PdfFile, target: ReaderTarget): QuoteLocation => {
    const { documentId } = file;
    const { page, quote, fileVersion = file.fileVersion } = target;
    const isOutdated = fileVersion !== file.fileVersion;
    const isOnline = useSyncStore((state) => state.isOnline);
    // A parent may pass an equal `bbox` in a new array on every render.
    const bboxJson = JSON.stringify(isOutdated ? [] : (target.bbox ?? []));
    const [relocation, setRelocation] = useState<QuoteLocation & { quote: string }>();
    const result = isOutdated && relocation?.quote === quote ? relocation : undefined;
    const needsRequest = isOutdated && (!result || result.problem === 'quoteUnchecked');

    const citedDestination = useMemo(
        () => (page ? createQuoteDestination(page, JSON.parse(bboxJson) as number[][]) : null),
        [bboxJson, page],
    );

    useEffect(() => {
        if (!needsRequest || !page || !quote) {
            return;
        }
        let isCurrent = true;
        void locateQuote(documentId, quote, page).then(
            (location) => isCurrent && setRelocation({ ...location, quote }),
        );
        return () => {
            isCurrent = false;
        };
        // `isOnline` repeats a request that failed.
    }, [documentId, isOnline, needsRequest, page, quote]);

    return {
        destination: result?.destination ?? citedDestination,
        problem: result?.problem ?? null,
    };
};
