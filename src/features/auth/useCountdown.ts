import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds` by the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number): {
    secondsLeft: number;
    restart: () => void;
} {
    const [startedAtMs, setStartedAtMs] = useState(Date.now);
    const [nowMs, setNowMs] = useState(startedAtMs);
    const elapsedSeconds = Math.max(0, Math.floor((nowMs - startedAtMs) / 1000));
    const secondsLeft = Math.max(0, durationSeconds - elapsedSeconds);
    const isRunning = secondsLeft > 0;

    useEffect(() => {
        if (!isRunning) {
            return;
        }
        const timer = setInterval(() => setNowMs(Date.now()), 1000);
        return () => clearInterval(timer);
    }, [isRunning]);

    return { secondsLeft, restart: () => setStartedAtMs(Date.now()) };
}
