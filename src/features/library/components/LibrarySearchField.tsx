import React, { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '@/src/components/common/SearchField';
import { useDocumentsStore } from '@/src/stores/useDocumentsStore';
import { useHighlightsStore } from '@/src/stores/useHighlightsStore';

import { prepareSearch } from '../search/localSearch';

interface LibrarySearchFieldProps {
    /** Must be stable. Receives the trimmed text, and an empty query when the field unmounts. */
    onChangeQuery: (query: string) => void;
}

const handleFocus = () =>
    prepareSearch(useDocumentsStore.getState().records, useHighlightsStore.getState().records);

/** Shows a keystroke at once, and lets the results follow when the thread is free. */
const LibrarySearchField: React.FC<LibrarySearchFieldProps> = ({ onChangeQuery }) => {
    const { t } = useTranslation('library');
    const [text, setText] = useState('');

    useEffect(() => () => onChangeQuery(''), [onChangeQuery]);

    const handleChangeText = (nextText: string) => {
        setText(nextText);
        startTransition(() => onChangeQuery(nextText.trim()));
    };

    return (
        <SearchField
            className="mx-4"
            value={text}
            placeholder={t('searchPlaceholder')}
            onChangeText={handleChangeText}
            onFocus={handleFocus}
        />
    );
};

export default LibrarySearchField;
