import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Scope } from '@/src/api/threadTypes';
import Banner from '@/src/components/common/Banner';
import { useAccountStore } from '@/src/stores/useAccountStore';
import { isProcessing, useDocuments } from '@/src/stores/useDocumentsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { filterDocumentsInScope } from '../scope';

interface ComposerNoticeProps {
    scope: Scope;
}

/** The most important thing, if any, that stands in the way of the next question. */
const ComposerNotice: React.FC<ComposerNoticeProps> = ({ scope }) => {
    const { t } = useTranslation('threads');
    const navigation = useNavigation();
    const isOnline = useSyncStore((state) => state.isOnline);
    const hasNoCredits = useAccountStore(({ user }) => user?.creditsBalance === 0);
    const pendingCount = filterDocumentsInScope(useDocuments(), scope).filter(isProcessing).length;

    if (!isOnline) {
        return <Banner icon="cloud-offline-outline" message={t('composer.offline')} />;
    }
    if (hasNoCredits) {
        return (
            <Banner
                tone="warning"
                message={t('composer.outOfCredits')}
                actionLabel={t('composer.getCredits')}
                onAction={() => navigation.navigate('Paywall', { reason: 'credits' })}
            />
        );
    }
    return (
        pendingCount > 0 && (
            <Banner
                icon="time-outline"
                message={t('composer.pendingPapers', { count: pendingCount })}
            />
        )
    );
};

export default ComposerNotice;
