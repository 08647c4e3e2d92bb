import fc from 'fast-check';

import { splitBlocks } from './splitBlocks';

const FRAGMENTS = [
    'Text',
    ' [^1]',
    '\n',
    '\n\n',
    '#### Source',
    '> Quote',
    '- Item',
    '2. Item',
    '```',
    '|a|b|\n|-|-|',
];

it('keeps a source heading with its block quotes', () => {
    expect(splitBlocks('#### A\n\n> One\n\n> Two\n\n#### B')).toEqual([
        '#### A\n\n> One\n\n> Two\n\n',
        '#### B',
    ]);
});

it('does not split a code fence at a blank line', () => {
    expect(splitBlocks('```\na\n\nb\n```')).toHaveLength(1);
});

it('gives each list item its own block', () => {
    expect(splitBlocks('- One\n- Two')).toEqual(['- One\n', '- Two']);
});

it('splits text with CRLF line endings', () => {
    expect(splitBlocks('A\r\n\r\nB')).toEqual(['A\r\n\r\n', 'B']);
});

it('starts again when the text is replaced', () => {
    expect(splitBlocks('New', splitBlocks('A\n\nB\n\nC\n\nD'))).toEqual(['New']);
});

it('splits text that arrives a character at a time as it splits the whole', () => {
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 25 }), (fragments) => {
            const source = fragments.join('');
            let blocks = splitBlocks('');
            for (let length = 1; length <= source.length; length += 1) {
                blocks = splitBlocks(source.slice(0, length), blocks);
            }

            expect(blocks).toEqual(splitBlocks(source));
        }),
        { seed: 1 },
    );
});
