import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination, ViewerCommand, ViewerEvent } from '@/pdf-viewer/protocol';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import type { BundledWebViewProps } from '@/src/services/types';
import { useSyncStore } from '@/src/sync/useSyncStore';
import { useColorSchemeName } from '@/src/theme/useThemeColors';

import type { PdfFile } from './pdfFile';
import { ViewerConnection } from './ViewerConnection';
import { INITIAL_VIEWER_STATE, reduceViewerState, type ViewerState } from './viewerState';

interface PdfViewerOptions {
    file: PdfFile;
    initialDestination: Destination;
    onEvent: (event: ViewerEvent) => void;
}

export interface PdfViewer {
    state: ViewerState;
    webViewProps: Omit<BundledWebViewProps, 'asset' | 'accessibilityLabel'>;
    sendCommand: (command: ViewerCommand) => void;
    /** Goes to `destination`, and records the current position for `goBack`. */
    jumpTo: (destination: Destination) => void;
    goBack: () => void;
    clearHistory: () => void;
    retryReads: () => void;
    reload: () => void;
}

/** Runs the viewer page for one version of a file. Remount the caller to show another. */
export const usePdfViewer = ({
    file,
    initialDestination,
    onEvent,
}: PdfViewerOptions): PdfViewer => {
    const { t } = useTranslation('reader');
    const colorScheme = useColorSchemeName();
    const isMotionReduced = useReducedMotion();
    const isOnline = useSyncStore((syncState) => syncState.isOnline);
    const [state, dispatch] = useReducer(reduceViewerState, INITIAL_VIEWER_STATE);
    const [connection] = useState(
        () => new ViewerConnection(file, (error) => dispatch({ type: 'readErrorChanged', error })),
    );
    const { sendCommand, retryReads } = connection;
    const { status } = state;

    useEffect(() => () => connection.stopServing(), [connection]);

    useEffect(() => connection.setFile(file), [connection, file]);

    useEffect(() => {
        if (isOnline || file.path) {
            retryReads();
        }
    }, [file.path, isOnline, retryReads]);

    useEffect(() => {
        if (status !== 'starting') {
            const appearance = { colorScheme, isMotionReduced, linkLabel: t('link') };
            sendCommand({ type: 'setAppearance', appearance });
        }
    }, [colorScheme, isMotionReduced, sendCommand, status, t]);

    const openFile = () => {
        const position = connection.getPosition();
        connection.startServing();
        sendCommand({
            type: 'open',
            fileSize: file.sizeBytes,
            destination: position ? { kind: 'position', position } : initialDestination,
        });
    };

    const handleMessage = (message: string) => {
        const event = JSON.parse(message) as ViewerEvent;
        if (event.type === 'rangesRequested') {
            connection.serveRanges(event);
            return;
        }
        if (event.type === 'ready') {
            openFile();
        } else if (event.type === 'positionChanged') {
            connection.setPosition(event.position);
        }
        dispatch(event);
        onEvent(event);
    };

    const handleCrash = () => {
        connection.stopServing();
        dispatch({ type: 'crashed' });
    };

    return {
        state,
        webViewProps: {
            ref: connection.attachWebView,
            onMessage: handleMessage,
            onError: handleCrash,
            onProcessTerminated: handleCrash,
        },
        sendCommand,
        jumpTo: (destination) => {
            const origin = connection.getPosition();
            if (origin) {
                dispatch({ type: 'jumped', origin });
            }
            sendCommand({ type: 'goTo', destination });
        },
        goBack: () => {
            const position = state.history.at(-1);
            if (position) {
                sendCommand({ type: 'goTo', destination: { kind: 'position', position } });
                dispatch({ type: 'historyTruncated', length: state.history.length - 1 });
            }
        },
        clearHistory: () => dispatch({ type: 'historyTruncated', length: 0 }),
        retryReads,
        reload: () => {
            connection.stopServing();
            dispatch({ type: 'reloadRequested' });
        },
    };
};
