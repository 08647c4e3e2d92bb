import React from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from '@/src/components/common/Icon';
import ListRow from '@/src/components/common/ListRow';
import SheetScreen from '@/src/components/layout/SheetScreen';

export interface MenuAction {
    label: string;
    subtitle?: string;
    icon?: IconName;
    isDestructive?: boolean;
    isSelected?: boolean;
    onPress: () => void;
}

export interface ActionMenuOptions {
    title: string;
    actions: MenuAction[];
}

interface ActionMenuProps extends ActionMenuOptions {
    onClose: () => void;
}

const ActionMenu: React.FC<ActionMenuProps> = ({ title, actions, onClose }) => (
    <SheetScreen title={title} onClose={onClose}>
        <View className="-mx-3.5">
            {actions.map((action, index) => (
                <ListRow
                    key={index}
                    title={action.label}
                    subtitle={action.subtitle}
                    icon={action.icon}
                    isDestructive={action.isDestructive}
                    isSelected={action.isSelected}
                    showChevron={false}
                    trailing={action.isSelected && <Icon name="checkmark" color="primary" />}
                    onPress={() => {
                        onClose();
                        action.onPress();
                    }}
                />
            ))}
        </View>
    </SheetScreen>
);

export default ActionMenu;
