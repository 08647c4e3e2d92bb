import React from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/src/components/common/AppText';

/** The sentence that arXiv's API terms ask for. */
const Acknowledgement: React.FC = () => {
    const { t } = useTranslation('paperSearch');

    return (
        <AppText variant="secondary" className="px-6 py-2 text-center">
            {t('search.acknowledgement')}
        </AppText>
    );
};

export default Acknowledgement;
