import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import React from 'react';

import { useSessionStore } from '@/src/stores/useSessionStore';
import type { FakeServices } from '@/src/testing/fakeServices';
import {
    defineRoute,
    HttpError,
    type InMemoryApi,
    installInMemoryApi,
} from '@/src/testing/inMemoryApi';
import { SIGN_IN_CODE } from '@/src/testing/inMemoryApi/routes/account';
import { flushUpdates, pressButton } from '@/src/testing/interactions';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import SignInScreen from './SignInScreen';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

let api: InMemoryApi;
let services: FakeServices;

const renderScreen = async () => {
    renderWithProviders(<SignInScreen />);
    await flushUpdates();
};
const enterCode = (code: string) =>
    act(async () => fireEvent.changeText(screen.getByLabelText('Code'), code));
const submitEmail = async (email = 'ada@example.org') => {
    await renderScreen();
    fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    await pressButton('Send me a code');
};
const getRequestBodies = (route: string) =>
    api.requests.filter((request) => request.route === route).map(({ body }) => body);
const expectSignedIn = () =>
    waitFor(() => expect(useSessionStore.getState().status).toBe('signedIn'));

beforeEach(async () => {
    ({ api, services } = await installInMemoryApi({ isSignedIn: false }));
});

describe('e-mail', () => {
    test('sends a code to the trimmed address', async () => {
        await submitEmail(' ada@example.org ');

        expect(getRequestBodies('/auth/code')).toEqual([{ email: 'ada@example.org' }]);
    });

    test('refuses a malformed address without a request', async () => {
        await submitEmail('ada@example');

        expect(screen.getByText(/Enter an e-mail address/)).toBeVisible();
        expect(getRequestBodies('/auth/code')).toEqual([]);
    });

    test('offers Retry after a timeout', async () => {
        api.failNext('post', '/auth/code', 'timeout');
        await submitEmail();

        await pressButton('Retry');

        expect(screen.getByLabelText('Code')).toBeVisible();
    });

    test('keeps the address when the user goes back to change it', async () => {
        await submitEmail();

        await pressButton('Use a different e-mail');

        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ada@example.org');
    });

    test('explains an expired session', async () => {
        useSessionStore.setState({ isExpired: true });

        await renderScreen();

        expect(screen.getByText(/Your session has ended/)).toBeVisible();
    });
});

describe('code', () => {
    test('signs in as soon as a pasted text contains six digits', async () => {
        await submitEmail();

        await enterCode('Code: 123 456');

        await expectSignedIn();
    });

    test('shows a wrong code beside the field', async () => {
        await submitEmail();

        await enterCode('000000');

        expect(screen.getByText(/That code isn’t right/)).toBeVisible();
    });

    test('retries the same code after a network failure', async () => {
        await submitEmail();
        api.failNext('post', '/auth/verify', 'network');
        await enterCode(SIGN_IN_CODE);

        await pressButton('Retry');

        await expectSignedIn();
    });

    test('allows a new code after 30 seconds', async () => {
        await submitEmail();
        expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

        await act(() => jest.advanceTimersByTimeAsync(30_000));
        await pressButton('Send a new code');

        expect(getRequestBodies('/auth/code')).toHaveLength(2);
    });

    test('allows a new code at once when the code is locked', async () => {
        await submitEmail();
        api.failNext('post', '/auth/verify', new HttpError(401, 'code_locked'));

        await enterCode('000000');

        expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
    });
});

describe('Apple and Google', () => {
    test('shows only providers that both the build and the server have', async () => {
        services.platformSignIn.providers = ['apple', 'google'];
        api.use(defineRoute('get', '/auth/providers', () => ({ providers: ['google' as const] })));

        await renderScreen();

        expect(screen.getAllByRole('button', { name: /Continue with/ })).toHaveLength(1);
        expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
    });

    test("sends the provider's credential with the server's nonce", async () => {
        services.platformSignIn.providers = ['apple'];
        services.platformSignIn.authorize.mockResolvedValue({
            idToken: 'id',
            authorizationCode: 'code',
        });
        await renderScreen();

        await pressButton('Continue with Apple');

        await expectSignedIn();
        expect(getRequestBodies('/auth/platform')).toEqual([
            { provider: 'apple', nonce: 'nonce', idToken: 'id', authorizationCode: 'code' },
        ]);
    });

    test('shows no error when the user cancels', async () => {
        services.platformSignIn.providers = ['apple'];
        await renderScreen();

        await pressButton('Continue with Apple');

        expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
        expect(getRequestBodies('/auth/platform')).toEqual([]);
    });
});
