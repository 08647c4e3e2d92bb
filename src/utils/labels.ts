const MAX_LISTED_AUTHORS = 3;
const NAME_SUFFIX = /,?\s+(Jr|Sr|II|III|IV)\.?$/;

interface Work {
    title: string;
    authors: string[];
    year?: number | null;
}

/** Accepts "Given Family" and "Family, Given", and keeps particles: "van der Berg". */
export const getFamilyName = (author: string): string => {
    const name = author.trim().replace(NAME_SUFFIX, '');
    if (name.includes(',')) return name.split(',')[0].trim();
    const words = name.split(/\s+/);
    let startIndex = words.length - 1;
    while (startIndex > 1 && /^[a-z]+$/.test(words[startIndex - 1])) startIndex -= 1;
    return words.slice(startIndex).join(' ');
};

/** Returns "Okafor, Brandt, Liu", or "Lindqvist et al." for a longer list. */
export const formatAuthors = (authors: string[]): string =>
    authors.length > MAX_LISTED_AUTHORS
        ? `${getFamilyName(authors[0])} et al.`
        : authors.map(getFamilyName).join(', ');

/** Joins the non-empty `parts` with a middle dot. */
export const joinLabels = (...parts: (string | number | null | undefined | false)[]): string =>
    parts.filter(Boolean).join(' · ');

/** Returns "Okafor 2024", or the title of a work without authors. */
export const formatSourceLabel = ({ title, authors, year }: Work): string =>
    authors.length > 0 ? [getFamilyName(authors[0]), year].filter(Boolean).join(' ') : title;

/** Returns the host of `url` without "www.", or `url` itself if it has no scheme. */
export const formatHost = (url: string): string =>
    /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#:]+)/i.exec(url)?.[1] ?? url;
