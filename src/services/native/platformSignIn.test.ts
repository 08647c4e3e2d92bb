import { exchangeCodeAsync, type TokenResponse } from 'expo-auth-session';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { createPlatformSignIn } from './platformSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `pincite://${path}` }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.pincite' } } }));
jest.mock('expo-crypto', () => ({
    ...jest.requireActual('expo-crypto'),
    digestStringAsync: async () => 'challenge',
}));
jest.mock('expo-auth-session', () => ({
    ...jest.requireActual('expo-auth-session'),
    exchangeCodeAsync: jest.fn(),
}));

const platformSignIn = createPlatformSignIn('https://api.test', {
    apple: 'apple-id',
    google: 'google-id',
});

const getRequestParams = () =>
    Object.fromEntries(new URL(jest.mocked(openAuthSessionAsync).mock.lastCall![0]).searchParams);

/** Redirects back to the app with `params`, and with the request's state unless they replace it. */
const mockRedirect = (params: Record<string, string>) =>
    jest.mocked(openAuthSessionAsync).mockImplementation(async (_url, returnUrl) => ({
        type: 'success',
        url: `${returnUrl}?${new URLSearchParams({ state: getRequestParams().state, ...params })}`,
    }));

test('lists only the providers with a client id', () => {
    expect(createPlatformSignIn('https://api.test', { google: 'google-id' }).providers).toEqual([
        'google',
    ]);
});

test('asks Apple to post the response to the API', async () => {
    mockRedirect({ id_token: 'id-token', code: 'code' });

    await platformSignIn.authorize('apple', 'nonce');

    expect(getRequestParams()).toMatchObject({
        client_id: 'apple-id',
        redirect_uri: 'https://api.test/auth/apple/callback',
        response_mode: 'form_post',
        nonce: 'nonce',
    });
});

test("returns Apple's ID token and authorization code", async () => {
    mockRedirect({ id_token: 'id-token', code: 'code' });

    expect(await platformSignIn.authorize('apple', 'nonce')).toEqual({
        idToken: 'id-token',
        authorizationCode: 'code',
        redirectUri: expect.stringMatching(/\/auth\/apple\/callback$/),
    });
});

test('rejects a response with a different state', async () => {
    mockRedirect({ id_token: 'id-token', state: 'other' });

    await expect(platformSignIn.authorize('apple', 'nonce')).rejects.toThrow('state_mismatch');
});

test("returns null when the user cancels on the provider's page", async () => {
    mockRedirect({ error: 'user_cancelled_authorize' });

    expect(await platformSignIn.authorize('apple', 'nonce')).toBeNull();
});

test.each(['apple', 'google'] as const)(
    'returns null when the %s browser is closed',
    async (provider) => {
        jest.mocked(openAuthSessionAsync).mockResolvedValue({
            type: 'cancel',
        } as WebBrowserAuthSessionResult);

        expect(await platformSignIn.authorize(provider, 'nonce')).toBeNull();
    },
);

test("exchanges Google's code with the PKCE verifier", async () => {
    mockRedirect({ code: 'code' });
    jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as TokenResponse);

    expect(await platformSignIn.authorize('google', 'nonce')).toEqual({ idToken: 'id-token' });
    expect(jest.mocked(exchangeCodeAsync).mock.lastCall![0]).toEqual({
        clientId: 'google-id',
        redirectUri: 'app.pincite:/oauthredirect',
        code: 'code',
        extraParams: { code_verifier: expect.stringMatching(/.{43,}/) },
    });
});
