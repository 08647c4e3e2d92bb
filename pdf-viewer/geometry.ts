import type { Box, Quad } from './protocol';

/** The widest gap between consecutive runs of one line, in page widths. */
const MAX_WORD_GAP = 0.03;
/** How many line heights above and below a line are examined to find its column. */
const COLUMN_SAMPLE_LINES = 5;

export const clampValue = (value: number, minimum: number, maximum: number): number =>
    Math.min(maximum, Math.max(minimum, value));

export const getBoundingBox = (boxes: Box[]): Box => [
    Math.min(...boxes.map((box) => box[0])),
    Math.min(...boxes.map((box) => box[1])),
    Math.max(...boxes.map((box) => box[2])),
    Math.max(...boxes.map((box) => box[3])),
];

export const convertQuadToBox = (quad: Quad): Box => {
    const xs = quad.filter((_, index) => index % 2 === 0);
    const ys = quad.filter((_, index) => index % 2 === 1);
    return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
};

/** Lists the corners clockwise from top left, clamped to the page and rounded to five decimals. */
export const convertBoxToQuad = ([left, top, right, bottom]: Box): Quad =>
    [left, top, right, top, right, bottom, left, bottom].map((value) =>
        Number(clampValue(value, 0, 1).toFixed(5)),
    );

export const containsPoint = ([left, top, right, bottom]: Box, x: number, y: number): boolean =>
    x >= left && x <= right && y >= top && y <= bottom;

/** Negative if the boxes are apart. */
const getHorizontalOverlap = (first: Box, second: Box): number =>
    Math.min(first[2], second[2]) - Math.max(first[0], second[0]);

const transposeBox = ([left, top, right, bottom]: Box): Box => [top, left, bottom, right];

const areHorizontalNeighbors = (first: Box, second: Box): boolean => {
    const verticalOverlap = Math.min(first[3], second[3]) - Math.max(first[1], second[1]);
    const smallerHeight = Math.min(first[3] - first[1], second[3] - second[1]);
    return (
        verticalOverlap > smallerHeight / 2 && getHorizontalOverlap(first, second) > -MAX_WORD_GAP
    );
};

export interface TextRun {
    box: Box;
    /** Whether the text runs up or down the displayed page. */
    isVertical: boolean;
}

/** Joins consecutive runs of the same line into one box. */
export const mergeRunsIntoLines = (runs: TextRun[]): Box[] => {
    const lines: Box[] = [];
    for (const { box, isVertical } of runs) {
        const line = lines.at(-1);
        const alignBox = isVertical ? transposeBox : (original: Box) => original;
        if (line && areHorizontalNeighbors(alignBox(line), alignBox(box))) {
            lines[lines.length - 1] = getBoundingBox([line, box]);
        } else {
            lines.push(box);
        }
    }
    return lines;
};

const getQuantile = (values: number[], fraction: number): number =>
    [...values].sort((first, second) => first - second)[Math.floor(values.length * fraction)] ?? 0;

/**
 * Returns the part of a quote that lies in its first column, widened to that column's edges.
 * The edges are quantiles of the nearby `pageLines`, which ignores indents and a spanning title.
 */
export const findQuoteColumn = (quoteBoxes: [Box, ...Box[]], pageLines: Box[]): Box => {
    const [firstBox] = quoteBoxes;
    const sampleDistance = (firstBox[3] - firstBox[1]) * COLUMN_SAMPLE_LINES;
    const nearbyLines = pageLines.filter(
        (line) =>
            getHorizontalOverlap(line, firstBox) > 0 &&
            Math.abs(line[1] - firstBox[1]) <= sampleDistance,
    );
    const samples = nearbyLines.length > 0 ? nearbyLines : [firstBox];
    const column: Box = [
        getQuantile(
            samples.map((line) => line[0]),
            0.3,
        ),
        firstBox[1],
        getQuantile(
            samples.map((line) => line[2]),
            0.6,
        ),
        firstBox[3],
    ];
    const boxesInColumn = quoteBoxes.filter((box) => getHorizontalOverlap(box, column) > 0);
    return getBoundingBox([column, firstBox, ...boxesInColumn]);
};

/** Returns the index of the line nearest to the centre of `box`, or -1 if there are no lines. */
export const findNearestLineIndex = (box: Box, lines: Box[]): number => {
    const x = (box[0] + box[2]) / 2;
    const y = (box[1] + box[3]) / 2;
    const distances = lines.map(([left, top, right, bottom]) =>
        Math.hypot(x - clampValue(x, left, right), y - clampValue(y, top, bottom)),
    );
    return distances.indexOf(Math.min(...distances));
};
