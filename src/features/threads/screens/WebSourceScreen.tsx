import React from 'react';

import type { RootScreenProps } from '@/src/navigation/types';

import WebSourceView from '../components/WebSourceView';

const WebSourceScreen: React.FC<RootScreenProps<'WebSource'>> = ({ route, navigation }) => (
    <WebSourceView {...route.params} onClose={navigation.goBack} />
);

export default WebSourceScreen;
