import { summarizeEntries } from './creditHistory';

type Entry = Parameters<typeof summarizeEntries>[0][number];

const buildEntries = (...overrides: Partial<Entry>[]): Entry[] =>
    overrides.map((entry, index) => ({
        id: overrides.length - index,
        reason: 'answer',
        monthlyDelta: 0,
        packDelta: 0,
        messageId: null,
        createdAt: '2025-01-01T00:00:00Z',
        ...entry,
    }));

test("adds an answer's reservation and charge into one change", () => {
    const entries = buildEntries(
        { messageId: 'a', packDelta: -2 },
        { messageId: 'a', monthlyDelta: -1 },
    );

    expect(summarizeEntries(entries)).toMatchObject([{ reason: 'answer', credits: -3 }]);
});

test('leaves out a refunded answer', () => {
    const entries = buildEntries(
        { messageId: 'a', reason: 'refund', monthlyDelta: 1 },
        { messageId: 'a', monthlyDelta: -1 },
    );

    expect(summarizeEntries(entries)).toEqual([]);
});

test('keeps other entries separate and in order', () => {
    const entries = buildEntries(
        { reason: 'purchase', packDelta: 500 },
        { reason: 'monthly_reset', monthlyDelta: 100 },
    );

    expect(summarizeEntries(entries).map(({ credits }) => credits)).toEqual([500, 100]);
});
