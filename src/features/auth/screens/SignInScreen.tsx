import React, { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/src/components/common/AppText';
import Banner from '@/src/components/common/Banner';
import Logo from '@/src/components/common/Logo';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useSessionStore } from '@/src/stores/useSessionStore';

import CodeForm from '../components/CodeForm';
import EmailForm from '../components/EmailForm';
import ProviderButtons from '../components/ProviderButtons';
import { SignInFooterContext } from '../signInFooter';

/** Keeps the submit button, below the focused field, clear of the keyboard. */
const KEYBOARD_CLEARANCE = 110;

const SignInScreen: React.FC = () => {
    const { t } = useTranslation('auth');
    const insets = useSafeAreaInsets();
    const footer = useContext(SignInFooterContext);
    const isExpired = useSessionStore((session) => session.isExpired);
    const [email, setEmail] = useState('');
    const [isCodeSent, setIsCodeSent] = useState(false);
    useAnnouncement(isCodeSent ? t('codeSent', { email }) : null);

    const handleCodeSent = (address: string) => {
        setEmail(address);
        setIsCodeSent(true);
    };

    return (
        <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
            >
                <View className="w-full max-w-[28rem] grow gap-3.5 self-center px-6 pb-6 pt-14 md:justify-center">
                    <Logo size={60} />
                    <View className="gap-3 py-3.5">
                        <AppText variant="display" role="heading">
                            {isCodeSent ? t('codeTitle') : t('headline')}
                        </AppText>
                        <AppText variant="control" color="on-surface-variant">
                            {isCodeSent ? t('codeSent', { email }) : t('tagline')}
                        </AppText>
                    </View>
                    {isCodeSent ? (
                        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
                    ) : (
                        <>
                            {isExpired && <Banner tone="warning" message={t('sessionExpired')} />}
                            <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
                            <ProviderButtons />
                            {footer}
                        </>
                    )}
                </View>
            </KeyboardAwareScrollView>
        </View>
    );
};

export default SignInScreen;
