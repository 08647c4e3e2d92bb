import { fromByteArray } from 'base64-js';

import type { RangeRequest, ReadingPosition, ViewerCommand } from '@/pdf-viewer/protocol';
import { type ApiError, toApiError } from '@/src/api/ApiError';
import type { WebViewHandle } from '@/src/services/types';

import { type PdfFile, readFileRange } from './pdfFile';
import { RangeQueue } from './RangeQueue';

/** The app's end of the bridge: sends commands, and serves the bytes of `file` to the page. */
export class ViewerConnection {
    private webView: WebViewHandle | null = null;
    private rangeQueue: RangeQueue | null = null;
    private position: ReadingPosition | null = null;

    constructor(
        private file: PdfFile,
        private readonly onReadErrorChange: (error: ApiError | null) => void,
    ) {}

    readonly attachWebView = (webView: WebViewHandle | null): void => {
        this.webView = webView;
    };

    readonly sendCommand = (command: ViewerCommand): void => {
        this.webView?.postMessage(JSON.stringify(command));
    };

    readonly retryReads = (): void => {
        this.onReadErrorChange(null);
        this.rangeQueue?.resume();
    };

    /** `file` must have the same bytes as before, as when its download has finished. */
    setFile(file: PdfFile): void {
        this.file = file;
    }

    getPosition(): ReadingPosition | null {
        return this.position;
    }

    setPosition(position: ReadingPosition): void {
        this.position = position;
    }

    /** Call for each new page. Request ids restart there, so older replies are discarded. */
    startServing(): void {
        this.stopServing();
        const rangeQueue = new RangeQueue({
            serveRange: async ({ requestId, begin, end }) => {
                const base64 = fromByteArray(await readFileRange(this.file, begin, end));
                if (this.rangeQueue === rangeQueue) {
                    this.sendCommand({ type: 'provideRange', requestId, base64 });
                }
            },
            onError: (error) => this.onReadErrorChange(toApiError(error)),
        });
        this.rangeQueue = rangeQueue;
    }

    stopServing(): void {
        this.rangeQueue?.close();
        this.rangeQueue = null;
    }

    serveRange(request: RangeRequest): void {
        this.rangeQueue?.enqueue(request);
    }
}
