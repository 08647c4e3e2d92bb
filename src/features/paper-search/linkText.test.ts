import { findLink } from './linkText';

test.each([
    ['https://example.org/a.pdf', 'https://example.org/a.pdf'],
    ['Worth a read: https://example.org/naps today', 'https://example.org/naps'],
    [' example.org/naps ', 'example.org/naps'],
    ['(example.org).', '(example.org).'],
    ['exam\u200bple.org', 'example.org'],
    ['doi:10.1038/nrn2762', '10.1038/nrn2762'],
    ['1706.03762v5', '1706.03762v5'],
    ['see arXiv:hep-th/9901001', 'arXiv:hep-th/9901001'],
    ['PMID: 20046194', 'PMID: 20046194'],
    ['PMC3768102', 'PMC3768102'],
])('finds the link in %j', (text, expectedLink) => {
    expect(findLink(text)).toBe(expectedLink);
});

test.each(['', 'the nap paper', 'Sleep helps. Naps too', 'ada@example.org', 'javascript:alert(1)'])(
    'finds no link in %j',
    (text) => {
        expect(findLink(text)).toBeNull();
    },
);
