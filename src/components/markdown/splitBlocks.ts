import type Token from 'markdown-it/lib/token';

import { markdownParser } from './markdownParser';

/** Appended text can change the last block, and can merge it into the one before. */
const UNSTABLE_BLOCK_COUNT = 2;
/** An item numbered 1 stays with its list, which numbers it by position. */
const FIRST_ORDINAL = /^\s*1[.)]/;
const LINE = /[^\r\n]*(?:\r\n?|\n)|[^\r\n]+/g;

/** Returns the first line of each top-level block. A source heading keeps its block quotes. */
function findBlockStartLines(source: string, lines: string[]): number[] {
    const tokens: Token[] = [];
    markdownParser.block.parse(source, markdownParser, {}, tokens);

    const startLines = new Set([0]);
    let isInQuoteCard = false;
    for (const { type, tag, level, map } of tokens) {
        if (map && level === 0) {
            const continuesCard: boolean = isInQuoteCard && type === 'blockquote_open';
            isInQuoteCard = continuesCard || tag === 'h4';
            if (!continuesCard) {
                startLines.add(map[0]);
            }
        } else if (
            map &&
            level === 1 &&
            type === 'list_item_open' &&
            !FIRST_ORDINAL.test(lines[map[0]])
        ) {
            startLines.add(map[0]);
        }
    }
    return [...startLines];
}

/**
 * Splits `source` into blocks that render independently and concatenate to `source`. When it
 * extends the text of `previousBlocks`, only the end is parsed again.
 */
export function splitBlocks(source: string, previousBlocks: string[] = []): string[] {
    const stableBlocks = source.startsWith(previousBlocks.join(''))
        ? previousBlocks.slice(0, -UNSTABLE_BLOCK_COUNT)
        : [];
    const tail = source.slice(stableBlocks.reduce((length, block) => length + block.length, 0));
    const lines = tail.match(LINE) ?? [];
    const startLines = findBlockStartLines(tail.replace(/\r\n?/g, '\n'), lines);
    const tailBlocks = startLines.map((startLine, index) =>
        lines.slice(startLine, startLines[index + 1]).join(''),
    );
    return [...stableBlocks, ...tailBlocks];
}
