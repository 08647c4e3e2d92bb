import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { renderWithProviders } from '@/src/testing/renderWithProviders';

import { showToast } from './showToast';

beforeEach(() => {
    jest.useFakeTimers();
    renderWithProviders(<View />);
});

it('announces its message', () => {
    act(() => showToast({ message: 'Copied' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Copied');
});

it('runs its action', () => {
    const onAction = jest.fn();
    act(() => showToast({ message: 'Deleted', actionLabel: 'Undo', onAction }));

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(onAction).toHaveBeenCalledTimes(1);
});

it('disappears after its duration', () => {
    act(() => showToast({ message: 'Copied' }));

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Copied')).toBeNull();
});
