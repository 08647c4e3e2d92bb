import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text`. */
export function announce(text: string): void {
    AccessibilityInfo.announceForAccessibility(text);
}

/** Announces `text` when it first appears and whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
    useEffect(() => {
        if (text) {
            announce(text);
        }
    }, [text]);
}
