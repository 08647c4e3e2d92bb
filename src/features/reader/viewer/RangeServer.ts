import { fromByteArray } from 'base64-js';

import type { ByteRange, RangeRequest } from '@/pdf-viewer/protocol';

interface RangeHandlers {
    readRanges: (ranges: ByteRange[]) => Promise<Uint8Array>;
    onData: (requestId: number, base64: string) => void;
    onError: (error: unknown) => void;
}

/** Serves the range requests of one viewer page, and keeps each failed one for a retry. */
export class RangeServer {
    private readonly failedRequests: RangeRequest[] = [];
    private isClosed = false;

    constructor(private readonly handlers: RangeHandlers) {}

    async serveRequest(request: RangeRequest): Promise<void> {
        try {
            const bytes = await this.handlers.readRanges(request.ranges);
            if (!this.isClosed) {
                this.handlers.onData(request.requestId, fromByteArray(bytes));
            }
        } catch (error) {
            if (!this.isClosed) {
                this.failedRequests.push(request);
                this.handlers.onError(error);
            }
        }
    }

    async retryFailedRequests(): Promise<void> {
        const requests = this.failedRequests.splice(0);
        await Promise.all(requests.map((request) => this.serveRequest(request)));
    }

    /** Discards the outcome of reads in progress. */
    close(): void {
        this.isClosed = true;
    }
}
