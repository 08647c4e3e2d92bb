import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

import type { OutlineEntry } from '@/pdf-viewer/protocol';
import AppText from '@/src/components/common/AppText';
import EmptyState from '@/src/components/common/EmptyState';
import { joinLabels } from '@/src/utils/labels';

import { getPrintedLabel, type PageLabels } from '../pageLabels';
import type { PdfViewer } from '../viewer/usePdfViewer';
import PanelSkeleton from './PanelSkeleton';

const INDENT_CLASS_NAMES = ['pl-3', 'pl-7', 'pl-11'];

interface OutlinePanelProps {
    viewer: PdfViewer;
    labels: PageLabels;
    onSelect: (entry: OutlineEntry) => void;
    onGoToPage: () => void;
}

const OutlinePanel: React.FC<OutlinePanelProps> = ({ viewer, labels, onSelect, onGoToPage }) => {
    const { t } = useTranslation('reader');
    const { sendCommand } = viewer;
    const { outline, page, status } = viewer.state;

    useEffect(() => {
        if (!outline && status === 'opened') {
            sendCommand({ type: 'loadOutline' });
        }
    }, [outline, sendCommand, status]);

    if (!outline) {
        return <PanelSkeleton />;
    }
    if (outline.length === 0) {
        return (
            <EmptyState
                icon="list-outline"
                title={t('outline.emptyTitle')}
                message={t('outline.emptyMessage')}
                actionLabel={t('goToPage.title')}
                onAction={onGoToPage}
            />
        );
    }

    const currentEntry =
        outline.find((entry) => entry.page === page) ??
        outline.filter((entry) => entry.page < page).at(-1);

    const renderEntry = (entry: OutlineEntry) => {
        const isCurrent = entry === currentEntry;
        const indent = INDENT_CLASS_NAMES[Math.min(entry.depth, INDENT_CLASS_NAMES.length - 1)];
        const label = getPrintedLabel(labels, entry.page);
        return (
            <Pressable
                role="button"
                aria-label={t('outline.entry', { title: entry.title, page: entry.page })}
                accessibilityState={{ selected: isCurrent }}
                onPress={() => onSelect(entry)}
                className={`min-h-11 flex-row items-center gap-3 rounded-control py-2.5 pr-3 active:opacity-60 ${indent} ${isCurrent ? 'bg-primary-container' : ''}`}
            >
                <AppText
                    variant={entry.depth === 0 ? 'bodyStrong' : 'body'}
                    color={isCurrent ? 'on-primary-container' : 'on-surface'}
                    className="flex-1"
                >
                    {entry.title}
                </AppText>
                <AppText
                    variant="secondary"
                    color={isCurrent ? 'on-primary-container' : 'on-surface-variant'}
                >
                    {joinLabels(entry.page, label && t('printedPage', { label }))}
                </AppText>
            </Pressable>
        );
    };

    return (
        <FlatList
            className="-mx-3"
            data={outline}
            initialNumToRender={20}
            renderItem={({ item }) => renderEntry(item)}
        />
    );
};

export default OutlinePanel;
