import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';
import { AccessibilityInfo, Modal } from 'react-native';

import Button from '@/src/components/common/Button';
import Sheet from '@/src/components/layout/Sheet';
import { renderWithProviders } from '@/src/testing/renderWithProviders';

import { showActionMenu, showConfirm, showPrompt } from './dialogs';

const CONFIRMATION = { title: 'Delete paper?', confirmLabel: 'Delete' };
const BACKGROUND = <Button label="Background" onPress={jest.fn()} />;

function open<Result>(show: () => Result): Result {
    let result!: Result;
    act(() => {
        result = show();
    });
    return result;
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

it.each([
    ['Delete', true],
    ['Cancel', false],
])('resolves a confirmation after %s to %s', async (label, expected) => {
    renderWithProviders(BACKGROUND);
    const result = open(() => showConfirm(CONFIRMATION));

    pressButton(label);

    expect(await result).toBe(expected);
});

it('hides the screen behind a dialog from the screen reader', () => {
    renderWithProviders(BACKGROUND);

    void open(() => showConfirm(CONFIRMATION));

    expect(screen.queryByRole('button', { name: 'Background' })).toBeNull();
});

it('returns the focus to the button that opened a dialog', () => {
    const currentTarget = {};
    renderWithProviders(<Button label="Open" onPress={() => showConfirm(CONFIRMATION)} />);
    fireEvent.press(screen.getByRole('button', { name: 'Open' }), { currentTarget });

    pressButton('Cancel');

    const [target] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall ?? [];
    expect(target).toBe(currentTarget);
});

it('keeps a prompt open with its validation error', () => {
    renderWithProviders(BACKGROUND);
    const validate = () => 'Enter a name';
    void open(() => showPrompt({ title: 'Rename', label: 'Name', confirmLabel: 'Save', validate }));

    pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

it('resolves a prompt to the trimmed text', async () => {
    renderWithProviders(BACKGROUND);
    const result = open(() => showPrompt({ title: 'Rename', label: 'Name', confirmLabel: 'Save' }));

    fireEvent.changeText(screen.getByLabelText('Name'), ' Thesis ');
    pressButton('Save');

    expect(await result).toBe('Thesis');
});

it('lets a menu action open a confirmation', () => {
    renderWithProviders(BACKGROUND);
    const actions = [{ label: 'Remove', onPress: () => showConfirm(CONFIRMATION) }];
    open(() => showActionMenu({ title: 'Paper', actions }));

    pressButton('Remove');

    expect(screen.getByRole('heading', { name: 'Delete paper?' })).toBeOnTheScreen();
});

it('cancels only the dialog when the back button is pressed over a sheet', async () => {
    const onClose = jest.fn();
    const { rerender } = renderWithProviders(
        <Sheet isVisible={false} title="Details" onClose={onClose} />,
    );
    rerender(<Sheet isVisible title="Details" onClose={onClose} />);
    const result = open(() => showConfirm(CONFIRMATION));

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

    expect(await result).toBe(false);
    expect(onClose).not.toHaveBeenCalled();
});
