import type React from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface DialogRequest {
    id: number;
    element: React.ReactElement;
    onCancel: () => void;
}

export const useDialogStore = create<{ request: DialogRequest | null }>(() => ({ request: null }));

let lastDialogId = 0;

/** Closes the open dialog, if any, as the user's Cancel would. */
export function cancelDialog(): void {
    useDialogStore.getState().request?.onCancel();
}

/**
 * Shows the element that `render` returns, in place of any open dialog. Resolves to the value
 * passed to `close`, or to `cancelValue` when the dialog is cancelled.
 */
export function openDialog<Result>(
    render: (close: (result: Result) => void) => React.ReactElement,
    cancelValue: Result,
): Promise<Result> {
    cancelDialog();
    Keyboard.dismiss();
    return new Promise((resolve) => {
        const close = (result: Result) => {
            useDialogStore.setState({ request: null });
            resolve(result);
        };
        lastDialogId += 1;
        useDialogStore.setState({
            request: {
                id: lastDialogId,
                element: render(close),
                onCancel: () => close(cancelValue),
            },
        });
    });
}
