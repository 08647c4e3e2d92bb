import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CitationIssue } from '@/src/api/draftTypes';
import type { Citation } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import Icon from '@/src/components/common/Icon';
import CitationChip from '@/src/components/markdown/CitationChip';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { Selection } from '../editor/citedText';
import type { DraftEditor } from '../editor/DraftEditor';
import { stripMarkdown } from '../editor/formatting';
import { useCitationReport } from '../hooks/useCitationReport';
import Excerpt from './Excerpt';
import RequestPlaceholder from './RequestPlaceholder';

interface CheckPanelProps {
    editor: DraftEditor;
    onOpenCitation: (citation: Citation) => void;
    onShowRange: (range: Selection) => void;
}

/** Returns the range of the issue's claim and its first marker. */
function locateIssue(body: string, { claim }: CitationIssue): Selection {
    const matches = [`${claim} [^`, `${claim}[^`, claim].map((text) => body.indexOf(text));
    const start = matches.find((index) => index >= 0) ?? 0;
    return { start, end: body.indexOf(']', start + claim.length) + 1 };
}

const CheckPanel: React.FC<CheckPanelProps> = ({ editor, onOpenCitation, onShowRange }) => {
    const { t } = useTranslation('drafts');
    const [content] = useState(editor.state.content);
    const request = useCitationReport(content);
    const { issues = [], citationCount = 0 } = request.value ?? {};
    const summary =
        issues.length > 0
            ? t('check.issueCount', { count: issues.length })
            : t('check.checked', { count: citationCount });
    useAnnouncement(request.value ? summary : null);

    const renderIssue = (issue: CitationIssue, index: number) => {
        const citation = content.citations.find(({ n }) => n === issue.n);
        return (
            <View key={index} className="gap-2 rounded-card bg-background p-3.5 pb-1">
                <View className="flex-row gap-2">
                    <Icon name="alert-circle" size={20} color="error" />
                    <AppText variant="bodyStrong" className="flex-1">
                        {t(`check.issues.${issue.kind}`, { numbers: issue.numbers.join(', ') })}
                    </AppText>
                </View>
                {issue.claim !== '' && (
                    <Excerpt text={stripMarkdown(issue.claim)} numberOfLines={4} />
                )}
                {citation && (issue.kind === 'number_mismatch' || issue.kind === 'misquoted') && (
                    <AppText variant="secondary">
                        {t('check.sourceQuote', { quote: citation.quote })}
                    </AppText>
                )}
                <View className="-mt-1 flex-row flex-wrap items-center gap-x-1.5">
                    {citation && (
                        <CitationChip
                            citation={citation}
                            onOpenCitation={onOpenCitation}
                            onPreviewCitation={onOpenCitation}
                        />
                    )}
                    <AppText variant="secondary" className="shrink grow">
                        {citation?.sourceLabel}
                    </AppText>
                    <Button
                        variant="text"
                        size="compact"
                        label={t('check.showInDraft')}
                        className="-mr-3 shrink"
                        onPress={() => onShowRange(locateIssue(editor.state.content.body, issue))}
                    />
                </View>
            </View>
        );
    };

    if (!request.value) {
        return <RequestPlaceholder request={request} loadingText={t('check.checking')} />;
    }
    if (issues.length > 0) {
        return (
            <>
                <AppText color="on-surface-variant">{summary}</AppText>
                {issues.map(renderIssue)}
            </>
        );
    }
    if (citationCount === 0) {
        return <Banner message={t('check.empty')} />;
    }
    return (
        <View className="items-center gap-2 px-2 pb-6 pt-3">
            <Icon name="shield-checkmark" size={48} color="success" />
            <AppText variant="subtitle" className="text-center">
                {summary}
            </AppText>
            <AppText color="on-surface-variant" className="text-center">
                {t('check.passed')}
            </AppText>
        </View>
    );
};

export default CheckPanel;
