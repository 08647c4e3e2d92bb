import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Button from '@/src/components/common/Button';
import Icon from '@/src/components/common/Icon';
import RetryBanner from '@/src/components/common/RetryBanner';
import Spinner from '@/src/components/common/Spinner';
import { showErrorToast } from '@/src/components/toast/showToast';
import { retryDocument, useDocument, useIsDocumentRemoved } from '@/src/stores/useDocumentsStore';
import { retryUpload, useUploadsStore } from '@/src/stores/useUploadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

interface ResultActionProps {
    title: string;
    /** The paper's document, or the upload job that creates it. */
    documentId: string | null;
    onAdd: () => void;
}

/** Follows a result from "Add" through the upload queue to "In your library". */
const ResultAction: React.FC<ResultActionProps> = ({ title, documentId, onAdd }) => {
    const { t } = useTranslation('paperSearch');
    const navigation = useNavigation();
    const isOnline = useSyncStore((state) => state.isOnline);
    const job = useUploadsStore(({ records }) => records.get(documentId ?? ''));
    const document = useDocument(documentId);
    const isRemoved = useIsDocumentRemoved(documentId);

    if (!documentId || isRemoved) {
        return (
            <Button
                variant="tonal"
                size="compact"
                icon="add"
                label={t('result.add')}
                accessibilityLabel={t('result.actionLabel', { action: t('result.add'), title })}
                onPress={onAdd}
            />
        );
    }
    if (job?.state === 'failed' || document?.processing === 'failed') {
        const retryAddition = () => (job ? retryUpload(job.id) : retryDocument(documentId));
        return (
            <View className="w-full py-1.5">
                <RetryBanner
                    error={job?.errorCode ?? document?.failureCode ?? 'unknown'}
                    onRetry={() => retryAddition().catch(showErrorToast)}
                />
            </View>
        );
    }
    if (job && job.state !== 'done') {
        return isOnline ? (
            <View className="flex-row items-center gap-2">
                <Spinner />
                <AppText variant="secondary">{t('result.adding')}</AppText>
            </View>
        ) : (
            <Badge label={t('result.waiting')} tone="warning" icon="sync" />
        );
    }
    return (
        <Pressable
            role="button"
            aria-label={t('result.actionLabel', { action: t('result.inLibrary'), title })}
            disabled={!document}
            onPress={() => navigation.navigate('Reader', { documentId })}
            className="min-h-11 flex-row items-center gap-1 active:opacity-50"
        >
            <Icon name="checkmark" size={16} color="on-surface-variant" />
            <AppText variant="secondary">{t('result.inLibrary')}</AppText>
            {document && <Icon name="chevron-forward" size={14} color="outline" />}
        </Pressable>
    );
};

export default ResultAction;
