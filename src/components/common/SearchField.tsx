import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppTextInput, { type AppTextInputProps } from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const MAX_QUERY_LENGTH = 300;

interface SearchFieldProps extends AppTextInputProps {
    value: string;
    onChangeText: (value: string) => void;
    /** Also the accessibility label. */
    placeholder: string;
}

const SearchField: React.FC<SearchFieldProps> = ({ className = '', ...inputProps }) => {
    const { t } = useTranslation();
    const hasValue = inputProps.value !== '';

    return (
        <View
            className={`flex-row items-center rounded-control bg-surface-variant pl-3 ${className}`}
        >
            <Icon name="search" size={18} color={hasValue ? 'on-surface' : 'on-surface-variant'} />
            <AppTextInput
                role="searchbox"
                aria-label={inputProps.placeholder}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                maxLength={MAX_QUERY_LENGTH}
                className="min-h-11 min-w-0 flex-1 px-2 py-2 font-sans text-control"
                {...inputProps}
            />
            {hasValue && (
                <IconButton
                    icon="close-circle"
                    label={t('clearSearch')}
                    size={18}
                    color="outline"
                    onPress={() => inputProps.onChangeText('')}
                />
            )}
        </View>
    );
};

export default SearchField;
