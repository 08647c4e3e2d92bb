import React, { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestApi } from '@/src/api/client';
import type { Citation } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import Badge from '@/src/components/common/Badge';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import SectionTitle from '@/src/components/common/SectionTitle';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { announce } from '@/src/hooks/useAnnouncement';
import { joinLabels } from '@/src/utils/labels';

import type { DraftEditor } from '../editor/DraftEditor';
import { stripMarkdown } from '../editor/formatting';
import { useRequest } from '../hooks/useRequest';
import { getCitedDocument } from '../references/referenceCache';
import Excerpt from './Excerpt';
import RequestPlaceholder from './RequestPlaceholder';

const MAX_QUERY_LENGTH = 1000;
const RESULT_COUNT = 6;

interface FindSourcePanelProps {
    editor: DraftEditor;
    onOpenCitation: (citation: Citation) => void;
    onClose: () => void;
}

/** Searches for the text that is selected when it mounts. */
const FindSourcePanel: React.FC<FindSourcePanelProps> = ({ editor, onOpenCitation, onClose }) => {
    const { t } = useTranslation(['drafts', 'threads']);
    const [{ content, selection }] = useState(editor.state);
    const sentence = stripMarkdown(content.body.slice(selection.start, selection.end));
    const search = useRequest(
        useCallback(
            (signal) => {
                const body = { query: sentence.slice(0, MAX_QUERY_LENGTH), limit: RESULT_COUNT };
                return requestApi('post', '/search/passages', { body, signal });
            },
            [sentence],
        ),
    );

    const handleAttach = (citation: Citation) => {
        onClose();
        if (editor.state.content.body !== content.body) {
            showToast({ message: t('findSource.textChanged'), tone: 'error' });
            return;
        }
        try {
            editor.attachCitation(selection, citation);
            announce(t('findSource.attached'));
        } catch (error) {
            showErrorToast(error);
        }
    };

    const renderMatch = (citation: Citation) => {
        const page = t('findSource.page', { page: citation.page ?? 1 });
        const source = joinLabels(citation.sourceLabel, page);
        return (
            <View key={citation.n} className="gap-1.5 rounded-card bg-background p-3.5 pb-2.5">
                <View>
                    <AppText variant="bodyStrong">{source}</AppText>
                    <AppText variant="secondary" numberOfLines={1}>
                        {citation.title}
                    </AppText>
                </View>
                {getCitedDocument(citation)?.isRetracted && (
                    <Badge tone="error" icon="warning" label={t('threads:source.retracted')} />
                )}
                <AppText variant="quote">{`“${citation.quote}”`}</AppText>
                <View className="flex-row flex-wrap justify-end gap-x-2">
                    <Button
                        variant="text"
                        size="compact"
                        label={t('findSource.open')}
                        accessibilityLabel={t('findSource.openLabel', { source })}
                        onPress={() => onOpenCitation(citation)}
                    />
                    <Button
                        variant="tonal"
                        size="compact"
                        icon="add"
                        label={t('findSource.attach')}
                        accessibilityLabel={t('findSource.attachLabel', { source })}
                        onPress={() => handleAttach(citation)}
                    />
                </View>
            </View>
        );
    };

    return (
        <>
            <Excerpt text={sentence} numberOfLines={3} />
            <SectionTitle title={t('findSource.matches')} className="pt-1" />
            {search.value?.items.map(renderMatch) ?? <RequestPlaceholder request={search} />}
            {search.value?.items.length === 0 && <Banner message={t('findSource.noMatch')} />}
        </>
    );
};

export default FindSourcePanel;
