/** The limit of `POST /documents/link`. */
export const MAX_LINK_TEXT_LENGTH = 4_000;

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060]/g;

/** In order of precedence. Looser than the server's parser, which has the final say. */
const LINK_PATTERNS = [
    /https?:\/\/\S+/i,
    /^[<(["'“‘«]*[^\s/@.]+(?:\.[^\s/@.]+)*\.[a-z]{2,24}(?:[:/?#]\S*|[^\w\s]*)$/i,
    /\b10\.\d{4,9}(?:\/|%2f)\S+/i,
    /(?:^[<(["'“‘«]*|\barxiv\W{0,3})(?:\d{4}\.\d{4,5}|[a-z.-]{2,20}\/\d{7})(?:v\d+)?\b/i,
    /\b(?:pmid\W{0,3}|pmc)\d+\b/i,
];

/** Returns the first URL, DOI, arXiv id, PMID or PMCID in `text`, or `null`. */
export const findLink = (text: string): string | null => {
    const visibleText = text.replace(INVISIBLE_CHARACTERS, '').trim();
    const link = LINK_PATTERNS.map((pattern) => pattern.exec(visibleText)?.[0]).find(Boolean);
    return link?.slice(0, MAX_LINK_TEXT_LENGTH) ?? null;
};
