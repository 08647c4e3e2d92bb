import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import React from 'react';

import AccountScreen from '@/src/features/account/screens/AccountScreen';
import { useAccountEffects } from '@/src/features/account/useAccountEffects';
import { useDraftsEffects } from '@/src/features/drafts/useDraftsEffects';
import DraftListScreen from '@/src/features/drafts/screens/DraftListScreen';
import LibraryScreen from '@/src/features/library/screens/LibraryScreen';
import { useShareEffects } from '@/src/features/share/useShareEffects';
import ThreadListScreen from '@/src/features/threads/screens/ThreadListScreen';
import { useThreadsEffects } from '@/src/features/threads/useThreadsEffects';

import TabBar from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

/** Mounted for as long as a user is signed in, so it also runs the features' app-level effects. */
const TabNavigator: React.FC = () => {
    useAccountEffects();
    useDraftsEffects();
    useShareEffects();
    useThreadsEffects();

    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="Ask" component={ThreadListScreen} />
            <Tab.Screen name="Write" component={DraftListScreen} />
            <Tab.Screen name="Account" component={AccountScreen} />
        </Tab.Navigator>
    );
};

export default TabNavigator;
