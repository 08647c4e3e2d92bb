import React from 'react';

import type { RootScreenProps } from '@/src/navigation/types';

import ReaderView from '../components/ReaderView';

const ReaderScreen: React.FC<RootScreenProps<'Reader'>> = ({ route, navigation }) => (
    <ReaderView {...route.params} onClose={navigation.goBack} />
);

export default ReaderScreen;
