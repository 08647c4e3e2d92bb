import { signOut, useSessionStore } from '@/src/stores/useSessionStore';
import { defineRoute, HttpError, installInMemoryApi } from '@/src/testing/inMemoryApi';

import { ApiError, parseErrorResponse } from './ApiError';
import { getApiUrl, httpClient, requestApi } from './client';

afterEach(() => jest.restoreAllMocks());

test('sends the bearer token with a 15 s timeout', async () => {
    const { api } = await installInMemoryApi();
    const request = jest.spyOn(httpClient, 'request');

    await requestApi('get', '/account');

    expect(request.mock.calls[0][0]).toMatchObject({
        headers: { Authorization: `Bearer ${api.account.token}` },
        timeout: 15_000,
    });
});

test('escapes path parameters', async () => {
    await installInMemoryApi();

    expect(getApiUrl('/documents/{id}', { id: '../a b' })).toBe(
        'http://api.test/documents/..%2Fa%20b',
    );
});

test.each([
    ['timeout', { code: 'timeout', status: null }],
    ['network', { code: 'network', status: null }],
    [new HttpError(402, 'no_credits'), { code: 'no_credits', status: 402 }],
] as const)('converts the failure %s to an ApiError', async (failure, expected) => {
    const { api } = await installInMemoryApi();
    api.failNext('get', '/account', failure);

    await expect(requestApi('get', '/account')).rejects.toMatchObject(expected);
});

test('gives a proxy’s HTML error page the code unknown', () => {
    expect(parseErrorResponse(502, '<html>')).toMatchObject({ code: 'unknown', status: 502 });
});

test.each([
    [401, true],
    [404, false],
    [422, false],
    [429, true],
    [503, true],
])('status %i has isTransient=%s', (status, expected) => {
    expect(new ApiError('any', status).isTransient).toBe(expected);
});

test('records a failed request under its route template', async () => {
    const { services } = await installInMemoryApi();

    const request = requestApi('get', '/documents/{document_id}', { path: { document_id: 'x' } });

    await expect(request).rejects.toMatchObject({ status: 404 });
    expect(services.crashReporter.recordFailedRequest).toHaveBeenCalledWith({
        method: 'GET',
        routeTemplate: '/documents/{document_id}',
        status: 404,
    });
});

test('a 401 while signed out does not mark a session as expired', async () => {
    await installInMemoryApi({ isSignedIn: false });

    await expect(requestApi('get', '/account')).rejects.toMatchObject({ status: 401 });

    expect(useSessionStore.getState().isExpired).toBe(false);
});

test('discards a response that arrives after sign-out', async () => {
    const { api } = await installInMemoryApi();
    api.use(defineRoute('get', '/account', ({ account }) => signOut().then(() => account.user)));

    await expect(requestApi('get', '/account')).rejects.toMatchObject({ code: 'cancelled' });
});
