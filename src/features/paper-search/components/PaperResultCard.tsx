import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import { formatAuthors, joinLabels } from '@/src/utils/labels';

import type { PaperResult } from '../usePaperSearch';

interface PaperResultCardProps {
    paper: PaperResult;
    action: React.ReactNode;
}

const PaperResultCard: React.FC<PaperResultCardProps> = ({ paper, action }) => {
    const { t } = useTranslation('paperSearch');
    const [isExpanded, setIsExpanded] = useState(false);
    const names = paper.authors.join(', ');
    const omittedAuthorCount = paper.authorCount - paper.authors.length;
    const allAuthors =
        omittedAuthorCount > 0
            ? t('result.moreAuthors', { names, count: omittedAuthorCount })
            : names;
    const byline = joinLabels(
        isExpanded ? allAuthors : formatAuthors(paper.authors),
        paper.year,
        isExpanded && paper.venue,
    );

    return (
        <Card>
            <Pressable
                role="button"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                className="min-h-11 gap-1 px-3.5 pt-3.5 active:opacity-70"
            >
                <AppText variant="paperTitle" numberOfLines={isExpanded ? undefined : 3}>
                    {paper.title}
                </AppText>
                {Boolean(byline) && (
                    <AppText variant="secondary" numberOfLines={isExpanded ? undefined : 2}>
                        {byline}
                    </AppText>
                )}
                {Boolean(paper.abstractSnippet) && (
                    <AppText numberOfLines={isExpanded ? undefined : 2}>
                        {paper.abstractSnippet}
                    </AppText>
                )}
            </Pressable>
            <View className="flex-row flex-wrap items-center justify-end gap-x-2 px-3.5 pb-2.5 pt-1.5">
                <View className="min-h-11 shrink grow flex-row flex-wrap content-center gap-1.5">
                    {paper.hasOpenPdf ? (
                        <Badge label={t('result.openPdf')} tone="success" />
                    ) : (
                        <Badge label={t('result.abstractOnly')} />
                    )}
                    {paper.isRetracted && <Badge label={t('result.retracted')} tone="error" />}
                </View>
                {action}
            </View>
        </Card>
    );
};

export default PaperResultCard;
