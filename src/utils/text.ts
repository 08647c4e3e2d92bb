const NON_ASCII = /[^\x00-\x7f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode normalization does not decompose. */
const ASCII_EQUIVALENTS: Record<string, string> = {
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    þ: 'th',
    ð: 'd',
    đ: 'd',
    ı: 'i',
    ł: 'l',
    ø: 'o',
    '‘': "'",
    '’': "'",
    '“': '"',
    '”': '"',
    '‐': '-',
    '–': '-',
    '—': '-',
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

/** Removes case, accents and ligatures, so that "muller" matches "Müller". */
export const foldText = (text: string): string => {
    if (!NON_ASCII.test(text)) return text.toLowerCase();
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_MARKS, '')
        .replace(REPLACEABLE_CHARACTERS, (character) => ASCII_EQUIVALENTS[character]);
};

/** Splits `query` into folded words. */
export const parseSearchTerms = (query: string): string[] =>
    foldText(query).split(/\s+/).filter(Boolean);

export const matchesAllTerms = (foldedText: string, terms: string[]): boolean => {
    // A loop, because `every` would allocate a closure for each of thousands of records.
    for (const term of terms) if (!foldedText.includes(term)) return false;
    return true;
};
