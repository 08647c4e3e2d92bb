import { useIsFocused, useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';

import SplitView from '@/src/components/layout/SplitView';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { useIsWideLayout } from '@/src/hooks/useIsWideLayout';
import { createId } from '@/src/utils/ids';

import DraftList from '../components/DraftList';
import DraftView from '../components/DraftView';
import type { DraftParams } from '../routes';

const DraftListScreen: React.FC = () => {
    const navigation = useNavigation();
    const isWide = useIsWideLayout();
    const [paneParams, setPaneParams] = useState<DraftParams | null>(null);
    const [hasSourcePane, setHasSourcePane] = useState(false);

    const closeDraft = () => setPaneParams(null);
    const openDraft = (params: DraftParams) =>
        isWide ? setPaneParams(params) : navigation.navigate('Draft', params);
    useBackHandler(useIsFocused() && paneParams !== null && !hasSourcePane, closeDraft);

    return (
        <SplitView
            isPrimaryHidden={paneParams !== null && (hasSourcePane || !isWide)}
            primary={
                <DraftList
                    selectedId={paneParams?.draftId}
                    onOpen={({ id }) => openDraft({ draftId: id })}
                    onCreate={() => openDraft({ draftId: createId(), isNew: true })}
                />
            }
            secondary={
                paneParams && (
                    <DraftView
                        key={paneParams.draftId}
                        {...paneParams}
                        onClose={closeDraft}
                        onSourcePaneChange={setHasSourcePane}
                    />
                )
            }
        />
    );
};

export default DraftListScreen;
