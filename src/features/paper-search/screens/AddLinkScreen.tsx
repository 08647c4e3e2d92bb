import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showConfirm } from '@/src/components/alert/dialogs';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import IconButton from '@/src/components/common/IconButton';
import RetryBanner from '@/src/components/common/RetryBanner';
import TextField from '@/src/components/common/TextField';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import CollectionPicker from '@/src/features/library/components/CollectionPicker';
import { useFilteredCollection } from '@/src/features/library/useLibraryViewStore';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { translateError } from '@/src/i18n/translateError';
import { enqueueLink } from '@/src/stores/useUploadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';

import LinkFormats from '../components/LinkFormats';
import { findLink, MAX_LINK_TEXT_LENGTH } from '../linkText';
import { showQueuedToast } from '../showQueuedToast';

const AddLinkScreen: React.FC = () => {
    const { t } = useTranslation(['paperSearch', 'common']);
    const navigation = useNavigation();
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const [collectionId, setCollectionId] = useState(useFilteredCollection()?.id);
    const [text, setText] = useState('');
    const [fieldError, setFieldError] = useState<string | null>(null);
    const url = text.trim();

    const submission = useAsyncAction(async () => {
        if (!findLink(url)) {
            setFieldError(url ? translateError('invalid_link') : t('link.empty'));
            return;
        }
        await enqueueLink({ url, source: 'link', collectionId });
        showQueuedToast();
        navigation.goBack();
    });

    const handleChangeText = (nextText: string) => {
        setText(nextText);
        setFieldError(null);
    };

    const pasteText = async () => {
        const clipboardText = (await Clipboard.getStringAsync()).trim();
        if (clipboardText) handleChangeText(clipboardText.slice(0, MAX_LINK_TEXT_LENGTH));
        else setFieldError(t('link.emptyClipboard'));
    };

    const handleCancel = async () => {
        const canClose =
            url === '' ||
            (await showConfirm({
                title: t('link.discardTitle'),
                confirmLabel: t('link.discard'),
                cancelLabel: t('link.keepEditing'),
                isDestructive: true,
            }));
        if (canClose) navigation.goBack();
    };
    useBackHandler(url !== '', handleCancel);

    return (
        <Screen
            isScrollable
            header={
                <Header
                    title={t('link.title')}
                    left={
                        <IconButton
                            icon="close"
                            label={t('common:cancel')}
                            onPress={handleCancel}
                        />
                    }
                />
            }
            footer={
                <Button
                    label={t('link.submit')}
                    isLoading={submission.isPending}
                    onPress={submission.run}
                />
            }
        >
            {!isOnline && <Banner icon="cloud-offline-outline" message={t('link.offline')} />}
            <RetryBanner error={submission.error} onRetry={submission.run} />
            <TextField
                autoFocus
                label={t('link.label')}
                placeholder={t('link.placeholder')}
                value={text}
                error={fieldError}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="done"
                maxLength={MAX_LINK_TEXT_LENGTH}
                onChangeText={handleChangeText}
                onSubmitEditing={() => submission.run()}
            />
            <Button
                variant="tonal"
                size="compact"
                icon="clipboard-outline"
                label={t('link.paste')}
                className="self-start"
                onPress={() => pasteText().catch(showErrorToast)}
            />
            <CollectionPicker collectionId={collectionId} onChange={setCollectionId} />
            <LinkFormats />
        </Screen>
    );
};

export default AddLinkScreen;
