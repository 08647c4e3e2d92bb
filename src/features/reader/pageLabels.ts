import i18n from '@/src/i18n';

export type PageLabels = readonly string[] | null;

/** Returns the number printed on `page`, or null if it is the same as the physical number. */
export const getPrintedLabel = (labels: PageLabels, page: number): string | null => {
    const label = labels?.[page - 1];
    return label && label !== String(page) ? label : null;
};

/** Returns "Page 4", or "Page 4 (p. 1247)" where the printed number differs. */
export const formatPage = (labels: PageLabels, page: number): string => {
    const label = getPrintedLabel(labels, page);
    return label
        ? i18n.t('reader:pageWithLabel', { page, label })
        : i18n.t('reader:page', { page });
};

/** Returns the physical pages that `input` can mean: its number first, then its printed label. */
export const findPages = (input: string, pageCount: number, labels: PageLabels): number[] => {
    const text = input.trim().toLowerCase();
    if (text === '') {
        return [];
    }
    const physicalPage = /^\d+$/.test(text) ? Number(text) : 0;
    const labelledPage = (labels ?? []).findIndex((label) => label.toLowerCase() === text) + 1;
    return [...new Set([physicalPage, labelledPage])].filter(
        (page) => page >= 1 && page <= pageCount,
    );
};
