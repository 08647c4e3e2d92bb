import { joinLines, listQueryVariants } from './text';

describe('joinLines', () => {
    it.each([
        ['con-\nsolidation', 'consolidation'],
        ['state-of-the-\nart', 'state-of-the-art'],
        ['non-\nREM sleep', 'non-REM sleep'],
        ['ages 18-\n25', 'ages 18-25'],
        [' two \n lines ', 'two lines'],
    ])('turns %j into %j', (text, expected) => {
        expect(joinLines(text, text)).toBe(expected);
    });

    it('keeps the hyphen of a compound that the page prints unbroken', () => {
        expect(joinLines('slow-\nwave', 'Less slow-wave sleep')).toBe('slow-wave');
    });
});

it('also searches without each hyphen of a compound', () => {
    expect(listQueryVariants('end-to-end')).toEqual(['end-to-end', 'endto-end', 'end-toend']);
});
