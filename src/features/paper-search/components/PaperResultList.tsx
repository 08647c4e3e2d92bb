import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { showErrorToast } from '@/src/components/toast/showToast';
import { useFilteredCollection } from '@/src/features/library/useLibraryViewStore';
import { announce } from '@/src/hooks/useAnnouncement';
import { enqueueLink } from '@/src/stores/useUploadsStore';

import type { PaperResult } from '../usePaperSearch';
import Acknowledgement from './Acknowledgement';
import PaperResultCard from './PaperResultCard';
import ResultAction from './ResultAction';

interface PaperResultListProps {
    papers: PaperResult[];
    notice: React.ReactElement | null;
}

const PaperResultList: React.FC<PaperResultListProps> = ({ papers, notice }) => {
    const { t } = useTranslation('paperSearch');
    const collectionId = useFilteredCollection()?.id;
    const [jobIdsByUrl, setJobIdsByUrl] = useState<Record<string, string>>({});

    const addPaper = async ({ url, title }: PaperResult) => {
        const jobId = await enqueueLink({ url, title, source: 'search', collectionId });
        setJobIdsByUrl((jobIds) => ({ ...jobIds, [url]: jobId }));
        announce(t('queued.online'));
    };

    return (
        <FlatList
            data={papers}
            keyExtractor={({ url }) => url}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerClassName="w-full max-w-column gap-2.5 self-center p-4"
            ListHeaderComponent={notice}
            ListFooterComponent={Acknowledgement}
            renderItem={({ item: paper }) => (
                <PaperResultCard
                    paper={paper}
                    action={
                        <ResultAction
                            title={paper.title}
                            documentId={jobIdsByUrl[paper.url] ?? paper.documentId}
                            onAdd={() => addPaper(paper).catch(showErrorToast)}
                        />
                    }
                />
            )}
        />
    );
};

export default PaperResultList;
