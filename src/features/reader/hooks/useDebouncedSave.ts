import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

const SAVE_DELAY_MS = 600;

interface DebouncedSave {
    /** Replaces any save that is still waiting. */
    scheduleSave: (save: () => void) => void;
    flushSave: () => void;
}

/** A waiting save also runs when the component unmounts or the app leaves the foreground. */
export const useDebouncedSave = (): DebouncedSave => {
    const pendingRef = useRef<{ save: () => void; timer: ReturnType<typeof setTimeout> }>(null);

    const flushSave = useCallback(() => {
        const pending = pendingRef.current;
        pendingRef.current = null;
        clearTimeout(pending?.timer);
        pending?.save();
    }, []);

    useEffect(() => {
        const subscription = AppState.addEventListener('change', flushSave);
        return () => {
            subscription.remove();
            flushSave();
        };
    }, [flushSave]);

    const scheduleSave = (save: () => void) => {
        clearTimeout(pendingRef.current?.timer);
        pendingRef.current = { save, timer: setTimeout(flushSave, SAVE_DELAY_MS) };
    };

    return { scheduleSave, flushSave };
};
