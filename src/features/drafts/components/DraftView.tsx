import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/src/components/common/EmptyState';
import Header from '@/src/components/headers/Header';
import Screen from '@/src/components/layout/Screen';
import SplitView from '@/src/components/layout/SplitView';
import { useCitationViewer } from '@/src/features/threads/hooks/useCitationViewer';
import { draftTable } from '@/src/stores/useDraftsStore';

import type { DraftParams } from '../routes';
import DraftWorkspace from './DraftWorkspace';

interface DraftViewProps extends DraftParams {
    onClose: () => void;
    /** Tells a surrounding list to give up its pane while a source is open beside the draft. */
    onSourcePaneChange?: (isOpen: boolean) => void;
}

/** A draft and, in a wide layout, the source of the citation that was opened last. */
const DraftView: React.FC<DraftViewProps> = ({ draftId, isNew, onClose, onSourcePaneChange }) => {
    const { t } = useTranslation(['drafts', 'common']);
    // A draft that another device deletes while it is open stays open, and an edit restores it.
    const [isMissing] = useState(() => !isNew && !draftTable.get(draftId));
    const viewer = useCitationViewer();
    const isSourceOpen = viewer.sourcePane !== null;

    useEffect(() => {
        onSourcePaneChange?.(isSourceOpen);
        return () => onSourcePaneChange?.(false);
    }, [isSourceOpen, onSourcePaneChange]);

    if (isMissing) {
        return (
            <Screen header={<Header title={t('title')} onBack={onClose} />}>
                <EmptyState
                    icon="trash-outline"
                    title={t('editor.missingTitle')}
                    message={t('editor.missingMessage')}
                    actionLabel={t('common:close')}
                    onAction={onClose}
                />
            </Screen>
        );
    }
    return (
        <>
            <SplitView
                primary={
                    <DraftWorkspace
                        draftId={draftId}
                        handlers={viewer.handlers}
                        onClose={onClose}
                    />
                }
                secondary={viewer.sourcePane}
            />
            {viewer.previewSheet}
        </>
    );
};

export default DraftView;
