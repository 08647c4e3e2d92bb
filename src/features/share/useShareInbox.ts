import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { getServices } from '@/src/services/registry';
import { useSessionStore } from '@/src/stores/useSessionStore';

import { receiveShare, useSharesStore } from './useSharesStore';

/** Collects what other apps share. Runs while signed out too, so that a share waits for sign-in. */
export function useShareInbox(): void {
    const { t } = useTranslation('share');
    const shareCount = useSharesStore(({ shares }) => shares.length);
    const isSignedOut = useSessionStore(({ status }) => status === 'signedOut');

    useEffect(() => {
        // A cold start delivers its share before the stored ones have loaded.
        const hydration = Promise.resolve(useSharesStore.persist.rehydrate());
        return getServices().shareIntent.subscribe((item) => {
            hydration.then(() => receiveShare(item)).catch(showErrorToast);
        });
    }, []);

    useEffect(() => {
        if (isSignedOut && shareCount > 0) showToast({ message: t('signIn') });
    }, [isSignedOut, shareCount, t]);
}
