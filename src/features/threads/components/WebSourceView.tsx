import * as WebBrowser from 'expo-web-browser';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import ErrorState from '@/src/components/common/ErrorState';
import IconButton from '@/src/components/common/IconButton';
import OfflineState from '@/src/components/common/OfflineState';
import Spinner from '@/src/components/common/Spinner';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { getServices } from '@/src/services/registry';
import { useDocuments } from '@/src/stores/useDocumentsStore';
import { enqueueLink } from '@/src/stores/useUploadsStore';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { formatHost } from '@/src/utils/labels';

interface WebSourceViewProps {
    url: string;
    title: string;
    onClose: () => void;
}

const WebSourceView: React.FC<WebSourceViewProps> = ({ url, title, onClose }) => {
    const { t } = useTranslation('threads');
    const { RemoteWebView } = getServices();
    const isOnline = useSyncStore((state) => state.isOnline);
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
    const [isQueued, setIsQueued] = useState(false);
    const isInLibrary = useDocuments().some((document) => document.url === url) || isQueued;

    const handleAdd = async () => {
        await enqueueLink({ url, source: 'link' });
        setIsQueued(true);
        showToast({ message: t('web.addedToast'), tone: 'success' });
    };

    const renderPage = () => {
        if (!isOnline && status !== 'loaded') {
            return <OfflineState message={t('web.offlineMessage')} />;
        }
        if (status === 'failed') {
            return (
                <ErrorState
                    title={t('web.errorTitle')}
                    message={t('web.errorMessage')}
                    onRetry={() => setStatus('loading')}
                />
            );
        }
        return (
            <View className="flex-1 bg-paper">
                <RemoteWebView
                    url={url}
                    accessibilityLabel={title}
                    onLoad={() => setStatus('loaded')}
                    onError={() => setStatus('failed')}
                />
                {status === 'loading' && (
                    <View className="absolute inset-0 items-center justify-center bg-background">
                        <Spinner size="large" />
                    </View>
                )}
            </View>
        );
    };

    return (
        <Screen
            header={
                <Header
                    onBack={onClose}
                    center={
                        <View className="shrink py-1">
                            <AppText
                                variant="bodyStrong"
                                role="heading"
                                numberOfLines={1}
                                className="text-center"
                            >
                                {title}
                            </AppText>
                            <AppText variant="secondary" numberOfLines={1} className="text-center">
                                {formatHost(url)}
                            </AppText>
                        </View>
                    }
                    right={
                        <IconButton
                            icon="open-outline"
                            label={t('web.openInBrowser')}
                            onPress={() =>
                                void WebBrowser.openBrowserAsync(url).catch(showErrorToast)
                            }
                        />
                    }
                />
            }
            footer={
                <Button
                    label={isInLibrary ? t('web.added') : t('web.addToLibrary')}
                    icon={isInLibrary ? 'checkmark' : 'add'}
                    variant={isInLibrary ? 'tonal' : 'primary'}
                    isDisabled={isInLibrary}
                    onPress={() => void handleAdd().catch(showErrorToast)}
                />
            }
        >
            {renderPage()}
        </Screen>
    );
};

export default WebSourceView;
