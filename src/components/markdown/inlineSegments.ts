import type { ASTNode } from 'react-native-markdown-display';

export type TextMark = 'strong' | 'em' | 's' | 'code_inline';

export type InlineSegment =
    | { kind: 'text'; content: string; marks: TextMark[] }
    | { kind: 'citation' | 'math'; content: string };

const CONTAINER_MARKS = ['strong', 'em', 's'];
/** Wrapping views run left to right, so right-to-left text must stay in one piece. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
/** Scripts without spaces can break after any character. */
const WORD = /[\u3040-\u9fff][\u3001\u3002\uff0c]?\s*|[^\s\u3040-\u9fff]+\s*|\s+/g;
const ENDS_WITH_BREAK = /[\s\u3001-\u9fff\uff0c]$/;

/** Flattens inline nodes. A link gives only its text, and an image gives nothing. */
export function flattenInlineNodes(nodes: ASTNode[], marks: TextMark[] = []): InlineSegment[] {
    return nodes.flatMap(({ type, content, children }): InlineSegment[] => {
        switch (type) {
            case 'text':
                return [{ kind: 'text', content, marks }];
            case 'code_inline':
                return [{ kind: 'text', content, marks: [...marks, type] }];
            case 'softbreak':
            case 'hardbreak':
                return [{ kind: 'text', content: ' ', marks }];
            case 'citation':
            case 'math':
                return [{ kind: type, content }];
            case 'image':
                return [];
            default:
                return flattenInlineNodes(
                    children,
                    CONTAINER_MARKS.includes(type) ? [...marks, type as TextMark] : marks,
                );
        }
    });
}

/** Returns the text of `segments` without their citation markers. */
export function getSpokenText(segments: InlineSegment[]): string {
    return segments
        .map(({ kind, content }) => (kind === 'citation' ? '' : content))
        .join('')
        .replace(/ +(?=[ .,;:]|$)/g, '');
}

function splitWords(segment: InlineSegment): InlineSegment[] {
    if (segment.kind !== 'text' || RIGHT_TO_LEFT.test(segment.content)) {
        return [segment];
    }
    return (segment.content.match(WORD) ?? []).map((content) => ({ ...segment, content }));
}

/** Groups `segments` into runs that a line never breaks inside, such as a chip and its comma. */
export function groupIntoWords(segments: InlineSegment[]): InlineSegment[][] {
    const words: InlineSegment[][] = [];
    let canBreak = true;
    for (const piece of segments.flatMap(splitWords)) {
        if (canBreak || piece.kind === 'citation') {
            words.push([]);
        }
        words[words.length - 1].push(piece);
        canBreak = piece.kind === 'text' && ENDS_WITH_BREAK.test(piece.content);
    }
    return words;
}
