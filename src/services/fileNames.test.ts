import { sanitizeFileName } from './fileNames';

test('replaces path separators and URI delimiters', () => {
    expect(sanitizeFileName('../Sleep/memory: 50% #1?.md')).toBe('Sleep memory 50 1.md');
});

test('shortens a long name to 255 bytes and keeps its extension', () => {
    const fileName = sanitizeFileName(`${'𠮷'.repeat(200)}.bib`);

    expect(fileName).toBe(`${'𠮷'.repeat(60)}.bib`);
});
