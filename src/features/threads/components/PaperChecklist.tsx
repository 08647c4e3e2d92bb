import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Document } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import ChoiceRow from '@/src/components/common/ChoiceRow';
import SearchField from '@/src/components/common/SearchField';
import { showToast } from '@/src/components/toast/showToast';
import {
    getDocumentSearchText,
    isProcessing,
    resolveDocumentId,
} from '@/src/stores/useDocumentsStore';
import { formatSourceLabel, joinLabels } from '@/src/utils/labels';
import { matchesAllTerms, parseSearchTerms } from '@/src/utils/text';

import { MAX_SCOPE_DOCUMENT_COUNT } from '../scope';

const Divider: React.FC = () => <View className="h-px bg-divider" />;

interface PaperChecklistProps {
    documents: Document[];
    checkedIds: string[];
    onChange: (checkedIds: string[]) => void;
}

/** Lists the papers that were checked when it opened first, and keeps that order while open. */
const PaperChecklist: React.FC<PaperChecklistProps> = ({ documents, checkedIds, onChange }) => {
    const { t } = useTranslation('threads');
    const checked = new Set(checkedIds.map(resolveDocumentId));
    const [initiallyChecked] = useState(checked);
    const [query, setQuery] = useState('');

    const terms = parseSearchTerms(query);
    const matches = documents
        .filter((document) => matchesAllTerms(getDocumentSearchText(document), terms))
        .sort((a, b) => Number(initiallyChecked.has(b.id)) - Number(initiallyChecked.has(a.id)));

    const handleToggle = (toggledId: string) => {
        // Filtering the live documents also drops the ids of deleted ones.
        const nextIds = documents
            .map(({ id }) => id)
            .filter((id) => checked.has(id) !== (id === toggledId));
        if (nextIds.length > MAX_SCOPE_DOCUMENT_COUNT) {
            showToast({ message: t('scope.limit', { limit: MAX_SCOPE_DOCUMENT_COUNT }) });
        } else {
            onChange(nextIds);
        }
    };

    return (
        <>
            <SearchField value={query} onChangeText={setQuery} placeholder={t('scope.search')} />
            <FlatList
                data={matches}
                className="shrink grow-0 basis-[360px]"
                keyboardShouldPersistTaps="handled"
                keyExtractor={({ id }) => id}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={
                    <AppText color="on-surface-variant" className="py-6 text-center">
                        {documents.length > 0
                            ? t('scope.noMatches')
                            : t('scope.libraryMessage', { count: 0 })}
                    </AppText>
                }
                renderItem={({ item }) => (
                    <ChoiceRow
                        role="checkbox"
                        isPaperTitle
                        title={item.title}
                        subtitle={joinLabels(
                            item.authors.length > 0 && formatSourceLabel(item),
                            isProcessing(item) && t('scope.notReady'),
                            item.processing === 'failed' && t('scope.failed'),
                        )}
                        isChecked={checked.has(item.id)}
                        onPress={() => handleToggle(item.id)}
                    />
                )}
            />
        </>
    );
};

export default PaperChecklist;
