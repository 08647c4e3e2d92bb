import React from 'react';
import { useTranslation } from 'react-i18next';

import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';

const AccountScreen: React.FC = () => {
    const { t } = useTranslation();

    return <Screen header={<Header title={t('tabs.Account')} />} />;
};

export default AccountScreen;
