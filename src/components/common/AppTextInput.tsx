import React from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColorSchemeName, useThemeColors } from '@/src/theme/useThemeColors';

export interface AppTextInputProps extends TextInputProps {
    ref?: React.Ref<TextInput>;
}

/** A TextInput in the theme's colours, with no frame, font or label of its own. */
const AppTextInput: React.FC<AppTextInputProps> = ({ className = '', ...inputProps }) => {
    const colors = useThemeColors();

    return (
        <TextInput
            placeholderTextColor={colors['on-surface-variant']}
            cursorColor={colors.primary}
            selectionHandleColor={colors.primary}
            keyboardAppearance={useColorSchemeName()}
            className={`text-on-surface outline-none ${className}`}
            {...inputProps}
        />
    );
};

export default AppTextInput;
