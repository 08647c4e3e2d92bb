import type { ReferenceEntry, ReferenceLists, ReferenceStyle } from '@/src/api/draftTypes';
import type { Citation } from '@/src/api/types';
import i18n from '@/src/i18n';
import { getFamilyName } from '@/src/utils/labels';

import { getCitedDocument, getSourceId, listSources } from './referenceCache';

export interface Bibliography {
    style: ReferenceStyle;
    /** One for each source, in the style's order. In a numeric style `label` is the number. */
    entries: ReferenceEntry[];
    /** Whether an entry was built on the device, because the server has not formatted it yet. */
    isSimplified: boolean;
}

function buildSimpleEntry(citation: Citation): ReferenceEntry {
    const document = getCitedDocument(citation);
    const { authors = [], year, venue, doi, title = citation.title } = document ?? {};
    const date = year ?? i18n.t('drafts:references.noDate');
    const names = authors.map(getFamilyName);
    const name = names.length > 2 ? `${names[0]} et al.` : names.join(' & ');
    const parts = [`${authors.join(', ') || title} (${date})`, name && title, venue];
    const link = doi ? `https://doi.org/${doi}` : (document?.url ?? citation.url ?? '');
    return {
        sourceId: getSourceId(citation),
        label: document ? `${name || title}, ${date}` : citation.sourceLabel,
        runs: [{ text: `${parts.filter(Boolean).join('. ')}. ${link}`.trim(), isItalic: false }],
    };
}

function numberEntry(entry: ReferenceEntry, n: number, style: ReferenceStyle): ReferenceEntry {
    const text = style === 'ieee' ? `[${n}] ` : `${n}. `;
    return { ...entry, label: String(n), runs: [{ text, isItalic: false }, ...entry.runs] };
}

/** @param citations In order of first use. */
export function buildBibliography(
    citations: Citation[],
    style: ReferenceStyle,
    lists: ReferenceLists | undefined,
): Bibliography {
    const formattedEntries = lists?.[style] ?? [];
    const entries = listSources(citations).map(
        (citation) =>
            formattedEntries.find(({ sourceId }) => sourceId === getSourceId(citation)) ??
            buildSimpleEntry(citation),
    );
    const isSimplified = entries.some((entry) => !formattedEntries.includes(entry));
    if (style !== 'apa') {
        const numberedEntries = entries.map((entry, index) => numberEntry(entry, index + 1, style));
        return { style, isSimplified, entries: numberedEntries };
    }
    entries.sort((a, b) =>
        isSimplified
            ? a.label.localeCompare(b.label)
            : formattedEntries.indexOf(a) - formattedEntries.indexOf(b),
    );
    return { style, isSimplified, entries };
}

/** Returns "(Okafor et al., 2024, p. 4)", "[1, p. 4]" or "(1, p. 4)", with printed page numbers. */
export function formatInTextCitation(cited: Citation[], { style, entries }: Bibliography): string {
    const parts = entries.flatMap(({ sourceId, label }) => {
        const citations = cited.filter((citation) => getSourceId(citation) === sourceId);
        const pages = [...new Set(citations.flatMap((one) => one.pageLabel ?? one.page ?? []))];
        const locator = `, ${pages.length > 1 ? 'pp.' : 'p.'} ${pages.join(', ')}`;
        return citations.length === 0 ? [] : [pages.length === 0 ? label : label + locator];
    });
    if (parts.length === 0) return '';
    return style === 'ieee' ? `[${parts.join('], [')}]` : `(${parts.join('; ')})`;
}
