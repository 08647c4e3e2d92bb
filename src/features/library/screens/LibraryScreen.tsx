import { useNavigation } from '@react-navigation/native';
import React, { useCallback, useState } from 'react';
import { View } from 'react-native';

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
import SearchResultList from '../components/SearchResultList';
import SelectionBar from '../components/SelectionBar';
import { useSearchRows } from '../search/useSearchRows';
import type { ReaderTarget } from '../types';
import { useDuplicateNotices } from '../useDuplicateNotices';
import { useLibraryRows, useSortedDocuments } from '../useLibraryRows';
import { endSelection, useFilteredCollection, useLibraryViewStore } from '../useLibraryViewStore';

const LibraryScreen: React.FC = () => {
    const navigation = useNavigation();
    const isWideLayout = useIsWideLayout();
    const [query, setQuery] = useState('');
    const [paneTarget, setPaneTarget] = useState<ReaderTarget | null>(null);
    const collection = useFilteredCollection();
    const collectionId = collection?.id ?? null;
    const documents = useSortedDocuments(collectionId);
    const rows = useLibraryRows(documents, collectionId);
    const results = useSearchRows(query, documents, collectionId);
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

    const renderLibrary = () => {
        if (isLibraryEmpty) return <EmptyLibrary />;
        if (rows.length === 0) return <NoResults query="" isFiltered={!!collection} />;
        return (
            <LibraryList
                rows={rows}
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
                            selection={
                                selectedDocuments && {
                                    selectedCount: selectedDocuments.length,
                                    listedDocuments: results?.documents ?? documents,
                                }
                            }
                            onChangeQuery={setQuery}
                        />
                    }
                    footer={selectedDocuments && <SelectionBar documents={selectedDocuments} />}
                >
                    {/* The library stays mounted under the results, and keeps its scroll position. */}
                    <View
                        aria-hidden={!!results}
                        className={`flex-1 ${results ? 'invisible' : ''}`}
                        collapsable={false}
                    >
                        {renderLibrary()}
                    </View>
                    {results && (
                        <View className="absolute inset-0 bg-background">
                            {results.rows.length === 0 ? (
                                <NoResults query={query} isFiltered={!!collection} />
                            ) : (
                                <SearchResultList
                                    rows={results.rows}
                                    query={query}
                                    collectionId={collection?.id}
                                    openDocumentId={paneDocument?.id}
                                    onOpen={handleOpen}
                                />
                            )}
                        </View>
                    )}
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
