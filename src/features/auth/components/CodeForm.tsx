import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toApiError } from '@/src/api/ApiError';
import AppText from '@/src/components/common/AppText';
import Button from '@/src/components/common/Button';
import RetryBanner from '@/src/components/common/RetryBanner';
import TextField from '@/src/components/common/TextField';
import { showToast } from '@/src/components/toast/showToast';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useBackHandler } from '@/src/hooks/useBackHandler';
import { translateError } from '@/src/i18n/translateError';

import { CODE_LENGTH, extractCodeDigits, requestCode, signInWithCode } from '../signInRequests';
import { useCountdown } from '../useCountdown';

const RESEND_DELAY_SECONDS = 30;
const UNUSABLE_CODE_ERRORS = ['code_expired', 'code_locked'];
const DIGIT_STYLE = { letterSpacing: 8, fontVariant: ['tabular-nums' as const] };

interface CodeFormProps {
    email: string;
    onChangeEmail: () => void;
}

const CodeForm: React.FC<CodeFormProps> = ({ email, onChangeEmail }) => {
    const { t } = useTranslation('auth');
    const [code, setCode] = useState('');
    const [isIncomplete, setIsIncomplete] = useState(false);
    const { secondsLeft, restart } = useCountdown(RESEND_DELAY_SECONDS);
    const verify = useAsyncAction((digits: string) => signInWithCode(email, digits));
    const resend = useAsyncAction(async () => {
        await requestCode(email);
        setCode('');
        verify.clearError();
        restart();
        showToast({ message: t('resent'), tone: 'success' });
    });
    useBackHandler(true, onChangeEmail);

    const verifyError = toApiError(verify.error);
    const isRefused = verifyError.status === 401;
    const refusalMessage = isRefused ? translateError(verifyError) : null;
    const canResend = secondsLeft === 0 || UNUSABLE_CODE_ERRORS.includes(verifyError.code);

    const submitCode = (digits: string) => {
        setIsIncomplete(digits.length < CODE_LENGTH);
        if (digits.length === CODE_LENGTH && !verify.isPending) {
            void verify.run(digits);
        }
    };

    const handleChange = (text: string) => {
        const digits = extractCodeDigits(text);
        if (digits === code) {
            return;
        }
        setCode(digits);
        setIsIncomplete(false);
        verify.clearError();
        if (digits.length === CODE_LENGTH) {
            submitCode(digits);
        }
    };

    return (
        <View className="gap-3.5">
            <TextField
                label={t('code')}
                value={code}
                error={isIncomplete ? t('incompleteCode') : refusalMessage}
                style={DIGIT_STYLE}
                autoFocus
                inputMode="numeric"
                autoComplete="one-time-code"
                onChangeText={handleChange}
                onSubmitEditing={() => submitCode(code)}
            />
            {!isRefused && <RetryBanner error={verify.error} onRetry={() => submitCode(code)} />}
            <Button
                label={t('signIn')}
                isLoading={verify.isPending}
                onPress={() => submitCode(code)}
            />
            <RetryBanner error={resend.error} onRetry={resend.run} />
            <View>
                {canResend ? (
                    <Button
                        variant="text"
                        label={t('resend')}
                        isLoading={resend.isPending}
                        onPress={resend.run}
                    />
                ) : (
                    <AppText color="on-surface-variant" className="py-3.5 text-center">
                        {t('resendIn', { seconds: secondsLeft })}
                    </AppText>
                )}
                <Button variant="text" label={t('changeEmail')} onPress={onChangeEmail} />
            </View>
        </View>
    );
};

export default CodeForm;
