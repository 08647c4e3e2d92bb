import React from 'react';

import type { RootScreenProps } from '@/src/navigation/types';

import ThreadView from '../components/ThreadView';

const ThreadScreen: React.FC<RootScreenProps<'Thread'>> = ({ route, navigation }) => (
    <ThreadView key={route.params?.threadId} {...route.params} onClose={navigation.goBack} />
);

export default ThreadScreen;
