import { findPages, formatPage } from './pageLabels';

const LABELS = ['i', 'ii', '1', '2', 'S1'];

describe('findPages', () => {
    it('finds a physical page', () => {
        expect(findPages(' 4 ', 5, null)).toEqual([4]);
    });

    it('finds a printed label in any case', () => {
        expect(findPages('s1', 5, LABELS)).toEqual([5]);
    });

    it('finds a printed number beyond the page count', () => {
        expect(findPages('1247', 2, ['1246', '1247'])).toEqual([2]);
    });

    it('lists both meanings of a number, the physical page first', () => {
        expect(findPages('2', 5, LABELS)).toEqual([2, 4]);
    });

    it.each(['', '0', '6', '-1', '2.5', 'iv'])('finds nothing for "%s"', (input) => {
        expect(findPages(input, 5, LABELS)).toEqual([]);
    });
});

describe('formatPage', () => {
    it('adds a printed label that differs', () => {
        expect(formatPage(LABELS, 2)).toBe('Page 2 (p. ii)');
    });

    it('omits a printed label that equals the physical page', () => {
        expect(formatPage(['1', '2'], 2)).toBe('Page 2');
    });
});
