import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { Scope } from '@/src/api/threadTypes';
import Card from '@/src/components/common/Card';
import EmptyState from '@/src/components/common/EmptyState';
import Icon from '@/src/components/common/Icon';
import ListRow from '@/src/components/common/ListRow';
import SectionTitle from '@/src/components/common/SectionTitle';
import { useDocuments } from '@/src/stores/useDocumentsStore';

import { filterDocumentsInScope } from '../scope';
import { suggestQuestions, type Suggestion } from '../suggestQuestions';

interface SuggestedQuestionsProps {
    scope: Scope;
    onSelect: (suggestion: Suggestion) => void;
}

/** The body of a thread that has no messages yet. */
const SuggestedQuestions: React.FC<SuggestedQuestionsProps> = ({ scope, onSelect }) => {
    const { t } = useTranslation('threads');
    const navigation = useNavigation();
    const documents = useDocuments();
    const readyDocuments = filterDocumentsInScope(documents, scope).filter(
        ({ processing }) => processing === 'ready',
    );
    const suggestions = suggestQuestions(readyDocuments, scope);

    if (documents.length === 0 && !scope.web) {
        return (
            <EmptyState
                icon="library-outline"
                title={t('suggestions.emptyTitle')}
                message={t('suggestions.emptyMessage')}
                actionLabel={t('suggestions.openLibrary')}
                onAction={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
            />
        );
    }
    return (
        <EmptyState
            icon="sparkles"
            title={t('suggestions.title')}
            message={scope.web ? t('suggestions.webMessage') : t('suggestions.message')}
        >
            {suggestions.length > 0 && (
                <SectionTitle title={t('suggestions.heading')} className="pt-2" />
            )}
            {suggestions.map((suggestion) => (
                <Card key={suggestion.content}>
                    <ListRow
                        title={suggestion.content}
                        showChevron={false}
                        trailing={<Icon name="arrow-forward" size={18} color="primary" />}
                        onPress={() => onSelect(suggestion)}
                    />
                </Card>
            ))}
        </EmptyState>
    );
};

export default SuggestedQuestions;
