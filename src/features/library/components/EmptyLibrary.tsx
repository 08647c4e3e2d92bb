import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/src/components/common/Button';
import Card from '@/src/components/common/Card';
import EmptyState from '@/src/components/common/EmptyState';
import ErrorState from '@/src/components/common/ErrorState';
import ListRow from '@/src/components/common/ListRow';
import OfflineState from '@/src/components/common/OfflineState';
import PageIllustration from '@/src/components/common/PageIllustration';
import SkeletonList from '@/src/components/common/SkeletonList';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { translateError } from '@/src/i18n/translateError';
import { syncEverything, syncNow } from '@/src/sync/engine';
import { useSyncStore } from '@/src/sync/useSyncStore';

import { getAddActions } from '../addActions';
import SyncBanner from './SyncBanner';

const PageFan: React.FC = () => (
    <View className="h-[104px] w-52 items-center">
        <View className="absolute left-2 top-2" style={{ transform: [{ rotate: '-9deg' }] }}>
            <PageIllustration width={72} />
        </View>
        <View className="absolute right-2 top-2" style={{ transform: [{ rotate: '9deg' }] }}>
            <PageIllustration width={72} />
        </View>
        <View className="rounded-chip shadow-float">
            <PageIllustration width={76} />
        </View>
    </View>
);

/** What the tab shows without any document: it is only called empty once a sync has said so. */
const EmptyLibrary: React.FC = () => {
    const { t } = useTranslation('library');
    const navigation = useNavigation();
    const refreshControl = usePullToRefresh(syncNow);
    const { hasSynced, isOnline, isSyncing, error } = useSyncStore();

    if (!hasSynced) {
        if (!isOnline) {
            return <OfflineState message={t('empty.offlineMessage')} onRetry={syncEverything} />;
        }
        if (!error || isSyncing) return <SkeletonList />;
        return (
            <ErrorState
                title={t('empty.errorTitle')}
                message={translateError(error)}
                onRetry={syncEverything}
            />
        );
    }
    return (
        <EmptyState
            illustration={<PageFan />}
            title={t('empty.title')}
            message={t('empty.message')}
            refreshControl={refreshControl}
        >
            <SyncBanner />
            {getAddActions(navigation).map(({ label, subtitle, icon, onPress }) => (
                <Card key={label}>
                    <ListRow
                        hasIconTile
                        title={label}
                        subtitle={subtitle}
                        icon={icon}
                        onPress={onPress}
                    />
                </Card>
            ))}
            <Button
                variant="text"
                size="compact"
                label={t('add.import')}
                onPress={() => navigation.navigate('ImportLibrary')}
            />
        </EmptyState>
    );
};

export default EmptyLibrary;
