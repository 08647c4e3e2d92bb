import React from 'react';
import { useTranslation } from 'react-i18next';

import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import RetryBanner from '@/src/components/common/RetryBanner';
import SectionTitle from '@/src/components/common/SectionTitle';
import { formatListTime } from '@/src/i18n/format';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { joinLabels } from '@/src/utils/labels';

import { fetchRecentImports } from '../importRequests';
import { useLiveValue } from '../useLiveValue';

/** Renders nothing for a user who has never imported. */
const RecentImports: React.FC<{ onOpen: (importId: string) => void }> = ({ onOpen }) => {
    const { t } = useTranslation('import');
    const isOnline = useSyncStore((sync) => sync.isOnline);
    const { value: imports, error, reload } = useLiveValue(fetchRecentImports);
    const hasImports = imports !== null && imports.length > 0;
    const showError = isOnline && error !== null;

    if (!hasImports && !showError) return null;
    return (
        <>
            <SectionTitle title={t('recentTitle')} className="pt-2" />
            {showError && <RetryBanner error={error} onRetry={reload} />}
            {hasImports && (
                <ListGroup>
                    {imports.map(({ id, fileName, createdAt, importedCount, pendingCount }) => (
                        <ListRow
                            key={id}
                            title={fileName}
                            subtitle={joinLabels(
                                t('importedCount', { count: importedCount }),
                                pendingCount > 0 ? t('inProgress') : formatListTime(createdAt),
                            )}
                            onPress={() => onOpen(id)}
                        />
                    ))}
                </ListGroup>
            )}
        </>
    );
};

export default RecentImports;
