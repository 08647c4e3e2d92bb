import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 768;

/** Returns whether the window has room for two panes. */
export function useIsWideLayout(): boolean {
    return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
