import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { showConfirm } from '@/src/components/alert/dialogs';
import Button from '@/src/components/common/Button';
import EmptyState from '@/src/components/common/EmptyState';
import SectionTitle from '@/src/components/common/SectionTitle';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import { showErrorToast } from '@/src/components/toast/showToast';
import { formatBytes } from '@/src/i18n/format';
import { removeDownloads } from '@/src/stores/useDownloadsStore';

import DownloadCard from '../components/DownloadCard';
import { useDownloadedPapers } from '../useDownloadedPapers';

const LIST_PADDING = { padding: 16 };

const DownloadsScreen: React.FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const { papers, totalBytes } = useDownloadedPapers();
    const header = <Header title={t('downloads.title')} onBack={navigation.goBack} />;

    const handleRemoveAll = async () => {
        const isConfirmed = await showConfirm({
            title: t('downloads.removeAllTitle'),
            message: t('downloads.removeAllMessage'),
            confirmLabel: t('downloads.removeAll'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await removeDownloads(papers.map(({ document }) => document.id)).catch(showErrorToast);
        }
    };

    if (papers.length === 0) {
        return (
            <Screen header={header}>
                <EmptyState
                    icon="arrow-down-circle-outline"
                    title={t('downloads.emptyTitle')}
                    message={t('downloads.emptyMessage')}
                    actionLabel={t('downloads.openLibrary')}
                    onAction={() =>
                        navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })
                    }
                />
            </Screen>
        );
    }
    return (
        <Screen
            header={header}
            footer={
                <Button
                    variant="tonal"
                    label={t('downloads.removeAll')}
                    onPress={handleRemoveAll}
                />
            }
        >
            <View className="w-full max-w-column flex-1 self-center">
                <FlatList
                    data={papers}
                    keyExtractor={({ document }) => document.id}
                    contentContainerStyle={LIST_PADDING}
                    ListHeaderComponent={
                        <SectionTitle
                            title={t('downloads.summary', {
                                count: papers.length,
                                size: formatBytes(totalBytes),
                            })}
                            className="pb-2.5"
                        />
                    }
                    renderItem={({ item }) => (
                        <DownloadCard
                            paper={item}
                            onOpen={() =>
                                navigation.navigate('Reader', { documentId: item.document.id })
                            }
                            onRemove={() =>
                                removeDownloads([item.document.id]).catch(showErrorToast)
                            }
                        />
                    )}
                />
            </View>
        </Screen>
    );
};

export default DownloadsScreen;
