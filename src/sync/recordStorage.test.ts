import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_KEYS_PER_READ, readTables, writeRecords } from './recordStorage';

const RECORDS = Array.from({ length: 2 * MAX_KEYS_PER_READ + 1 }, (_, index) => ({
    id: `record-${index}`,
}));

beforeEach(() => writeRecords('user', 'notes', RECORDS));

test('reads every record of a large table', async () => {
    expect((await readTables('user')).get('notes')).toEqual(RECORDS);
});

test('limits the number of keys in one read', async () => {
    const multiGet = jest.mocked(AsyncStorage.multiGet).mockClear();

    await readTables('user');

    expect(Math.max(...multiGet.mock.calls.map(([keys]) => keys.length))).toBe(MAX_KEYS_PER_READ);
});
