import React from 'react';
import { useTranslation } from 'react-i18next';

import Button from '@/src/components/common/Button';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import type { RootScreenProps } from '@/src/navigation/types';

import ImportReport from '../components/ImportReport';

const ImportReportScreen: React.FC<RootScreenProps<'ImportReport'>> = ({ navigation, route }) => {
    const { t } = useTranslation('import');

    return (
        <Screen
            header={<Header title={t('report.title')} onBack={navigation.goBack} />}
            footer={
                <Button
                    label={t('report.openLibrary')}
                    onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
                />
            }
        >
            <ImportReport importId={route.params.importId} />
        </Screen>
    );
};

export default ImportReportScreen;
