import React from 'react';
import { View } from 'react-native';

import { getApiUrl, httpClient } from '@/src/api/client';
import { toApiError } from '@/src/api/ApiError';
import Banner from '@/src/components/common/Banner';
import Button from '@/src/components/common/Button';
import SectionTitle from '@/src/components/common/SectionTitle';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { translateError } from '@/src/i18n/translateError';
import { signIn } from '@/src/stores/useSessionStore';

const LOGINS = [
    { kind: 'sample', label: 'Sample library' },
    { kind: 'empty', label: 'Empty account' },
    { kind: 'no_credits', label: 'No credits' },
];

/** Each tap creates a new account on the dev server and signs in to it. */
const TestLogins: React.FC = () => {
    const login = useAsyncAction(async (kind: string) => {
        const response = await httpClient.post(getApiUrl('/dev/logins'), { kind });
        await signIn(response.data);
    });

    return (
        <View className="gap-2 pt-3">
            <SectionTitle title="Test logins" />
            {Boolean(login.error) && (
                <Banner tone="error" message={translateError(toApiError(login.error))} />
            )}
            <View className="flex-row flex-wrap gap-2">
                {LOGINS.map(({ kind, label }) => (
                    <Button
                        key={kind}
                        variant="tonal"
                        size="compact"
                        className="max-w-full grow"
                        label={label}
                        isDisabled={login.isPending}
                        onPress={() => login.run(kind)}
                    />
                ))}
            </View>
        </View>
    );
};

export default TestLogins;
