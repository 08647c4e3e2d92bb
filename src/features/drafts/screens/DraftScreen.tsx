import React from 'react';

import type { RootScreenProps } from '@/src/navigation/types';

import DraftView from '../components/DraftView';

const DraftScreen: React.FC<RootScreenProps<'Draft'>> = ({ route, navigation }) => (
    <DraftView key={route.params.draftId} {...route.params} onClose={navigation.goBack} />
);

export default DraftScreen;
