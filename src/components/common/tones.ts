import type { ColorRole } from '@/src/theme/colors';

/** The container class and content colour of each kind of status. */
export const TONES = {
    neutral: { className: 'bg-surface-variant', color: 'on-surface-variant' },
    primary: { className: 'bg-primary-container', color: 'on-primary-container' },
    success: { className: 'bg-success-container', color: 'success' },
    warning: { className: 'bg-secondary-container', color: 'on-secondary-container' },
    error: { className: 'bg-error-container', color: 'on-error-container' },
} satisfies Record<string, { className: string; color: ColorRole }>;

export type Tone = keyof typeof TONES;
