import { formatAuthors, formatHost, formatSourceLabel, getFamilyName } from './labels';

test.each([
    ['Ngozi Okafor', 'Okafor'],
    ['Okafor, Ngozi', 'Okafor'],
    ['Anna van der Berg', 'van der Berg'],
    ['Martin King, Jr.', 'King'],
    ['Naoki Ii', 'Ii'],
    ['UNESCO', 'UNESCO'],
])('the family name of %s is %s', (author, expected) => {
    expect(getFamilyName(author)).toBe(expected);
});

test.each([
    [['A Okafor', 'B Brandt', 'C Liu'], 'Okafor, Brandt, Liu'],
    [['A Okafor', 'B Brandt', 'C Liu', 'D Osei'], 'Okafor et al.'],
    [[], ''],
])('formats the authors %j as "%s"', (authors, expected) => {
    expect(formatAuthors(authors)).toBe(expected);
});

test.each([
    [{ authors: ['Ngozi Okafor'], year: 2024 }, 'Okafor 2024'],
    [{ authors: ['Ngozi Okafor'], year: null }, 'Okafor'],
    [{ authors: [], year: 2024 }, 'Naps'],
])('labels the source %j as "%s"', (work, expected) => {
    expect(formatSourceLabel({ title: 'Naps', ...work })).toBe(expected);
});

test('formatHost ignores credentials that imitate a host', () => {
    expect(formatHost('https://nature.com@www.example.org:8443/a')).toBe('example.org');
});
