import React from 'react';
import { useTranslation } from 'react-i18next';

import SwitchRow from '@/src/components/common/SwitchRow';
import HeaderTextButton from '@/src/components/headers/HeaderTextButton';
import Sheet from '@/src/components/layout/Sheet';

import ScopeOptions, { type ScopeEditorProps } from './ScopeOptions';

interface ScopePickerProps extends ScopeEditorProps {
    isVisible: boolean;
    onClose: () => void;
}

const ScopePicker: React.FC<ScopePickerProps> = ({ isVisible, scope, onChange, onClose }) => {
    const { t } = useTranslation(['threads', 'common']);

    return (
        <Sheet
            isVisible={isVisible}
            onClose={onClose}
            title={t('scope.title')}
            trailing={<HeaderTextButton label={t('common:done')} isEmphasized onPress={onClose} />}
            isScrollable={false}
            footer={
                <SwitchRow
                    title={t('scope.searchWeb')}
                    icon="globe-outline"
                    value={scope.web}
                    onValueChange={(web) => onChange({ ...scope, web })}
                />
            }
        >
            <ScopeOptions scope={scope} onChange={onChange} />
        </Sheet>
    );
};

export default ScopePicker;
