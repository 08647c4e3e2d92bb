import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { convertQuadToBox } from '@/pdf-viewer/geometry';
import type { Destination, Passage } from '@/pdf-viewer/protocol';
import type { Document, Highlight } from '@/src/api/types';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import Sheet from '@/src/components/layout/Sheet';
import type { LocalHighlight } from '@/src/stores/useHighlightsStore';

import { createCitedQuote, isLocatedInFile } from '../highlightFormats';
import { usePaperActions } from '../hooks/usePaperActions';
import type { PageLabels } from '../pageLabels';
import type { PdfViewer } from '../viewer/usePdfViewer';
import GoToPagePanel from './GoToPagePanel';
import HighlightEditor from './HighlightEditor';
import HighlightsPanel from './HighlightsPanel';
import OutlinePanel from './OutlinePanel';
import SentencesPanel from './SentencesPanel';

export type Panel =
    | { kind: 'goToPage' | 'outline' | 'highlights' | 'sentences' }
    | { kind: 'highlight'; highlight: Highlight; isNoteFocused?: boolean; isFromList?: boolean };

interface ReaderSheetProps {
    panel: Panel | null;
    document: Document;
    fileVersion: number;
    viewer: PdfViewer;
    highlights: LocalHighlight[];
    labels: PageLabels;
    onChangePanel: (panel: Panel | null) => void;
    onSelectSentence: (sentence: Passage) => void;
}

/** One sheet holds every panel, because iOS cannot present a Modal while another is closing. */
const ReaderSheet: React.FC<ReaderSheetProps> = ({
    panel,
    document,
    fileVersion,
    viewer,
    highlights,
    labels,
    onChangePanel,
    onSelectSentence,
}) => {
    const { t } = useTranslation(['reader', 'common']);
    const navigation = useNavigation();
    const { askAboutPassage } = usePaperActions(document);
    // The last panel stays on screen while the sheet slides out.
    const [shownPanel, setShownPanel] = useState(panel);
    if (panel && panel !== shownPanel) {
        setShownPanel(panel);
    }
    if (!shownPanel) {
        return null;
    }

    const isEditor = shownPanel.kind === 'highlight';
    const closeSheet = () => onChangePanel(null);
    const closePanel = () =>
        onChangePanel(isEditor && shownPanel.isFromList ? { kind: 'highlights' } : null);

    const handleJump = (destination: Destination) => {
        closeSheet();
        viewer.jumpTo(destination);
    };

    const handleShowHighlight = (highlight: Highlight) => {
        const quads = isLocatedInFile(highlight, fileVersion) ? highlight.quads : [];
        handleJump({ kind: 'quote', page: highlight.page, boxes: quads.map(convertQuadToBox) });
    };

    const handleAddToDraft = (highlight: Highlight) => {
        closeSheet();
        navigation.navigate('AddToDraft', createCitedQuote(document, highlight, labels));
    };

    const handleAsk = (text: string) => {
        closeSheet();
        askAboutPassage(text);
    };

    const renderPanel = () => {
        switch (shownPanel.kind) {
            case 'goToPage':
                return (
                    <GoToPagePanel
                        pageCount={viewer.state.pageCount}
                        labels={labels}
                        onSelect={(page) => handleJump({ kind: 'page', page })}
                    />
                );
            case 'outline':
                return (
                    <OutlinePanel
                        viewer={viewer}
                        labels={labels}
                        onSelect={({ page, left, top }) =>
                            handleJump({ kind: 'page', page, left, top })
                        }
                        onGoToPage={() => onChangePanel({ kind: 'goToPage' })}
                    />
                );
            case 'sentences':
                return <SentencesPanel viewer={viewer} onSelect={onSelectSentence} />;
            case 'highlights':
                return (
                    <HighlightsPanel
                        document={document}
                        viewer={viewer}
                        highlights={highlights}
                        labels={labels}
                        onShow={handleShowHighlight}
                        onEdit={(highlight) =>
                            onChangePanel({ kind: 'highlight', highlight, isFromList: true })
                        }
                        onAddToDraft={handleAddToDraft}
                        onHighlightSentence={() => onChangePanel({ kind: 'sentences' })}
                    />
                );
            case 'highlight': {
                const { highlight, isNoteFocused } = shownPanel;
                return (
                    <HighlightEditor
                        key={highlight.id}
                        highlight={highlights.find(({ id }) => id === highlight.id) ?? highlight}
                        labels={labels}
                        isNoteFocused={isNoteFocused}
                        onAsk={handleAsk}
                        onAddToDraft={handleAddToDraft}
                        onDeleted={closePanel}
                    />
                );
            }
        }
    };

    return (
        <Sheet
            isVisible={panel !== null}
            title={t(`${shownPanel.kind}.title`)}
            isScrollable={isEditor || shownPanel.kind === 'goToPage'}
            trailing={
                isEditor ? (
                    <HeaderTextButton isEmphasized label={t('common:done')} onPress={closePanel} />
                ) : undefined
            }
            onClose={closePanel}
        >
            {renderPanel()}
        </Sheet>
    );
};

export default ReaderSheet;
