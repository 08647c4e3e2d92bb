import { requestApi } from '@/src/api/client';
import { getServices } from '@/src/services/registry';
import type { SignInProvider } from '@/src/services/types';
import { signIn } from '@/src/stores/useSessionStore';

export const CODE_LENGTH = 6;

/** Catches typing mistakes only. The server decides what a valid address is. */
export const isPlausibleEmail = (email: string): boolean =>
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);

/** Accepts a code pasted with spaces or with surrounding words. */
export const extractCodeDigits = (text: string): string =>
    text.replace(/\D/g, '').slice(0, CODE_LENGTH);

export const requestCode = async (email: string): Promise<void> => {
    await requestApi('post', '/auth/code', { body: { email } });
};

export const signInWithCode = async (email: string, code: string): Promise<void> =>
    signIn(await requestApi('post', '/auth/verify', { body: { email, code } }));

/** Returns the providers that both this build and the server are configured for. */
export const fetchProviders = async (): Promise<SignInProvider[]> => {
    const { providers } = await requestApi('get', '/auth/providers');
    return getServices().platformSignIn.providers.filter((provider) =>
        providers.includes(provider),
    );
};

/** Resolves without signing in if the user cancels. */
export const signInWithProvider = async (provider: SignInProvider): Promise<void> => {
    const { nonce } = await requestApi('post', '/auth/nonce');
    const credential = await getServices().platformSignIn.authorize(provider, nonce);
    if (credential) {
        await signIn(
            await requestApi('post', '/auth/platform', {
                body: { provider, nonce, ...credential },
            }),
        );
    }
};
