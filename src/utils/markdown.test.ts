import { escapeMarkdown } from './markdown';

it.each([
    ['*p* < 0.05', String.raw`\*p\* \< 0.05`],
    ['$5 [^1]', String.raw`\$5 \[^1\]`],
    ['first\n# second', 'first\n\\# second'],
    ['1. first', String.raw`1\. first`],
    ['A well-known 2.5-fold rise.', 'A well-known 2.5-fold rise.'],
])('escapes %j as %j', (text, expected) => {
    expect(escapeMarkdown(text)).toBe(expected);
});
