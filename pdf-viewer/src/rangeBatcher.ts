import { type ByteRange, MAX_REQUEST_BYTES, MAX_REQUEST_RANGE_COUNT } from '../protocol';
import { sendEvent } from './bridge';

/** While this many requests are unanswered, further reads accumulate into full batches. */
const MAX_PENDING_REQUEST_COUNT = 4;

interface Read extends ByteRange {
    resolve: (bytes: Uint8Array) => void;
}

/**
 * Combines reads into few requests to the app. pdf.js starts one read for each page of a flat page
 * tree, and online each request is an HTTP round trip.
 */
export class RangeBatcher {
    private readonly queuedReads: Read[] = [];
    private readonly readsByRequestId = new Map<number, Read[]>();
    private nextRequestId = 0;
    private flushTimer: number | undefined;

    /** The range is at most `MAX_REQUEST_BYTES` long. The app retries, so this never rejects. */
    readRange(begin: number, end: number): Promise<Uint8Array> {
        return new Promise((resolve) => {
            this.queuedReads.push({ begin, end, resolve });
            // Each read arrives in its own message from the worker, so a microtask would be too early.
            this.flushTimer ??= window.setTimeout(() => {
                this.flushTimer = undefined;
                this.sendRequests();
            });
        });
    }

    /** `bytes` holds the request's ranges, concatenated. */
    completeRequest(requestId: number, bytes: Uint8Array): void {
        let offset = 0;
        for (const { begin, end, resolve } of this.readsByRequestId.get(requestId) ?? []) {
            resolve(bytes.subarray(offset, offset + end - begin));
            offset += end - begin;
        }
        this.readsByRequestId.delete(requestId);
        this.sendRequests();
    }

    private sendRequests(): void {
        while (
            this.queuedReads.length > 0 &&
            this.readsByRequestId.size < MAX_PENDING_REQUEST_COUNT
        ) {
            const requestId = this.nextRequestId++;
            const reads = this.takeBatch();
            this.readsByRequestId.set(requestId, reads);
            const ranges = reads.map(({ begin, end }) => ({ begin, end }));
            sendEvent({ type: 'rangesRequested', requestId, ranges });
        }
    }

    private takeBatch(): Read[] {
        let readCount = 0;
        let byteCount = 0;
        for (const { begin, end } of this.queuedReads.slice(0, MAX_REQUEST_RANGE_COUNT)) {
            byteCount += end - begin;
            if (byteCount > MAX_REQUEST_BYTES) {
                break;
            }
            readCount += 1;
        }
        return this.queuedReads.splice(0, readCount);
    }
}
