import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { MAX_REQUEST_BYTES } from '../protocol';
import type { RangeBatcher } from './rangeBatcher';

/** pdf.js parses a long object one chunk at a time, so a sequential read fetches this much. */
const READ_AHEAD_BYTES = 64 * 1024;
const SMALL_FILE_BYTES = 8 * 1024 * 1024;

/**
 * A small file is read in large chunks, which saves round trips. A large one is read in small
 * chunks, because pdf.js may need one chunk for each of its pages before it draws the first.
 */
export const getChunkSize = (fileSize: number): number =>
    (fileSize <= SMALL_FILE_BYTES ? 128 : 2) * 1024;

/** Gives pdf.js the byte ranges that it asks for. */
export class BridgeRangeTransport extends PDFDataRangeTransport {
    private previousEnd = -1;
    private readAhead: { begin: number; bytes: Uint8Array } = { begin: 0, bytes: new Uint8Array() };

    constructor(
        fileSize: number,
        private readonly batcher: RangeBatcher,
    ) {
        super(fileSize, null);
    }

    override requestDataRange(begin: number, end: number): void {
        void this.readBuffered(begin, end).then((bytes) => this.onDataRange(begin, bytes));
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

    /** pdf.js requests a whole file at once to repair it, so a long range is read in parts. */
    private async readRange(begin: number, end: number): Promise<Uint8Array> {
        const bytes = new Uint8Array(end - begin);
        for (let offset = begin; offset < end; offset += MAX_REQUEST_BYTES) {
            const partEnd = Math.min(end, offset + MAX_REQUEST_BYTES);
            bytes.set(await this.batcher.readRange(offset, partEnd), offset - begin);
        }
        return bytes;
    }
}
