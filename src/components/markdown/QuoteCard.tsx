import React from 'react';
import { View } from 'react-native';

import AppText from '@/src/components/common/AppText';
import Card from '@/src/components/common/Card';

const SECTION_SEPARATOR = ' · ';

interface QuoteCardProps extends React.PropsWithChildren {
    /** A source label, optionally followed by " · " and a section name. */
    heading: string;
}

const QuoteCard: React.FC<QuoteCardProps> = ({ heading, children }) => {
    const [source, ...sectionParts] = heading.split(SECTION_SEPARATOR);

    return (
        <Card className="gap-2.5 p-3.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText variant="bodyStrong" role="heading" className="shrink">
                    {source}
                </AppText>
                {sectionParts.length > 0 && (
                    <AppText variant="secondary" className="shrink">
                        {sectionParts.join(SECTION_SEPARATOR)}
                    </AppText>
                )}
            </View>
            {children}
        </Card>
    );
};

export default QuoteCard;
