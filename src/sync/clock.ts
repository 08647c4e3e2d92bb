import { createLocalTable } from './localTable';

const OFFSET_ID = 'offset';
/** A smaller change is network jitter and is not stored. */
const OFFSET_TOLERANCE_MS = 1_000;

const clockTable = createLocalTable<{ id: string; offsetMs: number }>('clock');

const getOffsetMs = (): number => clockTable.get(OFFSET_ID)?.offsetMs ?? 0;

/** Estimates the server's time in epoch milliseconds, also while offline. */
export const getServerTimeMs = (): number => Date.now() + getOffsetMs();

/** Returns the server's time as an ISO string, at least 1 ms later than `previousTimestamp`. */
export const getTimestamp = (previousTimestamp?: string): string => {
    const earliestMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
    return new Date(Math.max(getServerTimeMs(), earliestMs)).toISOString();
};

/** @param requestStartMs The device's time when the request that returned `serverTime` started. */
export const updateClockOffset = async (
    serverTime: string,
    requestStartMs: number,
): Promise<void> => {
    // The server read its clock during the request, which bounds the offset on both sides.
    const minOffsetMs = Date.parse(serverTime) - Date.now();
    const maxOffsetMs = Date.parse(serverTime) - requestStartMs;
    const offsetMs = Math.min(Math.max(getOffsetMs(), minOffsetMs), maxOffsetMs);
    if (Math.abs(offsetMs - getOffsetMs()) > OFFSET_TOLERANCE_MS) {
        await clockTable.save({ id: OFFSET_ID, offsetMs });
    }
};
