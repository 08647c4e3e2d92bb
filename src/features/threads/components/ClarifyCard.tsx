import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Message } from '@/src/api/threadTypes';
import AppText from '@/src/components/common/AppText';
import AppTextInput from '@/src/components/common/AppTextInput';
import Badge from '@/src/components/common/Badge';
import Card from '@/src/components/common/Card';
import Icon from '@/src/components/common/Icon';
import IconButton from '@/src/components/common/IconButton';
import { MAX_QUESTION_LENGTH } from '@/src/stores/answerActions';

interface ClarifyCardProps {
    message: Message;
    /** Whether the card is still waiting for a reply. */
    isOpen: boolean;
    onReply: (content: string) => void;
    onReplyFocus: () => void;
}

const ClarifyCard: React.FC<ClarifyCardProps> = ({ message, isOpen, onReply, onReplyFocus }) => {
    const { t } = useTranslation('threads');
    const [text, setText] = useState('');
    const reply = text.trim();

    const handleSubmit = () => reply && onReply(reply);

    return (
        <Card className="gap-2.5 p-3.5">
            <View className="flex-row flex-wrap items-center gap-1.5">
                <Icon name="help-circle" size={18} color="primary" />
                <AppText variant="secondaryStrong" color="primary" className="shrink grow">
                    {t('clarify.heading')}
                </AppText>
                {message.status === 'stopped' && <Badge label={t('clarify.cancelled')} />}
            </View>
            <AppText variant="subtitle" role="heading">
                {message.content}
            </AppText>
            {isOpen &&
                message.options?.map((option, index) => (
                    <Pressable
                        key={index}
                        role="button"
                        aria-label={option}
                        onPress={() => onReply(option)}
                        className="min-h-11 flex-row items-center gap-2 rounded-[22px] bg-primary-container px-3.5 py-2 active:opacity-60"
                    >
                        <Icon name="document-text-outline" size={17} color="on-primary-container" />
                        <AppText
                            variant="secondaryStrong"
                            color="on-primary-container"
                            numberOfLines={3}
                            className="flex-1"
                        >
                            {option}
                        </AppText>
                    </Pressable>
                ))}
            {isOpen && (
                <View className="flex-row items-center rounded-[22px] bg-surface-variant">
                    <AppTextInput
                        value={text}
                        placeholder={t('clarify.other')}
                        aria-label={t('clarify.other')}
                        maxLength={MAX_QUESTION_LENGTH}
                        returnKeyType="send"
                        onChangeText={setText}
                        onFocus={onReplyFocus}
                        onSubmitEditing={handleSubmit}
                        className="min-h-11 min-w-0 flex-1 px-4 py-2 font-sans text-body"
                    />
                    {reply !== '' && (
                        <IconButton
                            icon="arrow-up-circle"
                            label={t('clarify.sendReply')}
                            size={32}
                            color="primary"
                            onPress={handleSubmit}
                        />
                    )}
                </View>
            )}
        </Card>
    );
};

export default ClarifyCard;
