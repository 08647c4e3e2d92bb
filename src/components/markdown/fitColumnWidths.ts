const sumWidths = (widths: number[]): number => widths.reduce((total, width) => total + width, 0);

/**
 * Returns widths that add up to `availableWidth`, by stretching the columns or by narrowing those
 * above `minWrappedWidth`. Returns `preferredWidths` when the columns cannot fit.
 */
export function fitColumnWidths(
    preferredWidths: number[],
    availableWidth: number,
    minWrappedWidth: number,
): number[] {
    const preferredTotal = sumWidths(preferredWidths);
    if (preferredTotal <= availableWidth) {
        return preferredWidths.map((width) => (width * availableWidth) / preferredTotal);
    }
    const excessWidths = preferredWidths.map((width) => Math.max(0, width - minWrappedWidth));
    const shrinkRatio = (preferredTotal - availableWidth) / sumWidths(excessWidths);
    return shrinkRatio > 1
        ? preferredWidths
        : preferredWidths.map((width, index) => width - excessWidths[index] * shrinkRatio);
}
