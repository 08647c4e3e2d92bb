import { linking } from './linking';

const THREAD_ID = '0b9d6c1e-7a52-4c0f-9d3b-2f6a8e4c1b77';

it('opens a thread above the tabs', () => {
    expect(linking.getStateFromPath?.(`threads/${THREAD_ID}`)).toEqual({
        routes: [{ name: 'Tabs' }, { name: 'Thread', params: { threadId: THREAD_ID } }],
    });
});

it.each(['dataUrl=pinciteShareKey', 'auth/apple?id_token=x', 'Paywall', 'threads/../account'])(
    'ignores %s',
    (path) => {
        expect(linking.getStateFromPath?.(path)).toBeUndefined();
    },
);
