import React from 'react';
import { View } from 'react-native';

interface SplitViewProps {
    primary: React.ReactNode;
    secondary?: React.ReactNode;
}

/** Two equal panes. `primary` keeps its state when `secondary` appears or goes. */
const SplitView: React.FC<SplitViewProps> = ({ primary, secondary }) => (
    <View className="flex-1 flex-row">
        <View className="flex-1">{primary}</View>
        {Boolean(secondary) && (
            <View className="min-w-[400px] flex-1 border-l border-divider">{secondary}</View>
        )}
    </View>
);

export default SplitView;
