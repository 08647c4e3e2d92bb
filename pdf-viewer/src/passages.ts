import { normalizeUnicode } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { convertBoxToQuad, mergeRunsIntoLines, type TextRun } from '../geometry';
import type { Passage } from '../protocol';
import { joinLines } from '../text';
import { getPageNumber, getPageRect } from './pageElements';

const MAX_SENTENCE_COUNT = 300;

interface TextSegment {
    node: Text;
    /** The offset of the node's first character in the page's text. */
    start: number;
}

/** The text layer of one drawn page, addressed by character offsets. */
export class PageText {
    private readonly segments: TextSegment[] = [];
    private text = '';

    constructor(private readonly pageElement: HTMLElement) {
        const textLayer = pageElement.querySelector('.textLayer');
        const walker = textLayer && document.createTreeWalker(textLayer);
        for (let node = walker?.nextNode(); node; node = walker?.nextNode()) {
            if (node instanceof Text) {
                this.segments.push({ node, start: this.text.length });
                this.text += node.data;
            } else if (node instanceof HTMLBRElement) {
                this.text += '\n';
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
        // A line break would end a sentence.
        return [...segmenter.segment(this.text.replaceAll('\n', ' '))]
            .slice(0, MAX_SENTENCE_COUNT)
            .flatMap(
                ({ index, segment }) =>
                    this.getPassage(index, index + segment.trimEnd().length) ?? [],
            );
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

const isVerticalText = (node: Text): boolean => {
    const element = node.parentElement;
    const textAngle = element ? getComputedStyle(element).getPropertyValue('--rotate') : '';
    const pageAngle = element?.closest<HTMLElement>('.textLayer')?.dataset.mainRotation;
    const angle = (parseFloat(textAngle) || 0) + Number(pageAngle ?? 0);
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
