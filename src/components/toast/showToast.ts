import { create } from 'zustand';

import { announce } from '@/src/hooks/useAnnouncement';
import { translateError } from '@/src/i18n/translateError';

export interface ToastOptions {
    message: string;
    tone?: 'neutral' | 'success' | 'error';
    actionLabel?: string;
    onAction?: () => void;
}

export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

/** Shows and announces a toast in place of the current one. */
export function showToast(toast: ToastOptions): void {
    useToastStore.setState({ toast });
    announce(toast.message);
}

export function showErrorToast(error: unknown): void {
    showToast({ message: translateError(error), tone: 'error' });
}

export function dismissToast(): void {
    useToastStore.setState({ toast: null });
}
