import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Citation } from '@/src/api/types';
import Sheet from '@/src/components/layout/Sheet';
import { useIsWideLayout } from '@/src/hooks/useIsWideLayout';

import type { Selection } from '../editor/citedText';
import type { DraftEditor } from '../editor/DraftEditor';
import CheckPanel from './CheckPanel';
import ExportPanel from './ExportPanel';
import FindSourcePanel from './FindSourcePanel';
import PassageSheet from './PassageSheet';
import VersionsPanel from './VersionsPanel';

export type DraftSheet = 'passage' | 'findSource' | 'check' | 'export' | 'versions';

interface DraftSheetsProps {
    editor: DraftEditor;
    sheet: DraftSheet | null;
    onOpenCitation: (citation: Citation) => void;
    onShowRange: (range: Selection) => void;
    onClose: () => void;
}

const DraftSheets: React.FC<DraftSheetsProps> = ({
    editor,
    sheet,
    onOpenCitation,
    onShowRange,
    onClose,
}) => {
    const { t } = useTranslation('drafts');
    const isWide = useIsWideLayout();
    // A sheet would cover the reader or the paywall, so it waits until the user comes back.
    const visibleSheet = useIsFocused() ? sheet : null;

    const handleOpenCitation = (citation: Citation) => {
        if (isWide) onClose();
        onOpenCitation(citation);
    };

    const renderSheet = (name: DraftSheet, panel: React.ReactNode) => (
        <Sheet isVisible={visibleSheet === name} title={t(`${name}.title`)} onClose={onClose}>
            {panel}
        </Sheet>
    );

    const sourceProps = { editor, onOpenCitation: handleOpenCitation };
    return (
        <>
            <PassageSheet
                {...sourceProps}
                isVisible={visibleSheet === 'passage'}
                onClose={onClose}
            />
            {renderSheet('findSource', <FindSourcePanel {...sourceProps} onClose={onClose} />)}
            {renderSheet('check', <CheckPanel {...sourceProps} onShowRange={onShowRange} />)}
            {renderSheet('export', <ExportPanel editor={editor} onClose={onClose} />)}
            {renderSheet('versions', <VersionsPanel editor={editor} onClose={onClose} />)}
        </>
    );
};

export default DraftSheets;
