import React from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import AppText from './AppText';
import AppTextInput, { type AppTextInputProps } from './AppTextInput';

interface TextFieldProps extends AppTextInputProps {
    label: string;
    error?: string | null;
    hint?: string;
}

const TextField: React.FC<TextFieldProps> = ({
    label,
    error,
    hint,
    className = '',
    ...inputProps
}) => {
    useAnnouncement(error);

    return (
        <View className={`gap-1.5 ${className}`}>
            <AppText variant="bodyStrong">{label}</AppText>
            <AppTextInput
                aria-label={label}
                accessibilityHint={error ?? hint}
                textAlignVertical={inputProps.multiline ? 'top' : 'center'}
                className={`rounded-control border bg-surface px-3.5 py-3 font-sans text-control ${inputProps.multiline ? 'max-h-48 min-h-24' : 'min-h-[50px]'} ${error ? 'border-error' : 'border-outline focus:border-primary'}`}
                {...inputProps}
            />
            {error ? (
                <AppText variant="secondary" color="error" role="alert">
                    {error}
                </AppText>
            ) : (
                Boolean(hint) && <AppText variant="secondary">{hint}</AppText>
            )}
        </View>
    );
};

export default TextField;
