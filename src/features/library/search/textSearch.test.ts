import { createTextSearch } from './textSearch';

const createSearch = () => createTextSearch(['nap', 'naps', 'sleep'], (text) => text);

test('a shorter query finds what a longer one excluded', () => {
    const search = createSearch();
    search(['naps']);

    expect(search(['nap'])).toEqual(['nap', 'naps']);
});

test('a longer query finds a record beyond the previous limit', () => {
    const search = createSearch();
    search(['nap'], { limit: 1, filter: () => true });

    expect(search(['naps'])).toEqual(['naps']);
});

test('a longer query finds a record that the previous filter excluded', () => {
    const search = createSearch();
    search(['nap'], { limit: 3, filter: () => false });

    expect(search(['naps'])).toEqual(['naps']);
});
