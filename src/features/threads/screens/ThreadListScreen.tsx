import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';

import SplitView from '@/src/components/layout/SplitView';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { useIsWideLayout } from '@/src/hooks/useIsWideLayout';
import { createId } from '@/src/utils/ids';

import ThreadList from '../components/ThreadList';
import ThreadView from '../components/ThreadView';

const ThreadListScreen: React.FC = () => {
    const navigation = useNavigation();
    const isWide = useIsWideLayout();
    const [selection, setSelection] = useState<{ id: string; isNew: boolean } | null>(null);
    const [hasSourcePane, setHasSourcePane] = useState(false);

    const closeThread = () => setSelection(null);
    useBackHandler(useIsFocused() && selection !== null && !hasSourcePane, closeThread);

    const openThread = (threadId?: string) => {
        if (isWide) {
            setSelection({ id: threadId ?? createId(), isNew: threadId === undefined });
        } else {
            navigation.navigate('Thread', { threadId });
        }
    };

    return (
        <SplitView
            // A thread that is open when the window narrows stays open, at full width.
            isPrimaryHidden={selection !== null && (hasSourcePane || !isWide)}
            primary={
                <ThreadList
                    selectedId={selection?.id}
                    onOpen={({ id }) => openThread(id)}
                    onCreate={() => openThread()}
                />
            }
            secondary={
                selection && (
                    <ThreadView
                        key={selection.id}
                        {...(selection.isNew
                            ? { newThreadId: selection.id }
                            : { threadId: selection.id })}
                        onClose={closeThread}
                        onSourcePaneChange={setHasSourcePane}
                    />
                )
            }
        />
    );
};

export default ThreadListScreen;
