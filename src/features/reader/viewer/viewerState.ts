import type {
    OutlineEntry,
    Passage,
    ReadingPosition,
    SearchResult,
    TextSelection,
    ViewerEvent,
} from '@/pdf-viewer/protocol';
import type { ApiError } from '@/src/api/ApiError';

/** A PDF that ends the web process this often is reported instead of being reloaded again. */
const MAX_AUTOMATIC_RELOADS = 3;
const MAX_HISTORY_LENGTH = 20;

export interface ViewerState {
    /** Incremented to replace the web view. */
    loadCount: number;
    crashCount: number;
    status: 'starting' | 'ready' | 'opened';
    failure: 'passwordProtected' | 'damaged' | 'crashed' | null;
    readError: ApiError | null;
    pageCount: number;
    pageLabels: string[] | null;
    page: number;
    /** Where the user was before each jump, most recent last. */
    history: ReadingPosition[];
    selection: TextSelection | null;
    searchResult: SearchResult | null;
    outline: OutlineEntry[] | null;
    sentences: { page: number; sentences: Passage[] } | null;
    orderedHighlightIds: string[];
}

export type ViewerAction =
    | ViewerEvent
    | { type: 'crashed' }
    | { type: 'reloadRequested' }
    | { type: 'readErrorChanged'; error: ApiError | null }
    | { type: 'jumped'; origin: ReadingPosition }
    | { type: 'historyTruncated'; length: number };

export const INITIAL_VIEWER_STATE: ViewerState = {
    loadCount: 0,
    crashCount: 0,
    status: 'starting',
    failure: null,
    readError: null,
    pageCount: 0,
    pageLabels: null,
    page: 1,
    history: [],
    selection: null,
    searchResult: null,
    outline: null,
    sentences: null,
    orderedHighlightIds: [],
};

const reloadViewer = (state: ViewerState, crashCount: number): ViewerState => ({
    ...state,
    loadCount: state.loadCount + 1,
    crashCount,
    status: 'starting',
    failure: crashCount > MAX_AUTOMATIC_RELOADS ? 'crashed' : null,
    readError: null,
    selection: null,
});

export const reduceViewerState = (state: ViewerState, action: ViewerAction): ViewerState => {
    switch (action.type) {
        case 'ready':
            return { ...state, status: 'ready' };
        case 'opened': {
            const { pageCount, pageLabels } = action;
            return { ...state, status: 'opened', pageCount, pageLabels };
        }
        case 'openFailed':
            return { ...state, failure: action.reason };
        case 'crashed':
            return reloadViewer(state, state.crashCount + 1);
        case 'reloadRequested':
            return reloadViewer(state, 0);
        case 'readErrorChanged':
            return action.error === state.readError ? state : { ...state, readError: action.error };
        case 'positionChanged':
            return action.position.page === state.page
                ? state
                : { ...state, page: action.position.page };
        case 'jumped':
        case 'internalLinkFollowed':
            return {
                ...state,
                history: [...state.history, action.origin].slice(-MAX_HISTORY_LENGTH),
            };
        case 'historyTruncated':
            return { ...state, history: state.history.slice(0, action.length) };
        case 'selectionChanged':
            return { ...state, selection: action.selection };
        case 'searchUpdated':
            return { ...state, searchResult: action.result };
        case 'outlineLoaded':
            return { ...state, outline: action.entries };
        case 'sentencesLoaded':
            return { ...state, sentences: action };
        case 'highlightsSorted':
            return { ...state, orderedHighlightIds: action.highlightIds };
        default:
            return state;
    }
};
