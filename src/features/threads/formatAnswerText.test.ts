import { buildCitation } from '@/src/testing/inMemoryApi';

import { formatAnswerText, formatReference } from './formatAnswerText';

it.each([
    ['#### Okafor 2024\n\n> “**84** students \\[12\\]”', 'Okafor 2024\n\n“84 students [12]”'],
    ['It lasted a month [^?].', 'It lasted a month [unverified].'],
    ['The set $\\{a\\}$ costs \\$5.', 'The set $\\{a\\}$ costs $5.'],
])('formats %j as plain text', (content, expected) => {
    expect(formatAnswerText({ content, citations: [] })).toBe(expected);
});

it('refers to the page number that is printed on the page', () => {
    expect(formatReference(buildCitation({ page: 2, pageLabel: '1042' }))).toMatch(/p\. 1042$/);
});

it('refers to a web source by its address', () => {
    const citation = buildCitation({ kind: 'web', page: null, url: 'https://example.org/naps' });

    expect(formatReference(citation)).toBe(
        'Okafor 2024, A short nap improves recall, https://example.org/naps',
    );
});
