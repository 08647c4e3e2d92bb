/** A file outside the app's storage, such as a picked document. Valid only until the app exits. */
export interface ExternalFile {
    uri: string;
    name: string;
    mimeType: string | null;
    sizeBytes: number;
}

export interface TransferOptions {
    url: string;
    headers: Record<string, string>;
    /** Receives the completed fraction, from 0 to 1. */
    onProgress?: (fraction: number) => void;
    signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
    method: 'POST' | 'PUT';
    mimeType: string;
    /** Multipart text fields. The file is the field `file`, named by the path's last segment. */
    fields: Record<string, string>;
}

export interface UploadResponse {
    status: number;
    body: string;
}

/**
 * The app's private files. Every `path` is relative (`users/<id>/papers/<id>.pdf`), because the
 * iOS container moves on update. Writes create parent directories and replace existing files.
 */
export interface FileStorage {
    /** Resolves to `null` if there is no file at `path`. */
    getSize(path: string): Promise<number | null>;
    /** Returns a URI for an image component. Do not persist it. */
    getUri(path: string): Promise<string>;
    /** Takes over the temporary file at `sourceUri`, which is invalid afterwards. */
    importFile(sourceUri: string, path: string): Promise<void>;
    moveFile(sourcePath: string, path: string): Promise<void>;
    writeText(path: string, text: string): Promise<void>;
    /** Reads at most `length` bytes from `offset`, without loading the whole file. */
    readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
    /** Leaves `path` unchanged unless the whole file arrives. Rejects with `TransferError`. */
    downloadFile(path: string, options: TransferOptions): Promise<void>;
    /** Resolves for any HTTP status. Rejects with `TransferError` when no response arrives. */
    uploadFile(path: string, options: UploadOptions): Promise<UploadResponse>;
    /** Does nothing if there is no file at `path`. */
    deleteFile(path: string): Promise<void>;
    /** Does nothing if there is no directory at `path`. */
    deleteDirectory(path: string): Promise<void>;
}

export interface DocumentPicker {
    /** Resolves to an empty list if the user cancels. */
    pickFiles(options: { mimeTypes: string[]; allowMultiple: boolean }): Promise<ExternalFile[]>;
}

export interface Scanner {
    /** Prompts if the system allows it. Resolves to whether permission is granted. */
    requestCameraPermission(): Promise<boolean>;
    /** Never prompts. */
    hasCameraPermission(): Promise<boolean>;
    openSettings(): Promise<void>;
    /**
     * Opens the camera with edge detection and resolves to temporary image URIs for `importFile`,
     * or to an empty list if the user cancels. iOS ignores `maxPageCount`. Rejects where edge
     * detection is unavailable (Android without Play services).
     */
    scanPages(maxPageCount: number): Promise<string[]>;
}

export interface PdfPrinter {
    /** Writes a PDF with one page per image. All paths are `FileStorage` paths. */
    printImages(imagePaths: string[], outputPath: string): Promise<void>;
}

export interface ShareSheet {
    shareText(text: string): Promise<void>;
    /** Shares `text` as a temporary file. Path separators in `fileName` are replaced. */
    shareTextFile(fileName: string, text: string, mimeType: string): Promise<void>;
    /** The recipient sees the last segment of `path` as the file name. */
    shareFile(path: string, mimeType: string): Promise<void>;
}
