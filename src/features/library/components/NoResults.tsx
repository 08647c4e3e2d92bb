import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/src/components/common/EmptyState';

import { setCollectionFilter, setSelection } from '../useLibraryViewStore';

interface NoResultsProps {
    query: string;
    isFiltered: boolean;
}

/** What a library with documents shows when the search or the collection leaves none. */
const NoResults: React.FC<NoResultsProps> = ({ query, isFiltered }) => {
    const { t } = useTranslation('library');
    const navigation = useNavigation();

    const handleChoosePapers = () => {
        setCollectionFilter(null);
        setSelection([]);
    };

    if (query === '') {
        return (
            <EmptyState
                icon="folder-open-outline"
                title={t('empty.collectionTitle')}
                message={t('empty.collectionMessage')}
                actionLabel={t('empty.choosePapers')}
                onAction={handleChoosePapers}
            />
        );
    }
    return (
        <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t(isFiltered ? 'search.emptyCollectionMessage' : 'search.emptyMessage', {
                query,
            })}
            actionLabel={t(isFiltered ? 'search.searchAll' : 'add.find')}
            onAction={() =>
                isFiltered ? setCollectionFilter(null) : navigation.navigate('FindPaper')
            }
        />
    );
};

export default NoResults;
