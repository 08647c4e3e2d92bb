import i18n from '.';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const BYTE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'] as const;

/** Formats a size as "212 MB" or "1.4 GB", in multiples of 1,024. */
export function formatBytes(byteCount: number): string {
    let size = byteCount / 1024;
    let unitIndex = 0;
    while (size >= 1024 && unitIndex < BYTE_UNITS.length - 1) {
        size /= 1024;
        unitIndex += 1;
    }
    const digits = size.toLocaleString(undefined, { maximumFractionDigits: size < 10 ? 1 : 0 });
    return `${digits} ${i18n.t(`byteUnits.${BYTE_UNITS[unitIndex]}`)}`;
}

/** Formats a timestamp as "3 February", in the device's locale. */
export function formatLongDate(timestamp: string): string {
    return new Date(timestamp).toLocaleDateString(undefined, { day: 'numeric', month: 'long' });
}

/** Counts the local midnights between `timestamp` and `now`. */
export function countDaysSince(timestamp: string, now = new Date()): number {
    const startOfToday = new Date(now).setHours(0, 0, 0, 0);
    const startOfDay = new Date(timestamp).setHours(0, 0, 0, 0);
    return Math.round((startOfToday - startOfDay) / MILLISECONDS_PER_DAY);
}

/** Formats a timestamp for a list row: a time today, a weekday within a week, otherwise a date. */
export function formatListTime(timestamp: string, now = new Date()): string {
    const date = new Date(timestamp);
    const dayCount = countDaysSince(timestamp, now);
    if (dayCount <= 0) {
        return date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
    }
    if (dayCount < 7) {
        return date.toLocaleDateString(undefined, { weekday: 'long' });
    }
    const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
    return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}
