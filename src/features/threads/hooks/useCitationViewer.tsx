import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useCallback, useMemo, useState } from 'react';

import type { Citation } from '@/src/api/types';
import type { CitationHandlers } from '@/src/components/markdown/CitationContext';
import ReaderView from '@/src/features/reader/components/ReaderView';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { useIsWideLayout } from '@/src/hooks/useIsWideLayout';

import CitationPreview from '../components/CitationPreview';
import WebSourceView from '../components/WebSourceView';

interface CitationViewer {
    /** Stable between renders. */
    handlers: CitationHandlers;
    /** The quote preview, to render once. */
    previewSheet: React.ReactElement | null;
    /** In a wide layout, the opened source, to render beside the text that cites it. */
    sourcePane: React.ReactElement | null;
}

function getReaderParams({ documentId, page, bbox, quote, fileVersion }: Citation) {
    return {
        documentId: documentId ?? '',
        page: page ?? undefined,
        bbox: bbox ?? undefined,
        fileVersion: fileVersion ?? undefined,
        quote,
    };
}

const getWebParams = ({ url, title }: Citation) => ({ url: url ?? '', title });

/** Opens and previews citations: on a phone as a screen, in a wide layout in `sourcePane`. */
export function useCitationViewer(): CitationViewer {
    const navigation = useNavigation();
    const isWide = useIsWideLayout();
    const [openedCitation, setOpenedCitation] = useState<Citation | null>(null);
    const [preview, setPreview] = useState<{ citation: Citation; isVisible: boolean } | null>(null);
    const paneCitation = isWide ? openedCitation : null;

    const closePane = () => setOpenedCitation(null);
    const closePreview = useCallback(
        () => setPreview((current) => current && { ...current, isVisible: false }),
        [],
    );
    useBackHandler(useIsFocused() && paneCitation !== null, closePane);

    const handlers = useMemo<CitationHandlers>(
        () => ({
            onPreviewCitation: (citation) => setPreview({ citation, isVisible: true }),
            onOpenCitation: (citation) => {
                closePreview();
                if (isWide) {
                    setOpenedCitation(citation);
                } else if (citation.kind === 'web') {
                    navigation.navigate('WebSource', getWebParams(citation));
                } else {
                    navigation.navigate('Reader', getReaderParams(citation));
                }
            },
        }),
        [closePreview, isWide, navigation],
    );

    const renderPane = (citation: Citation) =>
        citation.kind === 'web' ? (
            <WebSourceView key={citation.url} {...getWebParams(citation)} onClose={closePane} />
        ) : (
            <ReaderView
                key={citation.documentId}
                {...getReaderParams(citation)}
                onClose={closePane}
            />
        );

    return {
        handlers,
        sourcePane: paneCitation && renderPane(paneCitation),
        previewSheet: preview && (
            <CitationPreview {...preview} onOpen={handlers.onOpenCitation} onClose={closePreview} />
        ),
    };
}
