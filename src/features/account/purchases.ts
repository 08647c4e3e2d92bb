import { toApiError } from '@/src/api/ApiError';
import { requestApi } from '@/src/api/client';
import { getServices } from '@/src/services/registry';
import type { ProductId, StoreTransaction } from '@/src/services/types';
import { setAccount } from '@/src/stores/useAccountStore';
import { registerTransferQueue } from '@/src/sync/engine';
import { createLocalTable } from '@/src/sync/localTable';
import { createWorker, getBackoffMs } from '@/src/sync/worker';

/** Only these prove that sending again cannot succeed. Any other failure keeps the purchase. */
const FINAL_ERROR_CODES = ['purchase_invalid', 'purchase_already_used'];

/** A paid transaction that the server has not credited. `id` is the store's transaction id. */
interface PendingPurchase {
    id: string;
    productId: ProductId;
}

export type RedemptionStatus = 'credited' | 'pending';

const pendingTable = createLocalTable<PendingPurchase>('pendingPurchases');

export const countPendingPurchases = (): number => pendingTable.getAll().length;

export const useHasPendingPurchase = (): boolean =>
    pendingTable.useStore(({ records }) => records.size > 0);

const isFinalError = (error: unknown): boolean =>
    FINAL_ERROR_CODES.includes(toApiError(error).code);

const sendPurchase = async ({ id, productId }: PendingPurchase): Promise<void> => {
    try {
        await setAccount(
            await requestApi('post', '/purchases', { body: { productId, storeTransactionId: id } }),
        );
    } catch (error) {
        if (isFinalError(error)) {
            await pendingTable.remove(id);
        }
        throw error;
    }
    await pendingTable.remove(id);
};

const purchaseWorker = createWorker(async () => {
    const outcomes = await Promise.allSettled(pendingTable.getAll().map(sendPurchase));
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) {
        throw failure.reason;
    }
});

registerTransferQueue({ worker: purchaseWorker });

/** Sends the pending purchases now. Rejects with the first failure. */
export const resendPurchases = (): Promise<void> => purchaseWorker.run();

/** Stores the transaction before sending it, so that it survives a failed request or a restart. */
const redeemTransaction = async ({
    productId,
    storeTransactionId,
}: StoreTransaction): Promise<RedemptionStatus> => {
    const purchase = { id: storeTransactionId, productId };
    await pendingTable.save(purchase);
    try {
        await sendPurchase(purchase);
        return 'credited';
    } catch (error) {
        if (isFinalError(error)) {
            throw error;
        }
        purchaseWorker.schedule(getBackoffMs(1));
        return 'pending';
    }
};

/** Rejects with the store's `BillingError`, or with the server's final refusal. */
export const purchaseProduct = async (productId: ProductId): Promise<RedemptionStatus> =>
    redeemTransaction(await getServices().billing.purchase(productId));

/** Resolves to one status per transaction that the store returned. */
export const restorePurchases = async (): Promise<RedemptionStatus[]> => {
    const transactions = await getServices().billing.restore();
    return Promise.all(transactions.map(redeemTransaction));
};
