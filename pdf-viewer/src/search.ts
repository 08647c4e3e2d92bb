import {
    type EventBus,
    FindState,
    PDFFindController,
    type PDFLinkService,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { listQueryVariants } from '../text';
import { sendEvent } from './bridge';

interface FindUpdate {
    state?: number;
    matchesCount: { current: number; total: number };
}

/** Drives the pdf.js find controller, which folds ligatures, accents and line-end hyphens. */
export class Search {
    readonly findController: PDFFindController;
    private query = '';

    constructor(
        private readonly eventBus: EventBus,
        linkService: PDFLinkService,
    ) {
        this.findController = new PDFFindController({ eventBus, linkService });
        const reportResult = ({ state, matchesCount }: FindUpdate): void =>
            sendEvent({
                type: 'searchUpdated',
                result: {
                    matchNumber: matchesCount.current,
                    matchCount: matchesCount.total,
                    isPending: state === FindState.PENDING,
                },
            });
        eventBus.on('updatefindcontrolstate', reportResult);
        eventBus.on('updatefindmatchescount', reportResult);
    }

    /** An empty `query` ends the search. */
    setQuery(query: string): void {
        this.query = query.trim();
        if (this.query) {
            this.dispatchFind('', false);
        } else {
            this.eventBus.dispatch('findbarclose', {});
        }
    }

    selectMatch(direction: 'next' | 'previous'): void {
        this.dispatchFind('again', direction === 'previous');
    }

    private dispatchFind(type: '' | 'again', findPrevious: boolean): void {
        this.eventBus.dispatch('find', {
            type,
            query: listQueryVariants(this.query),
            findPrevious,
            highlightAll: true,
            caseSensitive: false,
            entireWord: false,
            matchDiacritics: false,
        });
    }
}
