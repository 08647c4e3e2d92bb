import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Message } from '@/src/api/threadTypes';
import type { Citation } from '@/src/api/types';
import AppText from '@/src/components/common/AppText';
import type { IconName } from '@/src/components/common/Icon';
import IconButton from '@/src/components/common/IconButton';
import SectionTitle from '@/src/components/common/SectionTitle';
import { showErrorToast, showToast } from '@/src/components/toast/showToast';
import { getServices } from '@/src/services/registry';

import { formatAnswerText } from '../formatAnswerText';
import SourceCard from './SourceCard';

interface AnswerFooterProps {
    answer: Message;
    hasText: boolean;
    onPreviewCitation: (citation: Citation) => void;
}

/** The source cards, actions and cost of an answer that is not streaming. */
const AnswerFooter: React.FC<AnswerFooterProps> = ({ answer, hasText, onPreviewCitation }) => {
    const { t } = useTranslation('threads');
    const navigation = useNavigation();
    const { content, citations, creditsUsed } = answer;
    const hasSources = citations.length > 0;
    // The built-in engine's text is the quotes themselves, which the cards would repeat.
    const isQuoted = answer.search?.engine === 'extractive';
    const [showSources, setShowSources] = useState(!isQuoted);

    const handleCopy = async () => {
        await Clipboard.setStringAsync(formatAnswerText(answer));
        showToast({ message: t('answer.copied'), tone: 'success' });
    };

    const renderAction = (icon: IconName, label: string, action: () => void | Promise<void>) => (
        <IconButton
            icon={icon}
            label={label}
            size={21}
            color="on-surface-variant"
            onPress={() => void action()?.catch(showErrorToast)}
        />
    );

    return (
        <View className="gap-2">
            {hasSources && showSources && (
                <>
                    <SectionTitle title={t('answer.sources')} className="pt-1" />
                    <ScrollView
                        horizontal
                        tabIndex={0}
                        showsHorizontalScrollIndicator={false}
                        className="-mx-4"
                        contentContainerClassName="gap-2.5 px-4"
                    >
                        {citations.map((citation) => (
                            <SourceCard
                                key={citation.n}
                                citation={citation}
                                onPress={onPreviewCitation}
                            />
                        ))}
                    </ScrollView>
                </>
            )}
            <View className="-ml-2.5 -mt-1 flex-row flex-wrap items-center">
                {hasText && (
                    <>
                        {renderAction('copy-outline', t('answer.copy'), handleCopy)}
                        {renderAction('create-outline', t('answer.addToDraft'), () =>
                            navigation.navigate('AddToDraft', { markdown: content, citations }),
                        )}
                        {renderAction('share-outline', t('answer.share'), () =>
                            getServices().shareSheet.shareText(formatAnswerText(answer)),
                        )}
                    </>
                )}
                {hasSources &&
                    isQuoted &&
                    renderAction(
                        showSources ? 'albums' : 'albums-outline',
                        showSources ? t('answer.hideSources') : t('answer.showSources'),
                        () => setShowSources(!showSources),
                    )}
                {creditsUsed > 0 && (
                    <AppText variant="secondary" className="grow py-1 text-right">
                        {t('answer.credits', { count: creditsUsed })}
                    </AppText>
                )}
            </View>
        </View>
    );
};

export default AnswerFooter;
