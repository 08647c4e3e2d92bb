import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import IconButton from '@/src/components/common/IconButton';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import type { Search } from '../hooks/useSearch';

interface SearchToolbarProps {
    search: Search;
}

const SearchToolbar: React.FC<SearchToolbarProps> = ({ search: { result, selectMatch } }) => {
    const { t } = useTranslation('reader');
    const hasMatches = Boolean(result?.matchCount);

    const describeResult = (): string => {
        if (!result) {
            return t('search.hint');
        }
        if (hasMatches) {
            const { matchNumber, matchCount } = result;
            return t('search.matches', { matchNumber, count: matchCount });
        }
        return t(result.isPending ? 'search.pending' : 'search.noMatches');
    };

    useAnnouncement(result && !result.isPending ? describeResult() : null);

    return (
        <View className="-mr-1.5 flex-row items-center gap-1">
            <AppText
                variant={hasMatches ? 'bodyStrong' : 'body'}
                color={hasMatches ? 'on-surface' : 'on-surface-variant'}
                className="flex-1"
            >
                {describeResult()}
            </AppText>
            <IconButton
                icon="chevron-up"
                label={t('search.previous')}
                isDisabled={!hasMatches}
                onPress={() => selectMatch('previous')}
            />
            <IconButton
                icon="chevron-down"
                label={t('search.next')}
                isDisabled={!hasMatches}
                onPress={() => selectMatch('next')}
            />
        </View>
    );
};

export default SearchToolbar;
