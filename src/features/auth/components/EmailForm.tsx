import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/src/api/ApiError';
import Button from '@/src/components/common/Button';
import RetryBanner from '@/src/components/common/RetryBanner';
import TextField from '@/src/components/common/TextField';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';

import { isPlausibleEmail, requestCode } from '../signInRequests';

interface EmailFormProps {
    initialEmail: string;
    onCodeSent: (email: string) => void;
}

const EmailForm: React.FC<EmailFormProps> = ({ initialEmail, onCodeSent }) => {
    const { t } = useTranslation('auth');
    const [email, setEmail] = useState(initialEmail);
    const [isMalformed, setIsMalformed] = useState(false);
    const send = useAsyncAction(async (address: string) => {
        await requestCode(address);
        onCodeSent(address);
    });
    const isInvalid = isMalformed || toApiError(send.error).code === 'invalid_request';

    const handleChange = (text: string) => {
        setEmail(text);
        setIsMalformed(false);
        send.clearError();
    };

    const handleSubmit = () => {
        const address = email.trim();
        if (!isPlausibleEmail(address)) {
            setIsMalformed(true);
        } else if (!send.isPending) {
            void send.run(address);
        }
    };

    return (
        <View className="gap-3.5">
            <TextField
                label={t('email')}
                placeholder={t('emailPlaceholder')}
                value={email}
                error={isInvalid ? t('invalidEmail') : null}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                maxLength={254}
                onChangeText={handleChange}
                onSubmitEditing={handleSubmit}
            />
            {!isInvalid && <RetryBanner error={send.error} onRetry={handleSubmit} />}
            <Button label={t('sendCode')} isLoading={send.isPending} onPress={handleSubmit} />
        </View>
    );
};

export default EmailForm;
