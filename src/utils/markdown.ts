const INLINE_SYNTAX = /[\\`*_[\]<>|~$&]/g;
const BLOCK_MARKER = /^(\s*)([#+=-])/gm;
const LIST_NUMBER = /^(\s*\d+)([.)])/gm;

/** Returns Markdown that displays `text` literally, including `$` and `[^1]`. */
export const escapeMarkdown = (text: string): string =>
    text
        .replace(INLINE_SYNTAX, '\\$&')
        .replace(BLOCK_MARKER, '$1\\$2')
        .replace(LIST_NUMBER, '$1\\$2');
