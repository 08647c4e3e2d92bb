import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flushPromises';

/** Applies the state updates of the promises that have already settled. */
export const flushUpdates = (): Promise<void> => act(async () => {});

/** Presses the last button called `name`, which is the dialog's if the screen has one too. */
export const pressButton = async (name: string | RegExp): Promise<void> => {
    const buttons = screen.getAllByRole('button', { name });
    fireEvent.press(buttons[buttons.length - 1]);
    await flushUpdates();
};

/** Runs `action`, then waits for the requests, streams and renders that it causes. */
export const runAndFlush = (action: () => unknown): Promise<void> =>
    act(async () => {
        await action();
        await flushPromises();
    });
