import { matchesAllTerms } from '@/src/utils/text';

/** Returns up to `limit` records that pass `filter` and contain every term, in their order. */
type TextSearch<T> = (
    terms: string[],
    options?: { limit: number; filter: (record: T) => boolean },
) => T[];

/** A query that was typed further is tested only against the matches of its beginning. */
export const createTextSearch = <T>(
    records: T[],
    getFoldedText: (record: T) => string,
): TextSearch<T> => {
    const entries = records.map((record) => ({ record, text: getFoldedText(record) }));
    // The latest search that `limit` did not cut short.
    let previous = { terms: [] as string[], matches: entries };

    return (terms, options) => {
        const isNarrower = previous.terms.every((term, index) => terms[index]?.includes(term));
        const matches = [];
        const results = [];
        for (const entry of isNarrower ? previous.matches : entries) {
            if (!matchesAllTerms(entry.text, terms)) continue;
            matches.push(entry);
            if (!options || options.filter(entry.record)) results.push(entry.record);
            if (results.length === options?.limit) return results;
        }
        previous = { terms, matches };
        return results;
    };
};
