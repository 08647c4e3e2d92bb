import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import ListGroup from '@/src/components/common/ListGroup';
import ListRow from '@/src/components/common/ListRow';
import ProgressBar from '@/src/components/common/ProgressBar';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { LibraryImport } from '../importRequests';

const ImportSummary: React.FC<{ libraryImport: LibraryImport }> = ({ libraryImport }) => {
    const { t } = useTranslation('import');
    const { fileName, importedCount, pendingCount } = libraryImport;
    const doneCount = importedCount - pendingCount;
    const status = t(pendingCount > 0 ? 'report.fetching' : 'report.finished');
    useAnnouncement(status);

    const counts = [
        { key: 'fullText', icon: 'document-text-outline', count: libraryImport.fullTextCount },
        { key: 'abstractOnly', icon: 'reader-outline', count: libraryImport.abstractOnlyCount },
        { key: 'failed', icon: 'alert-circle-outline', count: libraryImport.failedCount },
        { key: 'skipped', icon: 'remove-circle-outline', count: libraryImport.skippedCount },
    ] as const;

    return (
        <>
            <Card className="gap-2.5 p-3.5">
                <View className="gap-0.5">
                    <AppText variant="title" role="heading">
                        {t('importedCount', { count: importedCount })}
                    </AppText>
                    <AppText variant="secondary" numberOfLines={2}>
                        {fileName}
                    </AppText>
                </View>
                {pendingCount > 0 ? (
                    <>
                        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                            <AppText className="shrink">{status}</AppText>
                            <AppText variant="secondary">
                                {t('report.progress', { doneCount, totalCount: importedCount })}
                            </AppText>
                        </View>
                        <ProgressBar progress={doneCount / importedCount} label={status} />
                        <AppText variant="secondary">{t('report.background')}</AppText>
                    </>
                ) : (
                    <Badge label={status} tone="success" icon="checkmark" />
                )}
            </Card>
            <ListGroup>
                {counts
                    .filter(({ key, count }) => key !== 'failed' || count > 0)
                    .map(({ key, icon, count }) => (
                        <ListRow
                            key={key}
                            icon={icon}
                            title={t(`report.${key}`)}
                            trailing={
                                <AppText variant="bodyStrong">{count.toLocaleString()}</AppText>
                            }
                        />
                    ))}
            </ListGroup>
        </>
    );
};

export default ImportSummary;
