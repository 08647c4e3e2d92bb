import colors from '../../colors.json';
import type { Appearance } from '../protocol';

const root = document.documentElement;

/** Pages stay white in both themes, so everything drawn on them uses the light palette. */
export const applyAppearance = ({ colorScheme, isMotionReduced }: Appearance): void => {
    for (const [role, color] of Object.entries(colors.light)) {
        root.style.setProperty(`--${role}`, color);
    }
    const backdropRole = colorScheme === 'dark' ? 'background' : 'surface-variant';
    root.style.setProperty('--backdrop', colors[colorScheme][backdropRole]);
    root.classList.toggle('reduced-motion', isMotionReduced);
};
