import React from 'react';
import { useTranslation } from 'react-i18next';

import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';

const ThreadListScreen: React.FC = () => {
    const { t } = useTranslation();

    return <Screen header={<Header title={t('tabs.Ask')} />} />;
};

export default ThreadListScreen;
