import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { sendEvent } from './bridge';
import { decodeBase64 } from './resources';

/** pdf.js requests a whole file at once to repair it, so long ranges are read in parts. */
const MAX_MESSAGE_BYTES = 512 * 1024;
/** pdf.js parses a long object one chunk at a time, so a sequential read fetches this much. */
const READ_AHEAD_BYTES = 64 * 1024;
const SMALL_FILE_BYTES = 8 * 1024 * 1024;

/**
 * A small file is read in large chunks, which saves round trips. A large one is read in small
 * chunks, because pdf.js may need one chunk for each of its pages before it draws the first.
 */
export const getChunkSize = (fileSize: number): number =>
    (fileSize <= SMALL_FILE_BYTES ? 128 : 2) * 1024;

/** Reads the PDF from the app in byte ranges. The app retries a failed read, so none rejects. */
export class BridgeRangeTransport extends PDFDataRangeTransport {
    private readonly pendingReads = new Map<number, (bytes: Uint8Array) => void>();
    private nextRequestId = 0;
    private previousEnd = -1;
    private readAhead: { begin: number; bytes: Uint8Array } = { begin: 0, bytes: new Uint8Array() };

    constructor(fileSize: number) {
        super(fileSize, null);
    }

    override requestDataRange(begin: number, end: number): void {
        void this.readBuffered(begin, end).then((bytes) => this.onDataRange(begin, bytes));
    }

    completeRead(requestId: number, base64: string): void {
        this.pendingReads.get(requestId)?.(decodeBase64(base64));
        this.pendingReads.delete(requestId);
    }

    private async readBuffered(begin: number, end: number): Promise<Uint8Array> {
        const isSequential = begin === this.previousEnd;
        this.previousEnd = end;
        const offset = begin - this.readAhead.begin;
        if (offset >= 0 && offset + end - begin <= this.readAhead.bytes.length) {
            return this.readAhead.bytes.slice(offset, offset + end - begin);
        }
        if (!isSequential || end - begin >= READ_AHEAD_BYTES) {
            return this.readRange(begin, end);
        }
        const bytes = await this.readRange(begin, Math.min(this.length, begin + READ_AHEAD_BYTES));
        this.readAhead = { begin, bytes };
        return bytes.slice(0, end - begin);
    }

    private async readRange(begin: number, end: number): Promise<Uint8Array> {
        const bytes = new Uint8Array(end - begin);
        for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
            const part = await this.readPart(offset, Math.min(end, offset + MAX_MESSAGE_BYTES));
            bytes.set(part, offset - begin);
        }
        return bytes;
    }

    private readPart(begin: number, end: number): Promise<Uint8Array> {
        const requestId = this.nextRequestId++;
        return new Promise((resolve) => {
            this.pendingReads.set(requestId, resolve);
            sendEvent({ type: 'rangeRequested', requestId, begin, end });
        });
    }
}
