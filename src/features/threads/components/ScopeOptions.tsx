import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Scope } from '@/src/api/threadTypes';
import AppText from '@/src/components/common/AppText';
import Chip from '@/src/components/common/Chip';
import ChoiceRow from '@/src/components/common/ChoiceRow';
import { useCollections } from '@/src/stores/useCollectionsStore';
import { useDocuments } from '@/src/stores/useDocumentsStore';

import { createDocumentScope, WHOLE_LIBRARY } from '../scope';
import PaperChecklist from './PaperChecklist';

type Mode = 'library' | 'collection' | 'papers';

export interface ScopeEditorProps {
    scope: Scope;
    onChange: (scope: Scope) => void;
}

/** The scope stays as it is until the user picks a collection or a paper in the new mode. */
const ScopeOptions: React.FC<ScopeEditorProps> = ({ scope, onChange }) => {
    const { t } = useTranslation('threads');
    const documents = useDocuments();
    const collections = useCollections();
    const partialMode = scope.collectionId ? 'collection' : 'papers';
    const [mode, setMode] = useState<Mode>(scope.wholeLibrary ? 'library' : partialMode);
    const { documentIds, web } = scope;

    const handleSelectLibrary = () => {
        setMode('library');
        onChange({ ...WHOLE_LIBRARY, web });
    };

    const renderCollection = ({ id, name }: (typeof collections)[number]) => (
        <ChoiceRow
            key={id}
            role="radio"
            title={name}
            subtitle={t('scope.papers', {
                count: documents.filter(({ collectionIds }) => collectionIds.includes(id)).length,
            })}
            isChecked={scope.collectionId === id}
            onPress={() =>
                onChange({ wholeLibrary: false, documentIds: [], collectionId: id, web })
            }
        />
    );

    const renderNote = (note: string) => (
        <AppText color="on-surface-variant" className="py-4">
            {note}
        </AppText>
    );

    return (
        <View className="shrink gap-1.5 border-b border-divider">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                className="-mx-5 shrink-0 grow-0"
                contentContainerClassName="gap-2 px-5"
            >
                <Chip
                    label={t('scope.wholeLibrary')}
                    isSelected={mode === 'library'}
                    onPress={handleSelectLibrary}
                />
                <Chip
                    label={t('scope.collection')}
                    isSelected={mode === 'collection'}
                    onPress={() => setMode('collection')}
                />
                <Chip
                    label={
                        documentIds.length > 0
                            ? t('scope.papers', { count: documentIds.length })
                            : t('scope.choosePapers')
                    }
                    isSelected={mode === 'papers'}
                    onPress={() => setMode('papers')}
                />
            </ScrollView>
            {mode === 'library' &&
                renderNote(t('scope.libraryMessage', { count: documents.length }))}
            {mode === 'collection' && (
                <ScrollView className="grow-0">
                    {collections.length > 0
                        ? collections.map(renderCollection)
                        : renderNote(t('scope.noCollections'))}
                </ScrollView>
            )}
            {mode === 'papers' && (
                <PaperChecklist
                    documents={documents}
                    checkedIds={documentIds}
                    onChange={(checkedIds) => onChange(createDocumentScope(checkedIds, web))}
                />
            )}
        </View>
    );
};

export default ScopeOptions;
