import React from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import AppTextInput from '@/src/components/common/AppTextInput';
import IconButton from '@/src/components/common/IconButton';
import { MAX_QUESTION_LENGTH } from '@/src/stores/answerActions';

const TEXT_CLASS_NAME = 'px-4 py-[11px] font-sans text-control';

interface ComposerProps {
    text: string;
    /** Also the accessibility label. */
    placeholder: string;
    isEditable: boolean;
    onChangeText: (text: string) => void;
    onSend: () => void;
    /** When given, a Stop button replaces Send. */
    onStop?: () => void;
}

const Composer: React.FC<ComposerProps> = ({
    text,
    placeholder,
    isEditable,
    onChangeText,
    onSend,
    onStop,
}) => {
    const { t } = useTranslation('threads');

    return (
        <View className="flex-row items-end gap-2">
            <View className="max-h-36 flex-1 overflow-hidden rounded-[22px] bg-surface-variant">
                {/* An invisible copy of the text sizes the field, whatever the font scale. */}
                <Text aria-hidden className={`opacity-0 ${TEXT_CLASS_NAME}`}>
                    {`${text || placeholder}\u200b`}
                </Text>
                <AppTextInput
                    multiline
                    value={text}
                    placeholder={placeholder}
                    aria-label={placeholder}
                    readOnly={!isEditable}
                    maxLength={MAX_QUESTION_LENGTH}
                    textAlignVertical="top"
                    onChangeText={onChangeText}
                    className={`absolute inset-0 ${TEXT_CLASS_NAME}`}
                />
            </View>
            {onStop ? (
                <IconButton
                    icon="stop"
                    label={t('composer.stop')}
                    variant="filled"
                    size={20}
                    onPress={onStop}
                />
            ) : (
                <IconButton
                    icon="arrow-up"
                    label={t('composer.send')}
                    variant="filled"
                    isDisabled={!isEditable || text.trim() === ''}
                    onPress={onSend}
                />
            )}
        </View>
    );
};

export default Composer;
