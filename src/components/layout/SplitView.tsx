import React from 'react';
import { View } from 'react-native';

interface SplitViewProps {
    primary: React.ReactNode;
    secondary?: React.ReactNode;
    /** Gives `secondary` the whole width, without unmounting `primary`. */
    isPrimaryHidden?: boolean;
}

/** Two equal panes. `primary` keeps its state when `secondary` appears or goes. */
const SplitView: React.FC<SplitViewProps> = ({ primary, secondary, isPrimaryHidden = false }) => (
    <View className="flex-1 flex-row">
        <View className={isPrimaryHidden ? 'hidden' : 'flex-1'}>{primary}</View>
        {Boolean(secondary) && (
            <View
                className={`flex-1 ${isPrimaryHidden ? '' : 'min-w-[400px] border-l border-divider'}`}
            >
                {secondary}
            </View>
        )}
    </View>
);

export default SplitView;
