export type TransferFailure = 'aborted' | 'network' | 'http';

export class TransferError extends Error {
    /** @param status The HTTP status when `failure` is `http`. */
    constructor(
        readonly failure: TransferFailure,
        readonly status: number | null = null,
    ) {
        super(`File transfer failed: failure=${failure}, status=${status}`);
        this.name = 'TransferError';
    }
}

export type BillingFailure = 'unavailable' | 'cancelled' | 'refused';

export class BillingError extends Error {
    /** @param storeReason The store's explanation for the user when `failure` is `refused`. */
    constructor(
        readonly failure: BillingFailure,
        readonly storeReason: string | null = null,
    ) {
        super(`Billing request failed: failure=${failure}`);
        this.name = 'BillingError';
    }
}
