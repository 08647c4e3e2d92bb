import { setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    setItemAsync: jest.fn(),
}));

test('stores values so that a background task can read them on a locked phone', async () => {
    await secureStore.setItem('session', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
        keychainAccessible: 'afterFirstUnlock',
    });
});
