import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Document, Highlight } from '@/src/api/types';
import Button from '@/src/components/common/Button';
import EmptyState from '@/src/components/common/EmptyState';
import IconButton from '@/src/components/common/IconButton';
import { showErrorToast } from '@/src/components/toast/showToast';
import { getServices } from '@/src/services/registry';
import type { LocalHighlight } from '@/src/stores/useHighlightsStore';

import { copyText } from '../highlightActions';
import { formatHighlightsMarkdown, getExportFileName, sortHighlights } from '../highlightFormats';
import { formatPage, type PageLabels } from '../pageLabels';
import type { PdfViewer } from '../viewer/usePdfViewer';
import HighlightCard from './HighlightCard';

interface HighlightsPanelProps {
    document: Document;
    viewer: PdfViewer;
    highlights: LocalHighlight[];
    labels: PageLabels;
    onShow: (highlight: Highlight) => void;
    onEdit: (highlight: Highlight) => void;
    onAddToDraft: (highlight: Highlight) => void;
    onHighlightSentence: () => void;
}

const HighlightsPanel: React.FC<HighlightsPanelProps> = ({
    document,
    viewer,
    highlights,
    labels,
    onShow,
    onEdit,
    onAddToDraft,
    onHighlightSentence,
}) => {
    const { t } = useTranslation('reader');
    const { sendCommand } = viewer;
    const { status, orderedHighlightIds } = viewer.state;
    const sortedHighlights = sortHighlights(highlights, orderedHighlightIds);

    useEffect(() => {
        if (status === 'opened') {
            sendCommand({ type: 'sortHighlights' });
        }
    }, [sendCommand, status]);

    const formatMarkdown = () => formatHighlightsMarkdown(document, sortedHighlights, labels);

    const handleExport = () =>
        void getServices()
            .shareSheet.shareTextFile(
                getExportFileName(document),
                formatMarkdown(),
                'text/markdown',
            )
            .catch(showErrorToast);

    if (highlights.length === 0) {
        return (
            <EmptyState
                icon="bookmarks-outline"
                title={t('highlights.emptyTitle')}
                message={t('highlights.emptyMessage')}
                actionLabel={t('menu.highlightSentence')}
                onAction={onHighlightSentence}
            />
        );
    }
    return (
        <>
            <FlatList
                data={sortedHighlights}
                contentContainerClassName="gap-2.5"
                renderItem={({ item }) => (
                    <HighlightCard
                        highlight={item}
                        pageText={formatPage(labels, item.page)}
                        onShow={() => onShow(item)}
                        onEdit={() => onEdit(item)}
                        onAddToDraft={() => onAddToDraft(item)}
                    />
                )}
            />
            <View className="flex-row items-center gap-2 pt-3">
                <Button
                    variant="tonal"
                    icon="share-outline"
                    label={t('highlights.export')}
                    className="flex-1"
                    onPress={handleExport}
                />
                <IconButton
                    icon="copy-outline"
                    color="primary"
                    label={t('highlights.copyAll')}
                    onPress={() => copyText(formatMarkdown())}
                />
            </View>
        </>
    );
};

export default HighlightsPanel;
