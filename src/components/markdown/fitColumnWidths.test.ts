import { fitColumnWidths } from './fitColumnWidths';

it('stretches narrow columns to the available width', () => {
    expect(fitColumnWidths([100, 50], 300, 140)).toEqual([200, 100]);
});

it('narrows only the columns that can wrap', () => {
    expect(fitColumnWidths([136, 260], 356, 140)).toEqual([136, 220]);
});

it('keeps the preferred widths when the columns cannot fit', () => {
    expect(fitColumnWidths([136, 260, 260], 356, 140)).toEqual([136, 260, 260]);
});
