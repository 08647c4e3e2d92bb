import type { TextSelection } from '../protocol';
import { sendEvent } from './bridge';
import { PageText } from './passages';

/** The selection is reported once it and the scroll position have been stable for this long. */
const DEBOUNCE_MS = 150;

const readSelection = (container: HTMLElement): TextSelection | null => {
    const selection = document.getSelection();
    if (!selection || selection.isCollapsed) {
        return null;
    }
    const range = selection.getRangeAt(0);
    const passages = [...container.querySelectorAll<HTMLElement>('.page[data-loaded]')].flatMap(
        (pageElement) => new PageText(pageElement).getSelectedPassage(range) ?? [],
    );
    const { top, bottom } = range.getBoundingClientRect();
    const isVisible = bottom > 0 && top < container.clientHeight;
    return passages.length > 0 && isVisible ? { passages, top, bottom } : null;
};

/** Reports null while the selection or the page moves, so that no toolbar covers the handles. */
export const reportSelectionChanges = (container: HTMLElement): void => {
    let timer: number | undefined;
    let hasSelection = false;

    const reportSelection = (selection: TextSelection | null): void => {
        if (selection || hasSelection) {
            sendEvent({ type: 'selectionChanged', selection });
        }
        hasSelection = selection !== null;
    };

    const handleChange = (): void => {
        reportSelection(null);
        window.clearTimeout(timer);
        timer = window.setTimeout(() => reportSelection(readSelection(container)), DEBOUNCE_MS);
    };

    document.addEventListener('selectionchange', handleChange);
    container.addEventListener('scroll', handleChange, { passive: true });
};
