import type StateBlock from 'markdown-it/lib/rules_block/state_block';
import type StateInline from 'markdown-it/lib/rules_inline/state_inline';
import { MarkdownIt } from 'react-native-markdown-display';

const CITATION_MARKER = /^\[\^(\d{1,6}|\?)\]/;
/** Pandoc's rule: no space inside either `$` and no digit after the second, so prices stay text. */
const INLINE_MATH =
    /^\$\$((?:\\.|[^\\$])+?)\$\$|^\$(?!\s)((?:\\.|[^\\$\n])*?(?:\\.|[^\s\\$]))\$(?!\d)/;
const DISPLAY_MATH = /^\s*\$\$((?:\\[\s\S]|[^\\$])+)\$\$\s*$/;
export const MAX_TEX_LENGTH = 2000;
const MAX_DISPLAY_MATH_LINES = 40;

function createInlineRule(tokenType: string, firstCharacter: string, pattern: RegExp) {
    return (state: StateInline, isSilent: boolean): boolean => {
        if (state.src[state.pos] !== firstCharacter) {
            return false;
        }
        const endIndex = Math.min(state.posMax, state.pos + MAX_TEX_LENGTH);
        const match = pattern.exec(state.src.slice(state.pos, endIndex));
        if (!match) {
            return false;
        }
        if (!isSilent) {
            state.push(tokenType, '', 0).content = match[1] ?? match[2];
        }
        state.pos += match[0].length;
        return true;
    };
}

function parseDisplayMath(
    state: StateBlock,
    startLine: number,
    endLine: number,
    isSilent: boolean,
): boolean {
    if (!state.src.startsWith('$$', state.bMarks[startLine] + state.tShift[startLine])) {
        return false;
    }
    const lastLine = Math.min(endLine, startLine + MAX_DISPLAY_MATH_LINES);
    for (let nextLine = startLine + 1; nextLine <= lastLine; nextLine += 1) {
        const match = DISPLAY_MATH.exec(state.getLines(startLine, nextLine, 0, false));
        if (match) {
            if (!isSilent) {
                const token = state.push('math_block', '', 0);
                token.content = match[1].trim();
                token.map = [startLine, nextLine];
                state.line = nextLine;
            }
            return true;
        }
    }
    return false;
}

/**
 * CommonMark with tables, `[^n]` and `[^?]` markers and TeX. HTML and the typographer are off, and
 * so are link definitions, which would swallow a line that starts with a marker.
 */
export const markdownParser = new MarkdownIt().disable(['reference', 'autolink']);

markdownParser.inline.ruler.before(
    'link',
    'citation',
    createInlineRule('citation', '[', CITATION_MARKER),
);
markdownParser.inline.ruler.before('escape', 'math', createInlineRule('math', '$', INLINE_MATH));
markdownParser.block.ruler.before('fence', 'math_block', parseDisplayMath, { alt: ['paragraph'] });
