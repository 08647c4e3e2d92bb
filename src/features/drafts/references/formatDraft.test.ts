import type { ReferenceLists, ReferenceStyle } from '@/src/api/draftTypes';
import { buildCitation } from '@/src/testing/inMemoryApi';

import { buildBibliography } from './bibliography';
import { formatDraftAsHtml, formatDraftAsText } from './formatDraft';

const CITATIONS = [
    buildCitation({ n: 1, documentId: 'nap', pageLabel: '104', sourceLabel: 'Okafor 2024' }),
    buildCitation({ n: 2, documentId: 'age', pageLabel: '7', sourceLabel: 'Liu 2020' }),
    buildCitation({ n: 3, documentId: 'nap', pageLabel: '105', sourceLabel: 'Okafor 2024' }),
];
const ENTRIES = [
    { sourceId: 'age', label: 'Liu, 2020', runs: [{ text: 'Age & sleep', isItalic: true }] },
    { sourceId: 'nap', label: 'Okafor, 2024', runs: [{ text: 'Naps', isItalic: false }] },
];
const LISTS: ReferenceLists = { apa: ENTRIES, ieee: ENTRIES, vancouver: ENTRIES };

const formatText = (body: string, style: ReferenceStyle = 'apa', lists = LISTS) =>
    formatDraftAsText(
        { title: '', body, citations: CITATIONS },
        buildBibliography(CITATIONS, style, lists),
    );
const formatBody = (body: string, style?: ReferenceStyle) =>
    formatText(body, style).split('\n\nReferences')[0];

it.each([
    ['apa', 'A (Okafor, 2024, p. 104). B (Liu, 2020, p. 7; Okafor, 2024, p. 105).'],
    ['ieee', 'A [1, p. 104]. B [1, p. 105], [2, p. 7].'],
    ['vancouver', 'A (1, p. 104). B (1, p. 105; 2, p. 7).'],
] as const)('cites printed pages in %s', (style, expected) => {
    expect(formatBody('A [^1]. B [^2] [^3].', style)).toBe(expected);
});

it.each([
    ['apa', 'Age & sleep\n\nNaps'],
    ['ieee', '[1] Naps\n\n[2] Age & sleep'],
    ['vancouver', '1. Naps\n\n2. Age & sleep'],
] as const)('lists each paper once in %s', (style, expected) => {
    expect(formatText('[^1][^2][^3]', style).split('References\n\n')[1]).toBe(expected);
});

it.each([
    ['apa', '“Naps help.” (Okafor, 2024, p. 104)'],
    ['ieee', '“Naps help.” (Okafor 2024) [1, p. 104]'],
] as const)('names the author of a quotation once in %s', (style, expected) => {
    expect(formatBody('> “Naps help.” (Okafor 2024) [^1]', style)).toBe(expected);
});

it('marks an unverified claim', () => {
    expect(formatBody('Naps cure all [^?].')).toBe('Naps cure all [unverified].');
});

it('writes lists, tables and maths as plain text', () => {
    const body = '## Aims\n\n1. **50%** of a\\_b\n2. $x_1$\n\n| A | B |\n|---|---|\n| 1 | 2 |';
    expect(formatBody(body)).toBe('Aims\n\n1. 50% of a_b\n2. $x_1$\n\nA\tB\n1\t2');
});

it('names a source that the server has not formatted yet', () => {
    const lists = { ...LISTS, apa: [] };
    expect(formatText('A [^1].', 'apa', lists)).toContain('A (Okafor 2024, p. 104).');
});

it('escapes text and loads no image in HTML', () => {
    const content = { title: '<b>', body: '<i>x</i> ![y](https://example.org/a)', citations: [] };
    const html = formatDraftAsHtml(content, buildBibliography(CITATIONS, 'apa', LISTS));
    expect(html).toContain('<h1>&lt;b&gt;</h1>\n<p>&lt;i&gt;x&lt;/i&gt; y</p>');
    expect(html).toContain('<i>Age &amp; sleep</i>');
});
