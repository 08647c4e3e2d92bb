import { AuthRequest, type AuthSessionResult, exchangeCodeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { PlatformCredential, PlatformSignIn, SignInProvider } from '../types';

const APPLE_DISCOVERY = { authorizationEndpoint: 'https://appleid.apple.com/auth/authorize' };
const GOOGLE_DISCOVERY = {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const CANCELLATION_ERRORS = ['user_cancelled_authorize', 'access_denied'];

export type ClientIds = Partial<Record<SignInProvider, string>>;

/** Returns `null` if the user cancelled. */
const getResponseParams = (result: AuthSessionResult): Record<string, string> | null => {
    if (result.type === 'success') {
        return result.params;
    }
    if (result.type === 'error' && !CANCELLATION_ERRORS.includes(result.params.error)) {
        throw new Error(`Authorization failed: error=${result.error?.code}`);
    }
    return null;
};

/** Apple posts its response to the API, which redirects it to `auth/apple` in the app. */
const authorizeWithApple = async (
    clientId: string,
    nonce: string,
    apiUrl: string,
): Promise<PlatformCredential | null> => {
    const redirectUri = `${apiUrl}/auth/apple/callback`;
    const request = new AuthRequest({
        clientId,
        redirectUri,
        responseType: 'code id_token',
        scopes: ['email'],
        usePKCE: false,
        extraParams: { nonce, response_mode: 'form_post' },
    });
    const authUrl = await request.makeAuthUrlAsync(APPLE_DISCOVERY);
    const session = await openAuthSessionAsync(authUrl, createURL('auth/apple'));
    const params =
        session.type === 'success' ? getResponseParams(request.parseReturnUrl(session.url)) : null;
    return params && { idToken: params.id_token, authorizationCode: params.code, redirectUri };
};

/** Google's native clients use the code flow with PKCE, and the application id as URI scheme. */
const authorizeWithGoogle = async (
    clientId: string,
    nonce: string,
): Promise<PlatformCredential | null> => {
    const redirectUri = `${Constants.expoConfig?.android?.package}:/oauthredirect`;
    const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'email', 'profile'],
        extraParams: { nonce, prompt: 'select_account' },
    });
    const params = getResponseParams(await request.promptAsync(GOOGLE_DISCOVERY));
    if (!params) {
        return null;
    }
    const { idToken } = await exchangeCodeAsync(
        {
            clientId,
            redirectUri,
            code: params.code,
            extraParams: { code_verifier: request.codeVerifier ?? '' },
        },
        GOOGLE_DISCOVERY,
    );
    if (!idToken) {
        throw new Error('The Google token response has no id_token');
    }
    return { idToken };
};

export const createPlatformSignIn = (apiUrl: string, clientIds: ClientIds): PlatformSignIn => ({
    providers: (['apple', 'google'] as const).filter((provider) => clientIds[provider]),
    authorize: async (provider, nonce) => {
        const clientId = clientIds[provider];
        if (!clientId) {
            throw new Error(`No client id is configured for provider=${provider}`);
        }
        return provider === 'apple'
            ? authorizeWithApple(clientId, nonce, apiUrl)
            : authorizeWithGoogle(clientId, nonce);
    },
});
