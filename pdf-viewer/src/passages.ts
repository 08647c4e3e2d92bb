import { normalizeUnicode } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { convertBoxToQuad, mergeRunsIntoLines, type TextRun } from '../geometry';
import type { Passage } from '../protocol';
import { joinLines } from '../text';
import { getPageNumber, getPageRect } from './pageElements';

const MAX_SENTENCE_COUNT = 300;
/** In points. */
const MIN_HEADING_SIZE_CHANGE = 1;

interface TextSegment {
    node: Text;
    /** The offset of the node's first character in the page's text. */
    start: number;
    lineIndex: number;
}

/** The text layer of one drawn page, addressed by character offsets. */
export class PageText {
    private readonly segments: TextSegment[] = [];
    private text = '';

    constructor(private readonly pageElement: HTMLElement) {
        const textLayer = pageElement.querySelector('.textLayer');
        const walker = textLayer && document.createTreeWalker(textLayer);
        let lineIndex = 0;
        for (let node = walker?.nextNode(); node; node = walker?.nextNode()) {
            if (node instanceof Text) {
                this.segments.push({ node, start: this.text.length, lineIndex });
                this.text += node.data;
            } else if (node instanceof HTMLBRElement) {
                this.text += '\n';
                lineIndex += 1;
            }
        }
    }

    /** Returns the part of `range` that lies on this page. */
    getSelectedPassage(range: Range): Passage | null {
        const selected = this.segments.filter(({ node }) => range.intersectsNode(node));
        const [first] = selected;
        const last = selected.at(-1);
        if (!first || !last) {
            return null;
        }
        return this.getPassage(
            first.start + (first.node === range.startContainer ? range.startOffset : 0),
            last.start + (last.node === range.endContainer ? range.endOffset : last.node.length),
        );
    }

    listSentences(): Passage[] {
        const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });
        return [...segmenter.segment(this.joinParagraphLines())]
            .slice(0, MAX_SENTENCE_COUNT)
            .flatMap(
                ({ index, segment }) =>
                    this.getPassage(index, index + segment.trimEnd().length) ?? [],
            );
    }

    /** A line break ends a sentence, so only those at a change of font size are kept. */
    private joinParagraphLines(): string {
        const lines = this.text.split('\n');
        const fontSizes = lines.map(() => 0);
        for (const { node, lineIndex } of this.segments) {
            fontSizes[lineIndex] = Math.max(fontSizes[lineIndex] ?? 0, getFontSize(node));
        }
        return lines
            .map((line, index) => {
                const sizeChange = Math.abs((fontSizes[index] ?? 0) - (fontSizes[index + 1] ?? 0));
                return line + (sizeChange >= MIN_HEADING_SIZE_CHANGE ? '\n' : ' ');
            })
            .join('');
    }

    private getPassage(start: number, end: number): Passage | null {
        const text = joinLines(normalizeUnicode(this.text.slice(start, end)) as string, this.text);
        const pageRect = getPageRect(this.pageElement);
        const runs = this.segments.flatMap((segment) => {
            const from = Math.max(0, start - segment.start);
            const to = Math.min(segment.node.length, end - segment.start);
            const isBlank = to <= from || segment.node.data.slice(from, to).trim() === '';
            return isBlank ? [] : [measureRun(segment.node, from, to, pageRect)];
        });
        const quads = mergeRunsIntoLines(runs).map(convertBoxToQuad);
        return text && quads.length > 0
            ? { page: getPageNumber(this.pageElement), text, quads }
            : null;
    }
}

/** Reads a number that pdf.js sets as a CSS variable on each run of text. */
const getTextProperty = ({ parentElement }: Text, name: string): number =>
    (parentElement && parseFloat(getComputedStyle(parentElement).getPropertyValue(name))) || 0;

const getFontSize = (node: Text): number => getTextProperty(node, '--font-height');

const isVerticalText = (node: Text): boolean => {
    const pageAngle = node.parentElement?.closest<HTMLElement>('.textLayer')?.dataset.mainRotation;
    const angle = getTextProperty(node, '--rotate') + Number(pageAngle ?? 0);
    return Math.abs(Math.round(angle / 90)) % 2 === 1;
};

const measureRun = (node: Text, from: number, to: number, pageRect: DOMRect): TextRun => {
    const range = document.createRange();
    range.setStart(node, from);
    range.setEnd(node, to);
    const { left, top, right, bottom } = range.getBoundingClientRect();
    return {
        box: [
            (left - pageRect.x) / pageRect.width,
            (top - pageRect.y) / pageRect.height,
            (right - pageRect.x) / pageRect.width,
            (bottom - pageRect.y) / pageRect.height,
        ],
        isVertical: isVerticalText(node),
    };
};
