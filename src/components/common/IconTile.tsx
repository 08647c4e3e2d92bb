import React from 'react';
import { View } from 'react-native';

import Icon, { type IconName } from './Icon';

interface IconTileProps {
    name: IconName;
}

const IconTile: React.FC<IconTileProps> = ({ name }) => (
    <View className="h-11 w-11 items-center justify-center rounded-control bg-primary-container">
        <Icon name={name} size={22} color="on-primary-container" />
    </View>
);

export default IconTile;
