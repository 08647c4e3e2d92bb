export const labelUntitledLinks = (pageElement: HTMLElement, label: string): void => {
    for (const link of pageElement.querySelectorAll<HTMLElement>('.linkAnnotation > a')) {
        link.title ||= label;
    }
};

/** pdf.js gives a tagged table's caption and footer no role, which ARIA forbids in a table. */
const repairTables = (structureTree: Element): void => {
    for (const part of structureTree.querySelectorAll('[role="table"] > :not([role])')) {
        if (part.querySelector('[role="row"]')) {
            part.setAttribute('role', 'rowgroup');
        } else {
            part.parentElement?.before(part);
        }
    }
};

/** pdf.js adds the structure tree of a tagged page without an event, so the DOM is observed. */
export const repairStructureTrees = (container: HTMLElement): void =>
    new MutationObserver((mutations) => {
        for (const node of mutations.flatMap(({ addedNodes }) => [...addedNodes])) {
            if (node instanceof Element && node.classList.contains('structTree')) {
                repairTables(node);
            }
        }
    }).observe(container, { childList: true, subtree: true });
