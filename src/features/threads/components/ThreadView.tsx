import React, { useEffect, useState } from 'react';

import SplitView from '@/src/components/layout/SplitView';
import { createId } from '@/src/utils/ids';

import { useCitationViewer } from '../hooks/useCitationViewer';
import type { ThreadParams } from '../routes';
import Conversation from './Conversation';

interface ThreadViewProps extends ThreadParams {
    onClose: () => void;
    /** The id that a new thread gets, for a caller that needs to know it. */
    newThreadId?: string;
    /** Tells a surrounding list to give up its pane while a source is open beside the thread. */
    onSourcePaneChange?: (isOpen: boolean) => void;
}

/** A thread and, in a wide layout, the source of the citation that was opened last. */
const ThreadView: React.FC<ThreadViewProps> = ({
    threadId,
    newThreadId,
    scope,
    question,
    onClose,
    onSourcePaneChange,
}) => {
    const [id] = useState(() => threadId ?? newThreadId ?? createId());
    const { handlers, previewSheet, sourcePane } = useCitationViewer();
    const hasSourcePane = sourcePane !== null;

    useEffect(() => {
        onSourcePaneChange?.(hasSourcePane);
        return () => onSourcePaneChange?.(false);
    }, [hasSourcePane, onSourcePaneChange]);

    return (
        <>
            <SplitView
                primary={
                    <Conversation
                        threadId={id}
                        isNew={threadId === undefined}
                        initialScope={scope}
                        initialQuestion={question}
                        handlers={handlers}
                        onClose={onClose}
                    />
                }
                secondary={sourcePane}
            />
            {previewSheet}
        </>
    );
};

export default ThreadView;
