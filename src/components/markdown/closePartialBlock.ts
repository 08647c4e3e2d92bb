/** Syntax that would flash as plain text, or change shape, until its end arrives. */
const UNFINISHED_SYNTAX = [
    /\[(\^[\d?]*)?$/, // a citation marker
    /\\$/, // an escape
    /(^|\n)\|[^\n]*$/, // a table row
    /^\|[^\n]*\n?$/, // a table header without its delimiter row
    /^#{1,3}$|^####[^\n]*\s*$/, // a source heading without its first quote
    /^\$\$(?![\s\S]*\$\$)[\s\S]*$/, // display maths
    /\n[-=]\s*$/, // a list marker that would underline the line above as a heading
    /(?<![\\\w*])\*+$|(?<=\w)(?<!\\)\*$/, // an emphasis delimiter
];

/** Returns the part of a streaming `block` that can be shown now, with open bold text closed. */
export function closePartialBlock(block: string): string {
    const text = UNFINISHED_SYNTAX.reduce((rest, pattern) => rest.replace(pattern, ''), block);
    const boldDelimiterCount = text.match(/(?<!\\)\*\*/g)?.length ?? 0;
    return boldDelimiterCount % 2 === 1 ? `${text.trimEnd()}**` : text;
}
