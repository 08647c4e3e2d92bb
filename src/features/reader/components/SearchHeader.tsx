import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SearchField from '@/src/components/common/SearchField';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';

import type { Search } from '../hooks/useSearch';

interface SearchHeaderProps {
    search: Search;
}

const SearchHeader: React.FC<SearchHeaderProps> = ({ search }) => {
    const { t } = useTranslation(['reader', 'common']);
    const insets = useSafeAreaInsets();

    return (
        <View className="border-b border-divider bg-surface" style={{ paddingTop: insets.top }}>
            <View className="min-h-[52px] flex-row items-center gap-1 py-1 pl-3 pr-1.5">
                <SearchField
                    autoFocus
                    selectTextOnFocus
                    className="flex-1"
                    placeholder={t('search.placeholder')}
                    value={search.query}
                    onChangeText={search.setQuery}
                />
                <HeaderTextButton isEmphasized label={t('common:done')} onPress={search.end} />
            </View>
        </View>
    );
};

export default SearchHeader;
