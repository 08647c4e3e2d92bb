import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '@/src/components/common/Button';
import ListRow from '@/src/components/common/ListRow';
import TextField from '@/src/components/common/TextField';

import { findPages, getPrintedLabel, type PageLabels } from '../pageLabels';

const MAX_INPUT_LENGTH = 20;

interface GoToPagePanelProps {
    pageCount: number;
    labels: PageLabels;
    onSelect: (page: number) => void;
}

const GoToPagePanel: React.FC<GoToPagePanelProps> = ({ pageCount, labels, onSelect }) => {
    const { t } = useTranslation('reader');
    const [input, setInput] = useState('');
    const [error, setError] = useState<string | null>(null);
    const pages = findPages(input, pageCount, labels);
    const exampleLabel = labels?.find((_, index) => getPrintedLabel(labels, index + 1));
    const hasLetters = labels?.some((label) => /\D/.test(label));

    const handleChangeText = (text: string) => {
        setInput(text);
        setError(null);
    };

    const handleSubmit = () => {
        if (pages.length > 0) {
            onSelect(pages[0]);
        } else if (input.trim()) {
            setError(t('goToPage.notFound', { input: input.trim(), pageCount }));
        }
    };

    return (
        <>
            <TextField
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                inputMode={hasLetters ? 'text' : 'numeric'}
                returnKeyType="go"
                submitBehavior="submit"
                maxLength={MAX_INPUT_LENGTH}
                label={t('goToPage.field')}
                hint={
                    exampleLabel
                        ? t('goToPage.hintWithLabels', { pageCount, label: exampleLabel })
                        : t('goToPage.hint', { pageCount })
                }
                value={input}
                error={error}
                onChangeText={handleChangeText}
                onSubmitEditing={handleSubmit}
            />
            {pages.length > 1 ? (
                <View className="rounded-card bg-background">
                    {pages.map((page) => (
                        <ListRow
                            key={page}
                            title={t('goToPage.physical', { page, pageCount })}
                            subtitle={t('goToPage.printed', { label: labels?.[page - 1] || page })}
                            onPress={() => onSelect(page)}
                        />
                    ))}
                </View>
            ) : (
                <Button
                    label={t('goToPage.submit')}
                    isDisabled={!input.trim()}
                    onPress={handleSubmit}
                />
            )}
        </>
    );
};

export default GoToPagePanel;
