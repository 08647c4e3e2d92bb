import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import SectionTitle from '@/src/components/common/SectionTitle';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import CollectionPicker from '@/src/features/library/components/CollectionPicker';

import RecentImports from '../components/RecentImports';
import UploadFooter from '../components/UploadFooter';

const REFERENCE_MANAGERS = ['zotero', 'mendeley', 'endnote'] as const;

const ImportLibraryScreen: React.FC = () => {
    const { t } = useTranslation('import');
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [collectionId, setCollectionId] = useState<string>();

    const openReport = (importId: string) => navigation.navigate('ImportReport', { importId });

    return (
        <Screen
            isScrollable
            header={<Header title={t('title')} onBack={navigation.goBack} />}
            footer={<UploadFooter collectionId={collectionId} onImported={openReport} />}
        >
            <View className="gap-1.5 py-2">
                <AppText variant="title" role="heading">
                    {t('headline')}
                </AppText>
                <AppText color="on-surface-variant">{t('intro')}</AppText>
            </View>
            <CollectionPicker collectionId={collectionId} onChange={setCollectionId} />
            <SectionTitle title={t('exportTitle')} className="pt-2" />
            <ListGroup>
                {REFERENCE_MANAGERS.map((manager) => (
                    <ListRow
                        key={manager}
                        title={t(`exportSteps.${manager}.app`)}
                        subtitle={t(`exportSteps.${manager}.steps`)}
                    />
                ))}
            </ListGroup>
            {isFocused && <RecentImports onOpen={openReport} />}
        </Screen>
    );
};

export default ImportLibraryScreen;
