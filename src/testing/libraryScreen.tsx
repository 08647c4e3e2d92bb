import { act, fireEvent, screen } from '@testing-library/react-native';

import LibraryScreen from '@/src/features/library/screens/LibraryScreen';
import { syncEverything } from '@/src/sync/engine';

import { renderWithProviders } from './renderWithProviders';

export const runSync = () => act(syncEverything);

/** Syncs with the in-memory API, then renders the Library tab. */
export const renderLibrary = async () => {
    await syncEverything();
    const view = renderWithProviders(<LibraryScreen />);
    await act(async () => undefined);
    return view;
};

/** Presses the control labelled `label`, and lets the handler's immediate work finish. */
export const pressButton = async (label: string | RegExp): Promise<void> => {
    fireEvent.press(await screen.findByLabelText(label));
    await act(async () => undefined);
};

/** Reads the titles from the cards' menu buttons. */
export const getListedTitles = (): string[] =>
    screen
        .queryAllByLabelText(/^More, /)
        .map(({ props }) =>
            String(props['aria-label'] ?? props.accessibilityLabel).replace('More, ', ''),
        );
