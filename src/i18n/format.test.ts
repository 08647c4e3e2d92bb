import { countDaysSince, formatBytes } from './format';

it.each([
    [0, '0 KB'],
    [212 * 1024 ** 2, '212 MB'],
    [1024 ** 3, '1 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
    expect(formatBytes(byteCount)).toBe(expected);
});

it('counts the minute before midnight as the previous day', () => {
    const timestamp = new Date(2026, 0, 4, 23, 59).toISOString();

    expect(countDaysSince(timestamp, new Date(2026, 0, 5, 0, 1))).toBe(1);
});
