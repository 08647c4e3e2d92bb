import type { RangeRequest, ReadingPosition, ViewerCommand } from '@/pdf-viewer/protocol';
import { type ApiError, toApiError } from '@/src/api/ApiError';
import type { WebViewHandle } from '@/src/services/types';

import { readFileRanges } from './fileRanges';
import type { PdfFile } from './pdfFile';
import { RangeServer } from './RangeServer';

/** The app's end of the bridge: sends commands, and serves the bytes of `file` to the page. */
export class ViewerConnection {
    private webView: WebViewHandle | null = null;
    private rangeServer: RangeServer | null = null;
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
        void this.rangeServer?.retryFailedRequests();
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
        this.rangeServer = new RangeServer({
            readRanges: (ranges) => readFileRanges(this.file, ranges),
            onData: (requestId, base64) =>
                this.sendCommand({ type: 'provideRanges', requestId, base64 }),
            onError: (error) => this.onReadErrorChange(toApiError(error)),
        });
    }

    stopServing(): void {
        this.rangeServer?.close();
        this.rangeServer = null;
    }

    serveRanges(request: RangeRequest): void {
        void this.rangeServer?.serveRequest(request);
    }
}
