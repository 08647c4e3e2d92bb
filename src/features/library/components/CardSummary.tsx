import React from 'react';
import { View } from 'react-native';

import type { Document } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';

import DocumentThumbnail from './DocumentThumbnail';

interface CardSummaryProps {
    title: string;
    byline: string;
    document?: Document;
}

/** The top of a library card. The thumbnail overhangs it, beside the `CardStatusRow` below. */
const CardSummary: React.FC<CardSummaryProps> = ({ title, byline, document }) => (
    <View className="gap-0.5 pl-[76px] pr-3 pt-3">
        <View className="absolute left-3 top-3">
            <DocumentThumbnail document={document} />
        </View>
        <AppText variant="paperTitle" numberOfLines={3}>
            {title}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
            {byline}
        </AppText>
    </View>
);

export default CardSummary;
