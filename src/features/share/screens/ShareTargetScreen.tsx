import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showConfirm } from '@/src/components/alert/dialogs';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';
import RetryBanner from '@/src/components/common/RetryBanner';
import TextField from '@/src/components/common/TextField';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import CollectionPicker from '@/src/features/library/components/CollectionPicker';
import { showQueuedToast } from '@/src/features/paper-search/showQueuedToast';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { formatBytes } from '@/src/i18n/format';
import { MAX_FILE_SIZE_BYTES, MAX_TITLE_LENGTH } from '@/src/stores/useUploadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

import ShareCard from '../components/ShareCard';
import { removeShare, saveShares, useSharesStore } from '../useSharesStore';

const ShareTargetScreen: React.FC = () => {
    const { t } = useTranslation(['share', 'common']);
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const shares = useSharesStore((state) => state.shares);
    const [title, setTitle] = useState('');
    const [collectionId, setCollectionId] = useState<string>();
    const validCount = shares.filter(({ kind }) => kind !== 'rejected').length;
    const isEmpty = shares.length === 0;

    // Save and Cancel close the screen by removing the shares, so one that arrives meanwhile stays.
    useEffect(() => {
        if (isEmpty && isFocused) navigation.goBack();
    }, [isEmpty, isFocused, navigation]);

    const saving = useAsyncAction(async () => {
        await saveShares(shares, { title: validCount === 1 ? title : undefined, collectionId });
        showQueuedToast();
    });

    const handleCancel = async () => {
        const canDiscard =
            title.trim() === '' ||
            (await showConfirm({
                title: t('discardTitle'),
                confirmLabel: t('discard'),
                cancelLabel: t('keepEditing'),
                isDestructive: true,
            }));
        if (canDiscard) await Promise.all(shares.map(removeShare)).catch(showErrorToast);
    };
    useBackHandler(isFocused, handleCancel);

    const footer =
        validCount > 0 ? (
            <Button label={t('common:save')} isLoading={saving.isPending} onPress={saving.run} />
        ) : (
            <Button variant="tonal" label={t('common:close')} onPress={handleCancel} />
        );

    return (
        <Screen
            isScrollable
            header={
                <Header
                    title={t('title')}
                    left={
                        <IconButton
                            icon="close"
                            label={t('common:cancel')}
                            isDisabled={saving.isPending}
                            onPress={handleCancel}
                        />
                    }
                />
            }
            footer={!isEmpty && footer}
        >
            {!isOnline && validCount > 0 && (
                <Banner icon="cloud-offline-outline" message={t('offline')} />
            )}
            <RetryBanner error={saving.error} onRetry={saving.run} />
            {shares.map((share) => (
                <ShareCard
                    key={share.id}
                    share={share}
                    onRemove={
                        shares.length > 1
                            ? () => removeShare(share).catch(showErrorToast)
                            : undefined
                    }
                />
            ))}
            {validCount === 1 && (
                <TextField
                    label={t('titleLabel')}
                    placeholder={t('titlePlaceholder')}
                    hint={t('titleHint')}
                    value={title}
                    maxLength={MAX_TITLE_LENGTH}
                    returnKeyType="done"
                    onChangeText={setTitle}
                />
            )}
            {validCount > 0 && (
                <CollectionPicker collectionId={collectionId} onChange={setCollectionId} />
            )}
            {validCount === 0 && !isEmpty && (
                <AppText variant="secondary">
                    {t('nothingToSave', { limit: formatBytes(MAX_FILE_SIZE_BYTES) })}
                </AppText>
            )}
        </Screen>
    );
};

export default ShareTargetScreen;
