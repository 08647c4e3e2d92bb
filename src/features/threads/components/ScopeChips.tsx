import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import type { Scope } from '@/src/api/threadTypes';
import Chip from '@/src/components/common/Chip';

import { getScopeIcon, useScopeLabel } from '../scope';
import ScopePicker from './ScopePicker';

interface ScopeChipsProps {
    scope: Scope;
    onChange: (scope: Scope) => void;
}

/** Shows a scope and edits it: one chip opens the picker, the other toggles the web. */
const ScopeChips: React.FC<ScopeChipsProps> = ({ scope, onChange }) => {
    const { t } = useTranslation('threads');
    const label = useScopeLabel(scope);
    const [isPickerVisible, setIsPickerVisible] = useState(false);

    const handleOpenPicker = () => {
        Keyboard.dismiss();
        setIsPickerVisible(true);
    };

    return (
        <View className="flex-row gap-2">
            <Chip
                isSelected
                label={label}
                accessibilityLabel={t('composer.changeScope', { scope: label })}
                icon={getScopeIcon(scope)}
                trailingIcon="chevron-down"
                onPress={handleOpenPicker}
            />
            <View>
                <Chip
                    isSelected={scope.web}
                    label={scope.web ? t('composer.webOn') : t('composer.webOff')}
                    icon="globe-outline"
                    onPress={() => onChange({ ...scope, web: !scope.web })}
                />
            </View>
            <ScopePicker
                isVisible={isPickerVisible}
                scope={scope}
                onChange={onChange}
                onClose={() => setIsPickerVisible(false)}
            />
        </View>
    );
};

export default ScopeChips;
