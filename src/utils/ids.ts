import { randomUUID } from 'expo-crypto';

/** The device creates record ids, so that a retried write never makes a duplicate. */
export const createId = (): string => randomUUID();
