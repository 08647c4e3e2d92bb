import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { showActionMenu } from '@/src/components/alert/dialogs';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import { formatBytes } from '@/src/i18n/format';
import { useThemeStore } from '@/src/theme/useThemeStore';

import { useDownloadedPapers } from '../useDownloadedPapers';

const APPEARANCES = [
    { preference: 'system', icon: 'phone-portrait-outline' },
    { preference: 'light', icon: 'sunny-outline' },
    { preference: 'dark', icon: 'moon-outline' },
] as const;

const SettingsSection: React.FC = () => {
    const { t } = useTranslation('account');
    const navigation = useNavigation();
    const currentPreference = useThemeStore((theme) => theme.preference);
    const setPreference = useThemeStore((theme) => theme.setPreference);
    const { papers, totalBytes } = useDownloadedPapers();

    const handleAppearance = () =>
        showActionMenu({
            title: t('appearance.title'),
            actions: APPEARANCES.map(({ preference, icon }) => ({
                label: t(`appearance.${preference}`),
                icon,
                isSelected: preference === currentPreference,
                onPress: () => setPreference(preference),
            })),
        });

    return (
        <ListGroup>
            <ListRow
                icon="contrast"
                title={t('appearance.title')}
                value={t(`appearance.${currentPreference}`)}
                onPress={handleAppearance}
            />
            <ListRow
                icon="arrow-down-circle-outline"
                title={t('downloads.title')}
                value={papers.length > 0 ? formatBytes(totalBytes) : t('downloads.none')}
                onPress={() => navigation.navigate('Downloads')}
            />
            <ListRow
                icon="albums-outline"
                title={t('importLibrary')}
                onPress={() => navigation.navigate('ImportLibrary')}
            />
            <ListRow
                icon="share-outline"
                title={t('export.title')}
                onPress={() => navigation.navigate('ExportLibrary')}
            />
        </ListGroup>
    );
};

export default SettingsSection;
