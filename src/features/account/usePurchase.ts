import { useEffect, useRef, useState } from 'react';

import type { ProductId } from '@/src/services/types';

import { describePurchaseError, isBillingFailure, showPurchaseResult } from './purchaseFeedback';
import { purchaseProduct } from './purchases';

interface PurchaseFlow {
    isWaiting: boolean;
    errorMessage: string | null;
    start(productId: ProductId): Promise<void>;
    /** Only stops waiting: a payment that the store completes later is still credited. */
    cancel(): void;
}

export function usePurchase(onPurchased: () => void): PurchaseFlow {
    const [isWaiting, setIsWaiting] = useState(false);
    const [errorMessage, setErrorMessage] = useState<string | null>(null);
    const waitControllerRef = useRef<AbortController | null>(null);

    useEffect(() => () => waitControllerRef.current?.abort(), []);

    const start = async (productId: ProductId) => {
        const waitController = new AbortController();
        waitControllerRef.current = waitController;
        setIsWaiting(true);
        setErrorMessage(null);
        try {
            showPurchaseResult(productId, await purchaseProduct(productId));
            if (!waitController.signal.aborted) {
                onPurchased();
            }
        } catch (error) {
            if (!waitController.signal.aborted) {
                setErrorMessage(
                    isBillingFailure(error, 'cancelled') ? null : describePurchaseError(error),
                );
                setIsWaiting(false);
            }
        }
    };

    const cancel = () => {
        waitControllerRef.current?.abort();
        setIsWaiting(false);
    };

    return { isWaiting, errorMessage, start, cancel };
}
