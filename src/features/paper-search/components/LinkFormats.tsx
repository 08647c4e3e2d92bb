import React from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '@/src/components/common/AppText';
import type { IconName } from '@/src/components/common/Icon';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import SectionTitle from '@/src/components/common/SectionTitle';

const FORMATS = [
    { key: 'page', icon: 'globe-outline' },
    { key: 'doi', icon: 'finger-print-outline' },
    { key: 'arxiv', icon: 'document-text-outline' },
    { key: 'pubmed', icon: 'medkit-outline' },
] as const satisfies { key: string; icon: IconName }[];

const LinkFormats: React.FC = () => {
    const { t } = useTranslation('paperSearch');

    return (
        <>
            <SectionTitle title={t('link.formatsTitle')} className="pt-2" />
            <ListGroup>
                {FORMATS.map(({ key, icon }) => (
                    <ListRow
                        key={key}
                        icon={icon}
                        title={t(`link.formats.${key}.name`)}
                        subtitle={t(`link.formats.${key}.example`)}
                    />
                ))}
            </ListGroup>
            <AppText variant="secondary">{t('link.paywallNote')}</AppText>
        </>
    );
};

export default LinkFormats;
