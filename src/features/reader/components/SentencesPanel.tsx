import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

import type { Passage } from '@/pdf-viewer/protocol';
import AppText from '@/src/components/common/AppText';
import EmptyState from '@/src/components/common/EmptyState';

import type { PdfViewer } from '../viewer/usePdfViewer';
import PanelSkeleton from './PanelSkeleton';

interface SentencesPanelProps {
    viewer: PdfViewer;
    onSelect: (sentence: Passage) => void;
}

/** Lists the current page's sentences, so that highlighting needs no long-press or drag. */
const SentencesPanel: React.FC<SentencesPanelProps> = ({ viewer, onSelect }) => {
    const { t } = useTranslation('reader');
    const { sendCommand } = viewer;
    const { page, status, sentences: result } = viewer.state;

    useEffect(() => {
        if (status === 'opened') {
            sendCommand({ type: 'loadSentences', page });
        }
    }, [page, sendCommand, status]);

    if (result?.page !== page) {
        return <PanelSkeleton />;
    }
    if (result.sentences.length === 0) {
        return (
            <EmptyState
                icon="image-outline"
                title={t('sentences.emptyTitle')}
                message={t('sentences.emptyMessage')}
            />
        );
    }
    return (
        <FlatList
            data={result.sentences}
            initialNumToRender={20}
            ListHeaderComponent={
                <AppText variant="secondary" className="pb-3">
                    {t('sentences.hint', { page })}
                </AppText>
            }
            renderItem={({ item }) => (
                <Pressable
                    role="button"
                    aria-label={item.text}
                    onPress={() => onSelect(item)}
                    className="min-h-11 justify-center border-t border-divider py-3 active:opacity-60"
                >
                    <AppText variant="quote">{item.text}</AppText>
                </Pressable>
            )}
        />
    );
};

export default SentencesPanel;
