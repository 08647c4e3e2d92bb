import { useNavigation } from '@react-navigation/native';
import React, { useCallback, useDeferredValue, useState } from 'react';

import Screen from '@/src/components/layout/Screen';
import SplitView from '@/src/components/layout/SplitView';
import ReaderView from '@/src/features/reader/components/ReaderView';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { useIsWideLayout } from '@/src/hooks/useIsWideLayout';
import { getDocument, useDocument, useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useUploadsStore } from '@/src/stores/useUploadsStore';

import EmptyLibrary from '../components/EmptyLibrary';
import LibraryHeader from '../components/LibraryHeader';
import LibraryList from '../components/LibraryList';
import NoResults from '../components/NoResults';
import SelectionBar from '../components/SelectionBar';
import type { ReaderTarget } from '../types';
import { useDuplicateNotices } from '../useDuplicateNotices';
import { useLibraryRows } from '../useLibraryRows';
import { endSelection, useFilteredCollection, useLibraryViewStore } from '../useLibraryViewStore';

const LibraryScreen: React.FC = () => {
    const navigation = useNavigation();
    const isWideLayout = useIsWideLayout();
    const [query, setQuery] = useState('');
    const [paneTarget, setPaneTarget] = useState<ReaderTarget | null>(null);
    // The field shows a keystroke at once, and the list follows when the thread is free.
    const listQuery = useDeferredValue(query.trim());
    const collection = useFilteredCollection();
    const { rows, documents } = useLibraryRows(listQuery, collection?.id ?? null);
    const hasDocuments = useDocumentsStore(({ records }) => records.size > 0);
    const hasUploads = useUploadsStore(({ records }) => records.size > 0);
    const selectedIds = useLibraryViewStore((state) => state.selectedIds);
    const paneDocument = useDocument(isWideLayout ? paneTarget?.documentId : null);

    const isLibraryEmpty = !hasDocuments && !hasUploads;
    const selectedDocuments =
        selectedIds && hasDocuments
            ? [...selectedIds].flatMap((id) => getDocument(id) ?? [])
            : null;

    const handleOpen = useCallback(
        (target: ReaderTarget) =>
            isWideLayout ? setPaneTarget(target) : navigation.navigate('Reader', target),
        [navigation, isWideLayout],
    );

    useDuplicateNotices((documentId) => handleOpen({ documentId }));
    useBackHandler(selectedDocuments !== null, endSelection);

    const renderContent = () => {
        if (isLibraryEmpty) return <EmptyLibrary />;
        if (rows.length === 0) return <NoResults query={listQuery} isFiltered={!!collection} />;
        return (
            <LibraryList
                rows={rows}
                query={listQuery}
                collection={collection}
                documentCount={documents.length}
                openDocumentId={paneDocument?.id}
                onOpen={handleOpen}
            />
        );
    };

    return (
        <SplitView
            primary={
                <Screen
                    header={
                        <LibraryHeader
                            isLibraryEmpty={isLibraryEmpty}
                            query={query}
                            onChangeQuery={setQuery}
                            listedDocuments={documents}
                            selectedDocuments={selectedDocuments}
                        />
                    }
                    footer={selectedDocuments && <SelectionBar documents={selectedDocuments} />}
                >
                    {renderContent()}
                </Screen>
            }
            secondary={
                paneTarget &&
                paneDocument && (
                    <ReaderView
                        key={paneDocument.id}
                        {...paneTarget}
                        onClose={() => setPaneTarget(null)}
                    />
                )
            }
        />
    );
};

export default LibraryScreen;
