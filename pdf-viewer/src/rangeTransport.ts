import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { sendEvent } from './bridge';
import { decodeBase64 } from './resources';

/** pdf.js requests a whole file at once to repair it, so long ranges are read in parts. */
const MAX_MESSAGE_BYTES = 512 * 1024;
const SMALL_FILE_BYTES = 8 * 1024 * 1024;

/**
 * A small file is read in large chunks, which saves round trips. A large one is read in small
 * chunks, because pdf.js may need one chunk for each of its pages before it draws the first.
 */
export const getChunkSize = (fileSize: number): number =>
    (fileSize <= SMALL_FILE_BYTES ? 128 : 8) * 1024;

/** Reads the PDF from the app in byte ranges. The app retries a failed read, so none rejects. */
export class BridgeRangeTransport extends PDFDataRangeTransport {
    private readonly pendingReads = new Map<number, (bytes: Uint8Array) => void>();
    private nextRequestId = 0;

    constructor(fileSize: number) {
        super(fileSize, null);
    }

    override requestDataRange(begin: number, end: number): void {
        void this.readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes));
    }

    completeRead(requestId: number, base64: string): void {
        this.pendingReads.get(requestId)?.(decodeBase64(base64));
        this.pendingReads.delete(requestId);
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
