import type { RangeRequest } from '@/pdf-viewer/protocol';

/** pdf.js can request 1,000 ranges at once, and a request's timeout runs while it waits. */
const MAX_CONCURRENT_READS = 8;

interface RangeHandlers {
    serveRange: (request: RangeRequest) => Promise<void>;
    onError: (error: unknown) => void;
}

/** Serves the viewer's range requests. A failure pauses the queue and keeps the request. */
export class RangeQueue {
    private requests: RangeRequest[] = [];
    private activeCount = 0;
    private isPaused = false;
    private isClosed = false;

    constructor(private readonly handlers: RangeHandlers) {}

    enqueue(request: RangeRequest): void {
        this.requests.push(request);
        this.startReads();
    }

    resume(): void {
        this.isPaused = false;
        this.startReads();
    }

    close(): void {
        this.isClosed = true;
    }

    private startReads(): void {
        if (this.isPaused || this.isClosed) {
            return;
        }
        const requests = this.requests.splice(0, MAX_CONCURRENT_READS - this.activeCount);
        this.activeCount += requests.length;
        requests.forEach((request) => void this.serveRequest(request));
    }

    private async serveRequest(request: RangeRequest): Promise<void> {
        try {
            await this.handlers.serveRange(request);
        } catch (error) {
            this.requests.unshift(request);
            this.isPaused = true;
            if (!this.isClosed) {
                this.handlers.onError(error);
            }
        }
        this.activeCount -= 1;
        this.startReads();
    }
}
