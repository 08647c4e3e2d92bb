const LINE_END_HYPHEN = /([\p{L}-]*\p{L})[-\u2010\u00ad]\s*\n\s*(\p{L}+)/gu;
/** A range or a compound with a number, such as "18–25", keeps its dash and gains no space. */
const LINE_END_DASH = /(\S[-\u2010\u2013]) *\n\s*/g;

/**
 * Joins the lines of `text` into one. A line-end hyphen is kept if it belongs to a compound:
 * one that has another hyphen, continues with a capital, or occurs unbroken in `pageText`.
 */
export const joinLines = (text: string, pageText: string): string =>
    text
        .replace(LINE_END_HYPHEN, (_, head: string, tail: string) => {
            const compound = `${head}-${tail}`;
            const isCompound =
                head.includes('-') || /^\p{Lu}/u.test(tail) || pageText.includes(compound);
            return isCompound ? compound : head + tail;
        })
        .replace(LINE_END_DASH, '$1')
        .replaceAll('\0', '')
        .replace(/\s+/g, ' ')
        .trim();

const MAX_QUERY_VARIANTS = 8;

/**
 * pdf.js drops every line-end hyphen before it searches, including a compound's own, so
 * `query` is also tried without each one of its hyphens.
 */
export const listQueryVariants = (query: string): string[] => {
    const variants = [...query.matchAll(/(?<=\p{L})-(?=\p{L})/gu)].map(
        ({ index }) => query.slice(0, index) + query.slice(index + 1),
    );
    return [query, ...variants].slice(0, MAX_QUERY_VARIANTS);
};
