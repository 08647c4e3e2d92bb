import { foldText, matchesAllTerms, parseSearchTerms } from './text';

test.each([
    ['Müller', 'muller'],
    ['Sørensen Łukasz', 'sorensen lukasz'],
    ['STRAẞE', 'strasse'],
    ['İstanbul', 'istanbul'],
    ['Eﬃcient', 'efficient'],
    ['Alzheimer’s 5–10', "alzheimer's 5-10"],
    ['睡眠', '睡眠'],
])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
});

test.each([
    ['  RECALL   nap ', true],
    ['nap caffeine', false],
    ['(nap.*', false],
])('the query "%s" matches: %s', (query, expected) => {
    expect(matchesAllTerms('naps improve recall', parseSearchTerms(query))).toBe(expected);
});
