import { requestApi } from '@/src/api/client';
import type { Schemas } from '@/src/api/types';

type CreditEntry = Schemas['CreditEntryResponse'];

export interface CreditChange extends Pick<CreditEntry, 'id' | 'reason' | 'createdAt'> {
    credits: number;
}

/**
 * The ledger has a row for an answer's reservation, and one for each further charge or refund.
 * These become one change, and a change of 0 credits is left out.
 */
export const summarizeEntries = (entries: CreditEntry[]): CreditChange[] => {
    const changes = new Map<string | number, CreditChange>();
    for (const { id, reason, createdAt, messageId, monthlyDelta, packDelta } of entries) {
        const key = messageId ?? id;
        const credits = (changes.get(key)?.credits ?? 0) + monthlyDelta + packDelta;
        changes.set(key, {
            id,
            createdAt,
            credits,
            reason: messageId && credits < 0 ? 'answer' : reason,
        });
    }
    return [...changes.values()].filter(({ credits }) => credits !== 0);
};

export const fetchCreditChanges = async (): Promise<CreditChange[]> =>
    summarizeEntries((await requestApi('get', '/account/credit-entries')).items);
