import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import TextField from '@/src/components/common/TextField';

import Dialog from './Dialog';

export interface PromptOptions {
    title: string;
    label: string;
    confirmLabel: string;
    initialValue?: string;
    maxLength?: number;
    isMultiline?: boolean;
    /** Returns the error to show for the trimmed `value`, or null when it is valid. */
    validate?: (value: string) => string | null;
}

interface PromptDialogProps extends PromptOptions {
    onClose: (value: string | null) => void;
}

const PromptDialog: React.FC<PromptDialogProps> = ({
    title,
    label,
    confirmLabel,
    initialValue = '',
    maxLength,
    isMultiline = false,
    validate,
    onClose,
}) => {
    const { t } = useTranslation();
    const [value, setValue] = useState(initialValue);
    const [error, setError] = useState<string | null>(null);

    const handleChangeText = (text: string) => {
        setValue(text);
        setError(null);
    };

    const handleConfirm = () => {
        const validationError = validate?.(value.trim()) ?? null;
        setError(validationError);
        if (validationError === null) {
            onClose(value.trim());
        }
    };

    return (
        <Dialog
            title={title}
            confirmLabel={confirmLabel}
            cancelLabel={t('cancel')}
            onConfirm={handleConfirm}
            onCancel={() => onClose(null)}
            onBackdropPress={Keyboard.dismiss}
        >
            <TextField
                autoFocus
                label={label}
                value={value}
                error={error}
                maxLength={maxLength}
                multiline={isMultiline}
                selectTextOnFocus={!isMultiline}
                onChangeText={handleChangeText}
                onSubmitEditing={isMultiline ? undefined : handleConfirm}
            />
        </Dialog>
    );
};

export default PromptDialog;
