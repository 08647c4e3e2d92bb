/** The JSON messages between the app and the viewer page. Both sides import this file. */

/** Left, top, right and bottom, as fractions of the displayed page with the origin at top left. */
export type Box = [left: number, top: number, right: number, bottom: number];

/** Four corners as eight numbers (x, y, x, y, …), in the same space as a Box. */
export type Quad = number[];

export type HighlightColor = 'yellow' | 'green' | 'blue' | 'pink';

export interface ViewerHighlight {
    id: string;
    page: number;
    quads: Quad[];
    color: HighlightColor;
    hasNote: boolean;
}

/** A run of text on one page, with one quad per line. */
export interface Passage {
    page: number;
    text: string;
    quads: Quad[];
}

export interface TextSelection {
    /** One passage for each page that the selection covers. */
    passages: Passage[];
    /** The vertical extent of the selection in points, measured from the top of the viewport. */
    top: number;
    bottom: number;
}

export interface ReadingPosition {
    page: number;
    /** The viewport's top left corner in fractions of `page`; negative if it precedes the page. */
    left: number;
    top: number;
    /** 1 fits the width of `page` to the viewport. */
    zoom: number;
}

export type Destination =
    | { kind: 'position'; position: ReadingPosition }
    /** Keeps the zoom. `left` and `top` are fractions of the page. */
    | { kind: 'page'; page: number; left?: number; top?: number }
    /** Zooms to the column that contains `boxes` and flashes them. */
    | { kind: 'quote'; page: number; boxes: Box[] };

export interface OutlineEntry {
    title: string;
    depth: number;
    page: number;
    left: number;
    top: number;
}

export interface SearchResult {
    /** The 1-based number of the selected match; 0 if there is none. */
    matchNumber: number;
    matchCount: number;
    isPending: boolean;
}

export interface Appearance {
    colorScheme: 'light' | 'dark';
    isMotionReduced: boolean;
    /** The accessible name of a link that has no text of its own. */
    linkLabel: string;
}

export interface ByteRange {
    begin: number;
    /** Exclusive. */
    end: number;
}

/** The limits of one RangeRequest, which the server enforces too. */
export const MAX_REQUEST_RANGE_COUNT = 256;
export const MAX_REQUEST_BYTES = 512 * 1024;

export interface RangeRequest {
    requestId: number;
    ranges: ByteRange[];
}

/** Sent by the app. */
export type ViewerCommand =
    | { type: 'open'; fileSize: number; destination: Destination }
    /** `base64` encodes the requested ranges, concatenated. */
    | { type: 'provideRanges'; requestId: number; base64: string }
    | { type: 'setAppearance'; appearance: Appearance }
    | { type: 'setHighlights'; highlights: ViewerHighlight[] }
    | { type: 'goTo'; destination: Destination }
    | { type: 'zoomBy'; factor: number }
    | { type: 'search'; query: string }
    | { type: 'selectMatch'; direction: 'next' | 'previous' }
    | { type: 'clearSelection' }
    | { type: 'loadOutline' }
    | { type: 'sortHighlights' }
    | { type: 'loadSentences'; page: number };

/** Sent by the viewer page. */
export type ViewerEvent =
    | { type: 'ready' }
    | ({ type: 'rangesRequested' } & RangeRequest)
    /** The destination of `open` is drawn. `pageLabels` are the ones that the PDF declares. */
    | { type: 'opened'; pageCount: number; pageLabels: string[] | null }
    | { type: 'openFailed'; reason: 'passwordProtected' | 'damaged' }
    | { type: 'positionChanged'; position: ReadingPosition }
    | { type: 'selectionChanged'; selection: TextSelection | null }
    | { type: 'highlightPressed'; highlightId: string }
    | { type: 'searchUpdated'; result: SearchResult }
    | { type: 'internalLinkFollowed'; origin: ReadingPosition }
    | { type: 'externalLinkPressed'; url: string }
    | { type: 'outlineLoaded'; entries: OutlineEntry[] }
    /** The ids of the last `setHighlights`, in reading order. */
    | { type: 'highlightsSorted'; highlightIds: string[] }
    | { type: 'sentencesLoaded'; page: number; sentences: Passage[] };

export const isWebUrl = (url: string): boolean => /^https?:\/\//i.test(url);
