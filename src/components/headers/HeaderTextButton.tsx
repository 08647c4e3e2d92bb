import React from 'react';
import { Pressable } from 'react-native';

import AppText from '@/src/components/common/AppText';

interface HeaderTextButtonProps {
    label: string;
    onPress: () => void;
    isEmphasized?: boolean;
    isDisabled?: boolean;
}

const HeaderTextButton: React.FC<HeaderTextButtonProps> = ({
    label,
    onPress,
    isEmphasized = false,
    isDisabled = false,
}) => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={`min-h-11 min-w-11 justify-center px-2.5 active:opacity-50 ${isDisabled ? 'opacity-40' : ''}`}
    >
        <AppText variant={isEmphasized ? 'button' : 'control'} color="primary">
            {label}
        </AppText>
    </Pressable>
);

export default HeaderTextButton;
