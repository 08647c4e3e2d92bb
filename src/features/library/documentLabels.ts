import type { Document } from '@/src/api/types';
import type { IconName } from '@/src/components/common/Icon';
import i18n from '@/src/i18n';
import { countDaysSince, formatLongDate } from '@/src/i18n/format';
import { formatAuthors, formatHost, joinLabels } from '@/src/utils/labels';

const t = i18n.getFixedT(null, 'library');

export const SOURCE_ICONS: Record<Document['source'], IconName> = {
    upload: 'document-text-outline',
    scan: 'scan-outline',
    link: 'link-outline',
    search: 'search-outline',
    import: 'albums-outline',
};

/** Returns "Scanned today" or "Uploaded 3 February". */
export const formatAddedLabel = (source: Document['source'], addedAt: string): string =>
    t(`source.${source}`, {
        date: countDaysSince(addedAt) <= 0 ? t('source.today') : formatLongDate(addedAt),
    });

/** Returns "Okafor, Brandt · 2024", falling back to the site and then to the date added. */
export const formatByline = ({ authors, url, year, source, addedAt }: Document): string =>
    joinLabels(formatAuthors(authors) || (url && formatHost(url)), year) ||
    formatAddedLabel(source, addedAt);

/** The server reports a fraction only during OCR. The other steps have a fixed share of the bar. */
export const getProcessingStep = (document: Document): { label: string; progress: number } => {
    if (document.processing === 'queued') return { label: t('status.queued'), progress: 0.1 };
    if (document.processing === 'uploading') return { label: t('status.fetching'), progress: 0.3 };
    if (document.progress === null) return { label: t('status.indexing'), progress: 0.65 };
    const percent = Math.round(document.progress * 100);
    return { label: t('status.recognizing', { percent }), progress: document.progress };
};
