import {
    convertBoxToQuad,
    convertQuadToBox,
    findQuoteColumn,
    mergeRunsIntoLines,
} from './geometry';
import type { Box } from './protocol';

const createLine = (left: number, right: number, index: number): Box => [
    left,
    0.2 + index * 0.02,
    right,
    0.215 + index * 0.02,
];

const createColumn = (left: number, right: number) =>
    Array.from({ length: 10 }, (_, index) => createLine(left, right, index));

const PAGE_LINES = [
    createLine(0.1, 0.9, -1),
    ...createColumn(0.1, 0.48),
    ...createColumn(0.52, 0.9),
];

it('converts a box to a quad and back', () => {
    const box: Box = [0.1, 0.2, 0.5, 0.25];

    expect(convertQuadToBox(convertBoxToQuad(box))).toEqual(box);
});

describe('mergeRunsIntoLines', () => {
    it('joins the words of a line but not the next line', () => {
        const boxes = [createLine(0.1, 0.2, 0), createLine(0.21, 0.4, 0), createLine(0.1, 0.3, 1)];

        const lines = mergeRunsIntoLines(boxes.map((box) => ({ box, isVertical: false })));

        expect(lines).toEqual([createLine(0.1, 0.4, 0), createLine(0.1, 0.3, 1)]);
    });

    it('keeps neighbouring vertical lines apart', () => {
        const boxes: Box[] = [
            [0.5, 0.1, 0.52, 0.8],
            [0.53, 0.1, 0.55, 0.8],
        ];

        expect(mergeRunsIntoLines(boxes.map((box) => ({ box, isVertical: true })))).toEqual(boxes);
    });
});

describe('findQuoteColumn', () => {
    it('widens a short quote to its column, below a spanning title', () => {
        expect(findQuoteColumn([createLine(0.6, 0.7, 0)], PAGE_LINES)).toEqual(
            createLine(0.52, 0.9, 0),
        );
    });

    it('takes the first column of a quote that continues in the next', () => {
        const column = findQuoteColumn(
            [createLine(0.3, 0.48, 9), createLine(0.52, 0.8, 0)],
            PAGE_LINES,
        );

        expect(column).toEqual(createLine(0.1, 0.48, 9));
    });

    it('uses the quote itself on a page without text', () => {
        expect(findQuoteColumn([createLine(0.3, 0.4, 0)], [])).toEqual(createLine(0.3, 0.4, 0));
    });
});
