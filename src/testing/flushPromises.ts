import { setImmediate } from 'node:timers/promises';

/** Lets every pending promise chain settle. The in-memory API and storage use no timers. */
export const flushPromises = (): Promise<void> => setImmediate();
