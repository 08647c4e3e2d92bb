import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import SectionTitle from '@/src/components/common/SectionTitle';
import i18n from '@/src/i18n';

import { MAX_HIGHLIGHT_HITS } from '../search/localSearch';
import type { SearchRow } from '../search/useSearchRows';
import type { ReaderTarget } from '../types';
import DocumentCard from './DocumentCard';
import PassageSearchStatus from './PassageSearchStatus';
import SearchHitCard from './SearchHitCard';

const t = i18n.getFixedT(null, 'library');

export interface SearchResultRowProps {
    row: SearchRow;
    collectionId?: string;
    openDocumentId?: string;
    onOpen: (target: ReaderTarget) => void;
}

const SearchResultRow: React.FC<SearchResultRowProps> = ({
    row,
    collectionId,
    openDocumentId,
    onOpen,
}) => (
    <View className="pb-2.5">
        {row.type === 'heading' && (
            <SectionTitle title={t(`search.${row.section}`)} className="pt-1" />
        )}
        {row.type === 'document' && (
            <DocumentCard
                document={row.document}
                collectionId={collectionId}
                isOpen={row.document.id === openDocumentId}
                onOpen={onOpen}
            />
        )}
        {row.type === 'hit' && <SearchHitCard hit={row.hit} terms={row.terms} onOpen={onOpen} />}
        {row.type === 'truncation' && (
            <AppText variant="secondary">
                {t('search.truncated', { count: MAX_HIGHLIGHT_HITS })}
            </AppText>
        )}
        {row.type === 'passageStatus' && <PassageSearchStatus search={row.search} />}
    </View>
);

export default React.memo(SearchResultRow);
